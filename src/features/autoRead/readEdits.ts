// Turns the result of a read into the edits that store it.
import type {PrinterReading, ReadResult} from '../../platform/printerTypes';
import type {Cartridge, Printer, PrinterReadInput, ReadErrorCode} from '../../services/api/types';
import type {RootState} from '../../store';
import type {Edit} from '../../sync/mutations';
import {createId} from '../../utils/ids';
import {selectPrinterCartridges} from '../cartridges/cartridgeSelectors';
import {buildCartridgeEdits} from '../cartridges/cartridgeThunks';
import {compareDevice, mergeDeviceId} from './deviceId';
import {matchMarkers, type MarkerIndices} from './matchMarkers';

export interface CompletedRead {
  printerId: string;
  address: string;
  /** When the read started, so that a level entered while it ran wins. */
  at: string;
  result: ReadResult;
}

export function isOtherDevice(printer: Printer, reading: PrinterReading): boolean {
  return compareDevice(printer.device_id, reading) === 'different';
}

export function getReadError(printer: Printer, result: ReadResult): ReadErrorCode | null {
  if (!result.isSuccess) {
    return result.failure;
  }
  return isOtherDevice(printer, result.reading) ? 'device_mismatch' : null;
}

/** A `marker_index` refers to the list that one device gives over one protocol. */
export function hasOtherMarkerList(printer: Printer, reading: PrinterReading): boolean {
  const protocol = printer.read_protocol ?? reading.protocol;
  return protocol !== reading.protocol || isOtherDevice(printer, reading);
}

export function matchReading(
  printer: Printer,
  cartridges: Cartridge[],
  reading: PrinterReading,
): MarkerIndices {
  const matchable = hasOtherMarkerList(printer, reading)
    ? cartridges.map(cartridge => ({...cartridge, marker_index: null}))
    : cartridges;
  return matchMarkers(matchable, reading.markers);
}

export interface ReadingEdits {
  input: PrinterReadInput;
  /** Moves each stored `marker_index` to the reading's list, when that is another list. */
  indexEdits: Edit[];
}

/** Takes `reading` to be the printer's own, even if it comes from another device than before. */
export function buildReadingEdits(
  state: RootState,
  printer: Printer,
  reading: PrinterReading,
  at: string,
): ReadingEdits {
  const cartridges = selectPrinterCartridges(state, printer.id);
  const markerIndices = matchReading(printer, cartridges, reading);
  const input: PrinterReadInput = {
    printer_id: printer.id,
    at,
    read_protocol: reading.protocol,
    device_id: mergeDeviceId(printer.device_id, reading),
    levels: [],
  };
  const indexEdits: Edit[] = [];
  cartridges.forEach(({id, marker_index: storedIndex}, cartridgeIndex) => {
    const markerIndex = markerIndices[cartridgeIndex];
    if (markerIndex !== null) {
      const level_pct = reading.markers[markerIndex].levelPct;
      input.levels.push({id: createId(), cartridge_id: id, level_pct});
    }
    if (hasOtherMarkerList(printer, reading) && ![null, markerIndex].includes(storedIndex)) {
      indexEdits.push(...buildCartridgeEdits(state, id, {marker_index: markerIndex}));
    }
  });
  return {input, indexEdits};
}

/** Skips the read of a printer that was deleted, moved or made manual while the read ran. */
export function buildReadEdits(
  state: RootState,
  reads: CompletedRead[],
  {acceptsOtherDevice = false} = {},
): Edit[] {
  const inputs: PrinterReadInput[] = [];
  const indexEdits: Edit[] = [];
  for (const {printerId, address, at, result} of reads) {
    const printer = state.view.printers[printerId];
    if (!printer?.auto_read || printer.ip_address !== address) {
      continue;
    }
    const error = getReadError(printer, result);
    if (result.isSuccess && (error === null || acceptsOtherDevice)) {
      const edits = buildReadingEdits(state, printer, result.reading, at);
      inputs.push(edits.input);
      indexEdits.push(...edits.indexEdits);
    } else {
      inputs.push({printer_id: printerId, at, error, levels: []});
    }
  }
  return inputs.length === 0 ? [] : [...indexEdits, {type: 'addPrinterReads', body: inputs}];
}
