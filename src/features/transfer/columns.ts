import {i18n} from '../../i18n/i18n';
import {matchHeader} from './matchHeader';

export const PRINTER_FIELDS = ['printer', 'location', 'brand', 'model', 'ipAddress'] as const;
export const CARTRIDGE_FIELDS = [
  'cartridge',
  'partNumber',
  'threshold',
  'unitCost',
  'level',
] as const;

/** The columns of the template, in order. */
export const TEMPLATE_FIELDS = [...PRINTER_FIELDS, ...CARTRIDGE_FIELDS] as const;

/** `printerTag` distinguishes printers of the same name. `currency` qualifies `unitCost`. */
export const FIELDS = [...TEMPLATE_FIELDS, 'printerTag', 'currency'] as const;

export type Field = (typeof FIELDS)[number];

export const REQUIRED_FIELDS: Field[] = ['printer', 'cartridge', 'partNumber'];

/** The column indexes of each field. More than one means that the user has to choose. */
export type ColumnMapping = Record<Field, number[]>;

/** Each field takes the columns whose headers name it at the best rank. */
export function recognizeColumns(headers: string[]): ColumnMapping {
  const matches = headers.map(matchHeader);
  const entries = FIELDS.map(field => {
    const ranks = matches.map(match => (match?.field === field ? match.rank : Infinity));
    const bestRank = ranks.reduce((best, rank) => Math.min(best, rank), Number.MAX_VALUE);
    return [field, ranks.flatMap((rank, index) => (rank === bestRank ? [index] : []))];
  });
  return Object.fromEntries(entries);
}

/** The number of distinct fields that `cells` name. */
export function countRecognizedFields(cells: string[]): number {
  return new Set(cells.flatMap(cell => matchHeader(cell)?.field ?? [])).size;
}

/** Maps `field` to `columnIndex`, or to no column for null. A column serves one field. */
export function assignColumn(
  mapping: ColumnMapping,
  field: Field,
  columnIndex: number | null,
): ColumnMapping {
  const entries = FIELDS.map(other => [
    other,
    mapping[other].filter(index => index !== columnIndex),
  ]);
  return {...Object.fromEntries(entries), [field]: columnIndex === null ? [] : [columnIndex]};
}

export function getFieldLabel(field: Field): string {
  return i18n.t(`transfer:fields.${field}`);
}

/** A, B, ... Z, AA, as in a spreadsheet. */
export function getColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}
