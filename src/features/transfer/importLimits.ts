import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {NIL} from 'uuid';
import {MAX_ARRAY_LENGTH} from '../../sync/mutations';
import {MAX_CARTRIDGE_COUNT, MAX_PRINTER_COUNT} from '../workspace/workspaceSelectors';
import type {InventoryEntry} from './exportCsv';
import {
  buildImportedPrinters,
  countCartridges,
  countNewPrinters,
  type PlannedPrinter,
} from './planImport';

/** The API's limit on a request body, less the bytes around the `printers` array. */
const MAX_PRINTERS_BYTE_COUNT = 8 * 1024 * 1024 - 100;

export type SizeLimit = 'printerCount' | 'cartridgeCount' | 'cartridgesPerPrinter' | 'bodySize';

/** The first size limit that the server would refuse `additions` for, on any plan. */
export function findExceededLimit(
  additions: PlannedPrinter[],
  inventory: InventoryEntry[],
): SizeLimit | null {
  if (inventory.length + countNewPrinters(additions) > MAX_PRINTER_COUNT) {
    return 'printerCount';
  }
  if (countCartridges(inventory) + countCartridges(additions) > MAX_CARTRIDGE_COUNT) {
    return 'cartridgeCount';
  }
  if (additions.some(({cartridges}) => cartridges.length > MAX_ARRAY_LENGTH)) {
    return 'cartridgesPerPrinter';
  }
  const json = JSON.stringify(buildImportedPrinters(additions, () => NIL));
  return utf8fromStringLoose(json).length > MAX_PRINTERS_BYTE_COUNT ? 'bodySize' : null;
}
