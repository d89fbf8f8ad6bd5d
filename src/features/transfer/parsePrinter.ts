import {groupBy} from '../../utils/collections';
import {printerSchema, type PrinterFields} from '../printers/printerSchema';
import {getPartKey} from '../stock/partKey';
import {ipAddressSchema} from '../validation/fieldSchemas';
import {getNameKey} from './cellText';
import {CARTRIDGE_FIELDS, getFieldLabel, PRINTER_FIELDS} from './columns';
import {parseCartridge, type FileContext, type ParsedCartridge} from './parseCartridge';
import type {RowRecord} from './readRecords';
import {createMessage, type Report} from './rowMessages';
import {validateCells, type FieldCell} from './validateCells';

export interface ParsedPrinter {
  /** The printer's first row. */
  row: number;
  fields: PrinterFields;
  cartridges: ParsedCartridge[];
}

type PrinterField = (typeof PRINTER_FIELDS)[number];

const SCHEMA_KEYS: Record<PrinterField, keyof PrinterFields> = {
  printer: 'name',
  location: 'location',
  brand: 'brand',
  model: 'model',
  ipAddress: 'ip_address',
};

/** In the IP address column, these state that the printer has no fixed address. */
const NO_ADDRESS_PATTERN = /^(?:usb|local|dhcp|no ip|not networked|0\.0\.0\.0)$/i;

function hasValue({cells}: RowRecord, field: PrinterField): boolean {
  const {text, kind} = cells[field];
  const isNoAddress = field === 'ipAddress' && NO_ADDRESS_PATTERN.test(text);
  return kind !== 'empty' && !isNoAddress && (kind !== 'placeholder' || field === 'printer');
}

function isSameValue(field: PrinterField, left: string, right: string): boolean {
  const getKey = (text: string): string =>
    field === 'ipAddress' ? ipAddressSchema.validate(text).value : getNameKey(text);
  return left === right || getKey(left) === getKey(right);
}

/** Takes each field from the first row that states it. Null when rows disagree or one is invalid. */
function parsePrinterFields(records: RowRecord[], report: Report): PrinterFields | null {
  const fieldCells: FieldCell[] = [];
  let hasConflict = false;
  for (const field of PRINTER_FIELDS) {
    const [first, ...others] = records.filter(record => hasValue(record, field));
    if (!first) {
      continue;
    }
    const cell = first.cells[field];
    fieldCells.push({key: SCHEMA_KEYS[field], field, row: first.row, cell});
    const conflicting = others.find(({cells}) => !isSameValue(field, cell.text, cells[field].text));
    if (conflicting) {
      hasConflict = true;
      report.errors.push(
        createMessage(conflicting.row, 'conflict', {
          field: getFieldLabel(field),
          value: conflicting.cells[field].text,
          firstValue: cell.text,
          firstRow: first.row,
        }),
      );
    }
  }
  const fields = validateCells(printerSchema, fieldCells, report);
  return fields && !hasConflict ? {...fields, auto_read: fields.ip_address !== null} : null;
}

function hasCartridgeCells({cells}: RowRecord): boolean {
  return (
    cells.cartridge.kind !== 'noCartridges' &&
    CARTRIDGE_FIELDS.some(field => cells[field].kind !== 'empty')
  );
}

export function getCartridgeKey({name, part_number}: {name: string; part_number: string}): string {
  return `${getNameKey(name)}\n${getPartKey(part_number)}`;
}

/** Some printers take two identical cartridges, so both rows are kept. */
function reportIdenticalCartridges(cartridges: ParsedCartridge[], report: Report): void {
  const groups = groupBy(cartridges, ({fields}) => getCartridgeKey(fields));
  for (const [first, ...others] of groups.values()) {
    for (const {row, fields} of others) {
      const values = {value: fields.name, firstRow: first.row};
      report.notices.push(createMessage(row, 'identicalCartridge', values));
    }
  }
}

/** An invalid cartridge excludes its row. An invalid printer field excludes the whole printer. */
export function parsePrinter(
  records: RowRecord[],
  context: FileContext,
  report: Report,
): ParsedPrinter | null {
  const [{row, cells}] = records;
  const fields = parsePrinterFields(records, report);
  const cartridgeRecords = records.filter(hasCartridgeCells);
  const cartridges = cartridgeRecords.flatMap(
    record => parseCartridge(record, context, report) ?? [],
  );
  const isDeclaredEmpty = records.some(record => record.cells.cartridge.kind === 'noCartridges');
  const hasMalformedRow = records.some(({isMalformed}) => isMalformed);
  // Only a printer's first row may be a heading without a cartridge.
  const headingCount = cartridgeRecords.length > 0 || hasMalformedRow ? 1 : 0;
  for (const record of records.slice(headingCount)) {
    if (!hasCartridgeCells(record) && !record.isMalformed && !isDeclaredEmpty) {
      report.errors.push(createMessage(record.row, 'noCartridge', {value: cells.printer.text}));
    }
  }
  // A malformed first row may have held the only copy of the printer's fields.
  if (!fields || records[0].isMalformed || (cartridges.length === 0 && !isDeclaredEmpty)) {
    return null;
  }
  reportIdenticalCartridges(cartridges, report);
  return {row, fields, cartridges};
}
