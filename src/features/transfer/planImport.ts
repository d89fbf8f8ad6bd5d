// Compares a parsed file with the workspace. An import only adds; it never changes a record.
import type {Cartridge, ImportedPrinter} from '../../services/api/types';
import {groupBy} from '../../utils/collections';
import {inferColor, inferSupplyType} from '../cartridges/inferColor';
import type {PrinterFields} from '../printers/printerSchema';
import {getPartKey} from '../stock/partKey';
import {getNameKey} from './cellText';
import type {InventoryEntry} from './exportCsv';
import type {ParsedCartridge} from './parseCartridge';
import {getCartridgeKey, type ParsedPrinter} from './parsePrinter';
import {createMessage, type RowMessage} from './rowMessages';

export interface PlannedPrinter extends ParsedPrinter {
  /** The matching printer of the workspace, or null for a new one. */
  existingId: string | null;
}

export interface ImportPlan {
  /** New printers, and existing ones with only their new cartridges. */
  additions: PlannedPrinter[];
  /** Existing printers with only the cartridges that they already have. */
  skipped: PlannedPrinter[];
  errors: RowMessage[];
}

/** An empty key matches nothing. */
type KeyGetter<Fields> = (fields: Fields) => string;

const PRINTER_KEYS: KeyGetter<PrinterFields>[] = [
  ({name, location, ip_address}) => `${getNameKey(name)}\n${getNameKey(location)}\n${ip_address}`,
  ({name, location}) => `${getNameKey(name)}\n${getNameKey(location)}`,
  ({ip_address}) => ip_address ?? '',
];

const CARTRIDGE_KEYS: KeyGetter<Pick<Cartridge, 'name' | 'part_number'>>[] = [
  getCartridgeKey,
  ({part_number}) => getPartKey(part_number),
  // A name identifies a cartridge only when it states a colour, unlike "Toner".
  ({name}) => (inferColor(name) ? getNameKey(name) : ''),
];

/** Pairs items with records one to one, trying each of `keyGetters` on what is still unpaired. */
function matchRecords<Fields, Item extends {fields: Fields}, Existing extends Fields>(
  items: Item[],
  records: Existing[],
  keyGetters: KeyGetter<Fields>[],
): Map<Item, Existing> {
  const matches = new Map<Item, Existing>();
  const unmatchedRecords = new Set(records);
  for (const getKey of keyGetters) {
    const recordsByKey = groupBy<Existing>(unmatchedRecords, getKey);
    recordsByKey.delete('');
    for (const item of items) {
      const record = matches.has(item) ? null : recordsByKey.get(getKey(item.fields))?.shift();
      if (record) {
        matches.set(item, record);
        unmatchedRecords.delete(record);
      }
    }
  }
  return matches;
}

export function planImport(printers: ParsedPrinter[], inventory: InventoryEntry[]): ImportPlan {
  const existingPrinters = inventory.map(({printer, cartridges}) => ({...printer, cartridges}));
  const matches = matchRecords(printers, existingPrinters, PRINTER_KEYS);
  const matchedPrinters = new Set(matches.values());
  const printersByName = groupBy(existingPrinters, ({name}) => getNameKey(name));
  const plan: ImportPlan = {additions: [], skipped: [], errors: []};

  for (const printer of printers) {
    const {name, location} = printer.fields;
    const match = matches.get(printer);
    // The name alone is enough when one side has no location.
    const candidates = match
      ? [match]
      : (printersByName.get(getNameKey(name)) ?? []).filter(
          other => !matchedPrinters.has(other) && (location === null || other.location === null),
        );
    if (candidates.length > 1) {
      plan.errors.push(createMessage(printer.row, 'ambiguousPrinter', {value: name}));
    } else if (candidates.length === 0) {
      plan.additions.push({...printer, existingId: null});
    } else {
      const [existing] = candidates;
      matchedPrinters.add(existing);
      const cartridgeMatches = matchRecords(
        printer.cartridges,
        existing.cartridges,
        CARTRIDGE_KEYS,
      );
      const selectCartridges = (isMatched: boolean): PlannedPrinter => ({
        row: printer.row,
        fields: {...printer.fields, name: existing.name, location: existing.location},
        existingId: existing.id,
        cartridges: printer.cartridges.filter(item => cartridgeMatches.has(item) === isMatched),
      });
      const hasNewCartridges = cartridgeMatches.size < printer.cartridges.length;
      if (hasNewCartridges) {
        plan.additions.push(selectCartridges(false));
      }
      if (cartridgeMatches.size > 0 || !hasNewCartridges) {
        plan.skipped.push(selectCartridges(true));
      }
    }
  }
  return plan;
}

export function countNewPrinters(printers: PlannedPrinter[]): number {
  return printers.filter(({existingId}) => existingId === null).length;
}

export function countCartridges(printers: {cartridges: unknown[]}[]): number {
  return printers.reduce((count, {cartridges}) => count + cartridges.length, 0);
}

/** Keeps every addition to an existing printer, and the first `maxCount` new printers. */
export function limitNewPrinters(additions: PlannedPrinter[], maxCount: number): PlannedPrinter[] {
  const excess = new Set(additions.filter(({existingId}) => existingId === null).slice(maxCount));
  return additions.filter(printer => !excess.has(printer));
}

export function inferSupply({fields}: ParsedCartridge): Pick<Cartridge, 'color' | 'supply_type'> {
  return {color: inferColor(fields.name), supply_type: inferSupplyType(fields.name)};
}

export function buildImportedPrinters(
  additions: PlannedPrinter[],
  createId: () => string,
): ImportedPrinter[] {
  return additions.map(({existingId, fields, cartridges}) => ({
    ...fields,
    id: existingId ?? createId(),
    cartridges: cartridges.map(cartridge => ({
      ...cartridge.fields,
      ...inferSupply(cartridge),
      id: createId(),
    })),
  }));
}
