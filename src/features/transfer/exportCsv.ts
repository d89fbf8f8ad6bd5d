import Papa from 'papaparse';
import {i18n} from '../../i18n/i18n';
import type {Cartridge, Printer, Replacement} from '../../services/api/types';
import {groupBy} from '../../utils/collections';
import {ESCAPE_PATTERN, getNameKey, NO_CARTRIDGES_MARKER} from './cellText';
import {getFieldLabel, TEMPLATE_FIELDS} from './columns';

type Value = string | number | null;

export interface InventoryEntry {
  printer: Printer;
  cartridges: Cartridge[];
}

export interface ReplacementEntry {
  replacement: Replacement;
  cartridge: Cartridge;
  printer: Printer;
}

/** Excel reads a CSV file as UTF-8 only when it begins with this. */
const BYTE_ORDER_MARK = '\uFEFF';

const TEMPLATE_ROWS: Value[][] = [
  ['Front desk', 'Reception', 'HP', 'M479fdw', null, 'Black', 'W2030A', 20, '89.00', 64],
  ['Front desk', 'Reception', 'HP', 'M479fdw', null, 'Cyan', 'W2031A', 20, '112.00', 15],
  ['Front desk', 'Reception', 'HP', 'M479fdw', null, 'Magenta', 'W2033A', 20, '112.00', 40],
  ['Front desk', 'Reception', 'HP', 'M479fdw', null, 'Yellow', 'W2032A', 20, '112.00', 82],
  ['Staff room', 'First floor', 'Brother', 'HL-L2350DW', null, 'Black', 'TN-760', 25, '74.50', 100],
];

/** Keeps users' text literal, both in a spreadsheet and for the import. */
function escapeText(text: string | null): string | null {
  return text !== null && ESCAPE_PATTERN.test(text) ? `'${text}` : text;
}

function formatCsv(rows: Value[][]): string {
  // A spreadsheet whose list separator is not the comma would start a cell, and so a formula, there.
  const quotes = (value: Value): boolean => /[;\t]/.test(String(value));
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {quotes})}\r\n`;
}

export function formatTemplateCsv(): string {
  return formatCsv([TEMPLATE_FIELDS.map(getFieldLabel), ...TEMPLATE_ROWS]);
}

function getInventoryRows({printer, cartridges}: InventoryEntry): Value[][] {
  const {name, location, brand, model, ip_address} = printer;
  const printerValues = [name, location, brand, model, ip_address].map(escapeText);
  if (cartridges.length === 0) {
    return [[...printerValues, NO_CARTRIDGES_MARKER, null, null, null, null]];
  }
  return cartridges.map(cartridge => [
    ...printerValues,
    escapeText(cartridge.name),
    escapeText(cartridge.part_number),
    cartridge.threshold_pct,
    cartridge.unit_cost,
    cartridge.level_pct,
  ]);
}

/** When printers share a name, an additional column numbers them so that they stay distinct. */
export function formatInventoryCsv(entries: InventoryEntry[]): string {
  const headers = TEMPLATE_FIELDS.map(getFieldLabel);
  if (groupBy(entries, ({printer}) => getNameKey(printer.name)).size === entries.length) {
    return formatCsv([headers, ...entries.flatMap(getInventoryRows)]);
  }
  const rows = entries.flatMap((entry, index) =>
    getInventoryRows(entry).map(row => [...row, index + 1]),
  );
  return formatCsv([[...headers, getFieldLabel('printerTag')], ...rows]);
}

export function formatReplacementsCsv(entries: ReplacementEntry[], currency: string): string {
  const headers = [
    i18n.t('transfer:export.date'),
    ...(['printer', 'location', 'cartridge', 'partNumber'] as const).map(getFieldLabel),
    i18n.t('transfer:export.cost'),
    getFieldLabel('currency'),
    i18n.t('transfer:export.note'),
  ];
  const rows = entries.map(({replacement, cartridge, printer}) => [
    replacement.replaced_on,
    ...[printer.name, printer.location, cartridge.name, replacement.part_number].map(escapeText),
    replacement.cost,
    currency,
    escapeText(replacement.note),
  ]);
  return formatCsv([headers, ...rows]);
}
