import type {PrinterReading, ReadResult, ReadTarget} from '../../platform/printerTypes';
import type {ImportedCartridge, Printer} from '../../services/api/types';
import type {AppThunk, RootState} from '../../store';
import type {Edit} from '../../sync/mutations';
import {buildPrinterRecord} from '../../sync/recordFactories';
import {createTimestamp} from '../../sync/state/clockSlice';
import {getChangedFields} from '../../utils/collections';
import {createId} from '../../utils/ids';
import {readFinished} from '../autoRead/autoReadSlice';
import {createReadTimestamp, readPrinterNow} from '../autoRead/autoReadThunks';
import {hasAnswered, runOnLocalNetwork, type LocalNetworkResult} from '../autoRead/localNetwork';
import {buildReadingEdits} from '../autoRead/readEdits';
import type {PrinterFields} from '../printers/printerSchema';
import {updatePrinter} from '../printers/printerThunks';
import type {CartridgeDraft} from './cartridgeDrafts';

export interface TestedReading {
  at: string;
  reading: PrinterReading;
}

export interface PrinterSetup {
  fields: PrinterFields;
  drafts: CartridgeDraft[];
  /** The successful test of `fields.ip_address`, to which the drafts' `marker_index` refers. */
  test: TestedReading | null;
}

/** Reads `target` without storing anything. */
export function testConnection(
  target: ReadTarget,
  printerId?: string,
): AppThunk<Promise<LocalNetworkResult<{at: string; result: ReadResult}>>> {
  return (_dispatch, getState, {platform}) =>
    runOnLocalNetwork(
      platform,
      async () => ({
        at: printerId ? createReadTimestamp(getState(), printerId) : createTimestamp(getState()),
        result: await platform.printerReader.readPrinter(target),
      }),
      ({result}) => hasAnswered(result),
    );
}

function buildCartridges({drafts, test}: PrinterSetup): ImportedCartridge[] {
  return drafts
    .filter(({isSelected}) => isSelected)
    .map(({name, part_number, color, supply_type, threshold_pct, unit_cost, marker_index}) => {
      const levelPct =
        marker_index === null ? null : (test?.reading.markers[marker_index].levelPct ?? null);
      return {
        id: createId(),
        name,
        part_number: part_number.trim(),
        color,
        supply_type,
        threshold_pct,
        unit_cost,
        marker_index,
        ...(levelPct !== null && {level_pct: levelPct, level_source: 'auto'}),
      };
    });
}

/**
 * Stores the test as the printer's latest read. Existing cartridges get the time of the test, so
 * that a level entered since then wins. The printer and the new cartridges get `savedAt`, because
 * the server ignores a read that is older than their creation.
 */
function buildTestEdits(
  state: RootState,
  printer: Printer,
  newCartridges: ImportedCartridge[],
  {reading, at}: TestedReading,
  savedAt: string,
): Edit[] {
  const {input, indexEdits} = buildReadingEdits(state, printer, reading, at);
  const unreportedLevels = newCartridges
    .filter(({marker_index, level_pct}) => marker_index !== null && level_pct === undefined)
    .map(({id}) => ({id: createId(), cartridge_id: id, level_pct: null}));
  const body = [input, {...input, at: savedAt, levels: unreportedLevels}];
  return [...indexEdits, {type: 'addPrinterReads', body}];
}

/** The printer's screen shows this read's progress and result, and offers to repeat it. */
function startRead(printerId: string): AppThunk<void> {
  return dispatch => {
    dispatch(readPrinterNow(printerId)).catch(() => undefined);
  };
}

/** Resolves to the new printer's id. */
export function addPrinter(setup: PrinterSetup): AppThunk<Promise<string>> {
  return async (dispatch, getState, {sync}) => {
    const state = getState();
    const updated_at = createTimestamp(state);
    const input = {...setup.fields, id: createId(), cartridges: buildCartridges(setup)};
    const printer = buildPrinterRecord(input, updated_at);
    await sync.saveEdits([
      {type: 'importPrinters', body: {printers: [input], updated_at}},
      ...(setup.test
        ? buildTestEdits(state, printer, input.cartridges, setup.test, updated_at)
        : []),
    ]);
    if (setup.test) {
      dispatch(readFinished({printerId: printer.id, error: null, reading: setup.test.reading}));
    } else {
      dispatch(startRead(printer.id));
    }
    return printer.id;
  };
}

/** Sends only the fields that differ from `initialFields`, so that a teammate's edits survive. */
export function editPrinter(
  printer: Printer,
  initialFields: PrinterFields,
  setup: PrinterSetup,
): AppThunk {
  return async (dispatch, getState, {sync}) => {
    const state = getState();
    const {id, name} = printer;
    const updated_at = createTimestamp(state, printer.updated_at);
    const changes = getChangedFields(initialFields, setup.fields);
    const cartridges = buildCartridges(setup);
    const edits: Edit[] = [];
    if (Object.keys(changes).length > 0) {
      edits.push({type: 'updatePrinter', recordId: id, body: {...changes, updated_at}});
    }
    if (cartridges.length > 0) {
      edits.push({type: 'importPrinters', body: {printers: [{id, name, cartridges}], updated_at}});
    }
    if (setup.test) {
      edits.push(...buildTestEdits(state, printer, cartridges, setup.test, updated_at));
    }
    await sync.saveEdits(edits);
    const hasNewConnection = ['auto_read', 'ip_address', 'snmp_community'].some(
      field => field in changes,
    );
    if (setup.test) {
      dispatch(readFinished({printerId: id, error: null, reading: setup.test.reading}));
    } else if (hasNewConnection) {
      dispatch(startRead(id));
    }
  };
}

export function movePrinter(printerId: string, address: string): AppThunk {
  return async dispatch => {
    await dispatch(updatePrinter(printerId, {ip_address: address}));
    dispatch(startRead(printerId));
  };
}
