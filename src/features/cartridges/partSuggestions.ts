import type {Cartridge} from '../../services/api/types';
import type {RootState} from '../../store';
import {selectPrinter} from '../printers/printerSelectors';
import {getPartKey} from '../stock/partKey';
import type {Part} from '../stock/parts';
import {selectPart, selectParts} from '../stock/partSelectors';

const MAX_SUGGESTION_COUNT = 3;

interface SuggestionQuery extends Pick<Cartridge, 'printer_id' | 'color'> {
  /** The part number as typed so far. */
  text: string;
}

/**
 * One cartridge for each suggested part. Typed text matches anywhere in the workspace. Without text,
 * the suggestions are the parts of the same printer model that this printer does not have yet.
 */
export function selectPartSuggestions(
  state: RootState,
  {printer_id, color, text}: SuggestionQuery,
): Cartridge[] {
  const textKey = getPartKey(text);
  const getModelKey = (printerId: string): string =>
    getPartKey(selectPrinter(state, printerId)?.model ?? '');
  const modelKey = getModelKey(printer_id);

  function findMatch({key, cartridges}: Part): Cartridge | undefined {
    if (textKey !== '') {
      return key !== textKey && key.includes(textKey) ? cartridges[0] : undefined;
    }
    if (modelKey === '' || cartridges.some(cartridge => cartridge.printer_id === printer_id)) {
      return undefined;
    }
    return cartridges.find(
      cartridge =>
        (color === null || cartridge.color === color) &&
        getModelKey(cartridge.printer_id) === modelKey,
    );
  }

  const matches = selectParts(state).flatMap(part => findMatch(part) ?? []);
  return matches
    .sort((left, right) => Number(right.color === color) - Number(left.color === color))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** The unit cost that the workspace has for `partNumber`, in cents. */
export function selectKnownUnitCents(state: RootState, partNumber: string): number | null {
  return selectPart(state, partNumber)?.unitCents ?? null;
}
