import {parseCost} from '../../utils/money';
import {
  FIELDS,
  getColumnLetter,
  getFieldLabel,
  recognizeColumns,
  REQUIRED_FIELDS,
  type ColumnMapping,
} from './columns';
import {detectScales} from './fractions';
import {groupRecords} from './groupRecords';
import {getHeaderCurrency} from './matchHeader';
import {getCurrencyMarks, type FileContext} from './parseCartridge';
import {parsePrinter, type ParsedPrinter} from './parsePrinter';
import {readRecords, type RowRecord} from './readRecords';
import {readTable, type Table} from './readTable';
import {createMessage, sortByRow, type Report, type RowMessage} from './rowMessages';

export interface ParsedInventory extends Report {
  printers: ParsedPrinter[];
  /** The currency symbol or code of the file's costs, or an empty string. */
  currencyMark: string;
}

function createFailure(errors: RowMessage[]): ParsedInventory {
  return {printers: [], currencyMark: '', errors, notices: []};
}

/** "Price (F)", or the letter alone for a column without a header. */
function describeColumn({header}: Table, index: number): string {
  const letter = getColumnLetter(index);
  return header.cells[index] ? `${header.cells[index]} (${letter})` : letter;
}

export function findMappingErrors(table: Table, mapping: ColumnMapping): RowMessage[] {
  return FIELDS.flatMap(field => {
    const indexes = mapping[field];
    const values = {
      field: getFieldLabel(field),
      columns: indexes.map(index => describeColumn(table, index)).join(', '),
    };
    if (indexes.length > 1) {
      return createMessage(table.header.row, 'duplicateColumns', values);
    }
    const isMissing = indexes.length === 0 && REQUIRED_FIELDS.includes(field);
    return isMissing ? createMessage(table.header.row, 'missingColumn', values) : [];
  });
}

function reportUnusedColumns(table: Table, mapping: ColumnMapping, report: Report): void {
  const usedIndexes = Object.values(mapping).flat();
  const columns = table.header.cells.flatMap((_header, index) =>
    !usedIndexes.includes(index) && table.rows.some(({cells}) => cells[index])
      ? describeColumn(table, index)
      : [],
  );
  if (columns.length > 0) {
    report.notices.push(createMessage(null, 'unusedColumns', {columns: columns.join(', ')}));
  }
}

function createContext(records: RowRecord[], costHeader: string, report: Report): FileContext {
  const scales = detectScales(records);
  for (const field of ['threshold', 'level'] as const) {
    if (scales[field] === 'fraction') {
      report.notices.push(createMessage(null, 'fractionColumn', {field: getFieldLabel(field)}));
    }
  }
  const firstMarked = records.find(
    record =>
      getCurrencyMarks(record).length > 0 && 'cost' in parseCost(record.cells.unitCost.text),
  );
  const currencyMark =
    getHeaderCurrency(costHeader) || (firstMarked ? getCurrencyMarks(firstMarked)[0] : '');
  return {scales, currencyMark};
}

export function parseInventory(table: Table, mapping: ColumnMapping): ParsedInventory {
  const mappingErrors = findMappingErrors(table, mapping);
  if (mappingErrors.length > 0) {
    return createFailure(mappingErrors);
  }
  const report: Report = {errors: [], notices: []};
  const records = readRecords(table, mapping, report);
  if (records.length === 0) {
    return createFailure([...report.errors, createMessage(null, 'noRows')]);
  }
  reportUnusedColumns(table, mapping, report);
  const context = createContext(records, table.header.cells[mapping.unitCost[0]] ?? '', report);
  const printers = groupRecords(records, report).flatMap(
    group => parsePrinter(group, context, report) ?? [],
  );
  const rowCount = printers
    .flatMap(({cartridges}) => cartridges)
    .filter(({hasLevel}) => !hasLevel).length;
  if (rowCount > 0) {
    report.notices.push(createMessage(null, 'defaultLevel', {rowCount}));
  }
  return {
    printers,
    currencyMark: context.currencyMark,
    errors: sortByRow(report.errors),
    notices: sortByRow(report.notices),
  };
}

/** Parses a file with its columns as recognized. */
export function parseInventoryFile(bytes: Uint8Array): ParsedInventory {
  const {table, error} = readTable(bytes);
  return table
    ? parseInventory(table, recognizeColumns(table.header.cells))
    : createFailure([error]);
}
