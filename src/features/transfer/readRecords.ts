// Separates a table's data rows from its notes, totals, repeated headers and malformed rows.
import {findPartNumber} from '../../services/printer/markers/partNumber';
import {hasSameItems} from '../../utils/collections';
import {MAX_PART_NUMBER_LENGTH} from '../cartridges/cartridgeSchema';
import {getNameKey, NO_CARTRIDGES_MARKER, parseCell, type Cell} from './cellText';
import {
  countRecognizedFields,
  FIELDS,
  REQUIRED_FIELDS,
  type ColumnMapping,
  type Field,
} from './columns';
import {countFilledCells, type Table, type TableRow} from './readTable';
import {createMessage, type Report} from './rowMessages';

export interface RowRecord {
  row: number;
  cells: Record<Field, Cell>;
  /** Its cells may be shifted, so only its printer name is used. An error has been reported. */
  isMalformed: boolean;
}

const NOTE_PATTERN = /^(?:[#*] |\/\/|(?:notes?|source|n\.?b\.?)\s*:|page \d)/i;
const RULE_PATTERN = /^[-=_*]{3,}$/;
const NUMERIC_FIELDS: Field[] = ['ipAddress', 'threshold', 'unitCost', 'level'];
const MIN_OTHER_HEADER_FIELD_COUNT = 3;

function getCell({cells}: TableRow, [columnIndex]: number[]): string {
  return cells[columnIndex] ?? '';
}

/** A label such as "Total", with nothing but counts in the cartridge and part number columns. */
function isTotalRow(tableRow: TableRow, mapping: ColumnMapping): boolean {
  const label = tableRow.cells.find(cell => parseCell(cell).kind === 'totalLabel');
  return (
    label !== undefined &&
    [mapping.cartridge, mapping.partNumber]
      .map(indexes => getCell(tableRow, indexes))
      .every(cell => cell === label || /^\d*$/.test(cell))
  );
}

/** The row number at which the trailing one-cell rows become a footer, or Infinity. */
function findFooterRow({header, rows}: Table): number {
  const lastDataIndex = rows.map(({cells}) => countFilledCells(cells) > 1).lastIndexOf(true);
  const footer = rows.find(
    ({row, cells}, index) =>
      index > lastDataIndex && (cells.length === 1 || row > (rows[index - 1] ?? header).row + 1),
  );
  return footer?.row ?? Infinity;
}

function isNoteRow({cells}: TableRow): boolean {
  const filledCells = cells.filter(Boolean);
  return (
    filledCells.every(cell => RULE_PATTERN.test(cell)) ||
    (filledCells.length === 1 && NOTE_PATTERN.test(filledCells[0]))
  );
}

/** Returns a test for a row that an unquoted delimiter has split into too many cells. */
function createOverflowTest(table: Table, mapping: ColumnMapping): (row: TableRow) => boolean {
  const columnCount = table.header.cells.length;
  const hasTrailingDelimiters = table.rows.every(
    ({cells}) => cells.length > columnCount || countFilledCells(cells) === 1,
  );
  const [costIndex] = mapping.unitCost;
  const mayHaveSplitCost = ({cells}: TableRow): boolean =>
    /^[^.]*\d$/.test(cells[costIndex] ?? '') && /^\d/.test(cells[costIndex + 1] ?? '');
  return tableRow => {
    const extraCells = tableRow.cells.slice(columnCount);
    if (extraCells.some(Boolean)) {
      return true;
    }
    // In `80,50,` the empty extra cell may be the empty last column, shifted by a decimal comma.
    const mayBeShifted = extraCells.length > 0 && table.delimiter === ',';
    return mayBeShifted && (!hasTrailingDelimiters || mayHaveSplitCost(tableRow));
  };
}

function getHeaderKeys(cells: string[]): string[] {
  return cells.map(getNameKey).join('\n').trimEnd().split('\n');
}

function isHeaderRow(tableRow: TableRow, {header}: Table, mapping: ColumnMapping): boolean {
  const isData =
    /\d/.test(getCell(tableRow, mapping.partNumber) + getCell(tableRow, mapping.threshold)) ||
    getCell(tableRow, mapping.cartridge) === NO_CARTRIDGES_MARKER;
  if (isData) {
    return false;
  }
  return (
    countRecognizedFields(tableRow.cells) >= MIN_OTHER_HEADER_FIELD_COUNT ||
    hasSameItems(getHeaderKeys(tableRow.cells), getHeaderKeys(header.cells))
  );
}

/** Sorting a sheet together with its header, or a second table, leaves data above the header. */
function reportLeadingData({header, leadingRows}: Table, report: Report): void {
  for (const {row, cells} of leadingRows) {
    const hasPartNumber = cells.some(
      cell => cell.length <= MAX_PART_NUMBER_LENGTH && findPartNumber(cell) === cell,
    );
    if (hasPartNumber && countFilledCells(cells) >= REQUIRED_FIELDS.length) {
      report.errors.push(createMessage(row, 'aboveHeader', {headerRow: header.row}));
    }
  }
}

function createRecord(tableRow: TableRow, mapping: ColumnMapping, isMalformed: boolean): RowRecord {
  const cells = {} as Record<Field, Cell>;
  for (const field of FIELDS) {
    const text = !isMalformed || field === 'printer' ? getCell(tableRow, mapping[field]) : '';
    // NFKC maps full-width digits and signs to ASCII.
    cells[field] = parseCell(NUMERIC_FIELDS.includes(field) ? text.normalize('NFKC') : text);
  }
  return {row: tableRow.row, cells, isMalformed};
}

export function readRecords(table: Table, mapping: ColumnMapping, report: Report): RowRecord[] {
  reportLeadingData(table, report);
  const footerRow = findFooterRow(table);
  const hasOverflow = createOverflowTest(table, mapping);
  const records: RowRecord[] = [];
  for (const tableRow of table.rows) {
    const {row, cells} = tableRow;
    if (row >= footerRow || isNoteRow(tableRow) || isTotalRow(tableRow, mapping)) {
      report.notices.push(createMessage(row, 'ignoredRow', {value: cells.find(Boolean) ?? ''}));
    } else if (isHeaderRow(tableRow, table, mapping)) {
      if (!hasSameItems(getHeaderKeys(cells), getHeaderKeys(table.header.cells))) {
        report.errors.push(createMessage(row, 'secondTable'));
        break;
      }
    } else {
      const isMalformed = hasOverflow(tableRow);
      if (isMalformed) {
        const counts = {cellCount: cells.length, columnCount: table.header.cells.length};
        report.errors.push(createMessage(row, 'tooManyCells', counts));
      }
      records.push(createRecord(tableRow, mapping, isMalformed));
    }
  }
  return records;
}
