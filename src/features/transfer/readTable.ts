import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import {cleanText} from './cellText';
import {countRecognizedFields} from './columns';
import {createMessage, type RowMessage} from './rowMessages';

export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 100;
const MIN_HEADER_FIELD_COUNT = 2;

/** Excel's delimiter hint. Excel hides this line, so it has no row number. */
const SEPARATOR_LINE_PATTERN = /^"?sep=[^\n]*\n/i;

/** A cell of a row of units below the header. The group is the unit without its brackets. */
const UNIT_PATTERN = /^[([]?([%$€£¥₹-]|[A-Z]{3}|)[)\]]?$/;

export interface TableRow {
  /** The row number that a spreadsheet shows. */
  row: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  header: TableRow;
  /** False when the header is only the first row of the greatest width, and may hold data. */
  isHeaderRecognized: boolean;
  /** The rows above the header that are not empty, such as a title. */
  leadingRows: TableRow[];
  /** The rows below the header that are not empty. */
  rows: TableRow[];
}

export type TableResult = {table: Table; error: null} | {table: null; error: RowMessage};

interface HeaderCandidate {
  delimiter: string;
  row: number;
  fieldCount: number;
  cellCount: number;
}

export function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}

function parseRows(text: string, delimiter: string, preview = 0): Papa.ParseResult<string[]> {
  // papaparse takes a quote after a space literally, as in `Front desk, "Hall, east"`.
  const spacedQuotePattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return Papa.parse(text.replace(spacedQuotePattern, '$1$2'), {delimiter, newline: '\n', preview});
}

/**
 * The header is the row that names the most fields under any delimiter. papaparse's own guess
 * compares row widths, which titles, notes and decimal commas distort.
 */
function findHeader(text: string): HeaderCandidate {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).data.map((rawCells, index) => {
      const cells = rawCells.map(cleanText);
      const fieldCount = countRecognizedFields(cells);
      return {delimiter, row: index + 1, fieldCount, cellCount: countFilledCells(cells)};
    }),
  );
  const recognized = candidates
    .filter(({fieldCount}) => fieldCount >= MIN_HEADER_FIELD_COUNT)
    .sort((left, right) => right.fieldCount - left.fieldCount || left.cellCount - right.cellCount);
  return recognized[0] ?? candidates.sort((left, right) => right.cellCount - left.cellCount)[0];
}

/** Moves a row of units into the header, so that "Cost" above "EUR" becomes "Cost (EUR)". */
function mergeUnitRow(table: Table): Table {
  const [unitRow, ...rows] = table.rows;
  const units = unitRow?.cells.map(cell => UNIT_PATTERN.exec(cell)?.[1]);
  if (!units || units[0] !== '' || units.includes(undefined)) {
    return table;
  }
  const cells = table.header.cells.map((name, index) =>
    units[index] && units[index] !== '-' ? `${name} (${units[index]})` : name,
  );
  return {...table, header: {...table.header, cells}, rows};
}

function createFailure(error: RowMessage): TableResult {
  return {table: null, error};
}

export function readTable(bytes: Uint8Array): TableResult {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    return createFailure(createMessage(null, 'fileTooLarge'));
  }
  // The decoder honours a byte-order mark, and yields U+FFFD for each invalid sequence.
  const decoded = legacyHookDecode(bytes, 'utf-8');
  if (decoded.includes('\uFFFD') || decoded.includes('\0')) {
    return createFailure(createMessage(null, 'undecodable'));
  }
  const text = decoded.replace(/\r{1,2}\n|\r/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');
  if (!/[^\s,;|"]/.test(text)) {
    return createFailure(createMessage(null, 'emptyFile'));
  }

  const {delimiter, row: headerRow, fieldCount, cellCount} = findHeader(text);
  const {data, errors} = parseRows(text, delimiter);
  if (errors.length > 0) {
    return createFailure(createMessage((errors[0].row ?? 0) + 1, 'unbalancedQuote'));
  }
  if (cellCount < MIN_HEADER_FIELD_COUNT) {
    return createFailure(createMessage(null, 'noColumns'));
  }
  const filledRows = data
    .map((cells, index) => ({row: index + 1, cells: cells.map(cleanText)}))
    .filter(({cells}) => cells.some(Boolean));
  const leadingRows = filledRows.filter(({row}) => row < headerRow);
  const [header, ...rows] = filledRows.slice(leadingRows.length);
  if (rows.length > MAX_ROW_COUNT) {
    return createFailure(createMessage(null, 'tooManyRows'));
  }
  const isHeaderRecognized = fieldCount >= MIN_HEADER_FIELD_COUNT;
  return {
    table: mergeUnitRow({delimiter, header, isHeaderRecognized, leadingRows, rows}),
    error: null,
  };
}

/** The same table with its header row read as data. */
export function removeHeader(table: Table): Table {
  const {header, rows} = table;
  return {
    ...table,
    header: {row: header.row - 1, cells: header.cells.map(() => '')},
    rows: [header, ...rows],
  };
}
