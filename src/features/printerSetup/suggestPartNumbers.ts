import type {Marker} from '../../platform/printerTypes';
import type {Printer} from '../../services/api/types';
import {findBrand} from '../../services/printer/identity';
import {getBareModel} from '../autoRead/describeReading';
import {matchMarkers} from '../autoRead/matchMarkers';
import {inferSupplyType} from '../cartridges/inferColor';
import type {PrinterSummary} from '../printers/printerSelectors';
import type {CartridgeDraft} from './cartridgeDrafts';

type PrinterModel = Pick<Printer, 'brand' | 'model'>;

function getBrand({brand, model}: PrinterModel): string | null {
  return findBrand([brand, model]) ?? (brand?.trim() || null);
}

/** Ignores case, spaces, hyphens, a leading brand and a trailing "series". */
function getModelKey(printer: PrinterModel): string {
  const model = getBareModel({brand: getBrand(printer), model: printer.model?.trim() ?? null});
  return (model ?? '').toLowerCase().replace(/\sseries$|[\s_-]/g, '');
}

function isSameModel(left: PrinterModel, right: PrinterModel): boolean {
  const [leftBrand, rightBrand] = [left, right].map(printer => getBrand(printer)?.toLowerCase());
  const hasOtherBrand = Boolean(leftBrand && rightBrand && leftBrand !== rightBrand);
  return !hasOtherBrand && getModelKey(left) !== '' && getModelKey(left) === getModelKey(right);
}

function toMarker({name, color, supply_type}: CartridgeDraft): Marker {
  const supplyType = inferSupplyType(name, supply_type);
  return {name, color, supplyType, levelPct: null, partNumber: null};
}

/** Fills each empty part number from the matching cartridge of a printer of the same model. */
export function suggestPartNumbers(
  drafts: CartridgeDraft[],
  model: PrinterModel,
  summaries: PrinterSummary[],
): CartridgeDraft[] {
  const suggestions = new Map<number, Pick<CartridgeDraft, 'part_number' | 'suggestedFrom'>>();
  for (const {printer, cartridges} of summaries.filter(summary =>
    isSameModel(summary.printer, model),
  )) {
    const unindexed = cartridges.map(cartridge => ({...cartridge, marker_index: null}));
    matchMarkers(unindexed, drafts.map(toMarker)).forEach((draftIndex, cartridgeIndex) => {
      if (draftIndex !== null && !suggestions.has(draftIndex)) {
        const {part_number} = cartridges[cartridgeIndex];
        suggestions.set(draftIndex, {part_number, suggestedFrom: printer.name});
      }
    });
  }
  return drafts.map((draft, draftIndex) => {
    if (draft.part_number !== '' && draft.partNumberSource !== 'suggested') {
      return draft;
    }
    const suggestion = suggestions.get(draftIndex);
    return suggestion
      ? {...draft, ...suggestion, partNumberSource: 'suggested'}
      : {...draft, part_number: '', partNumberSource: 'typed'};
  });
}
