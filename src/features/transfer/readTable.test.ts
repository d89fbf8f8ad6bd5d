import {MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT, readTable} from './readTable';

const HEADER = 'Printer,Cartridge,Part number';
const CLEAN = `${HEADER}\nBüro,Black,00123\nHall,Cyan,TN-760\n`;

function readText(text) {
  return readTable(Buffer.from(text));
}

function getCells({table}) {
  return table.rows.map(({cells}) => cells);
}

it.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['a title', `Printer list\n\n${CLEAN}`],
  ['a note full of commas', `One, two, three, four, five\n${CLEAN.replaceAll(',', ';')}`],
  ['a note that names fields', `Fill in, printer, cartridge, part number\n${CLEAN}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,\n\n')],
  ['padding', CLEAN.replaceAll(',', '\u00A0, ')],
  ['a space before a quote', CLEAN.replace(',Black', ', "Black"')],
])('reads a file with %s like a clean one', (_name, text) => {
  expect(getCells(readText(text))).toEqual(getCells(readText(CLEAN)));
});

it('decodes UTF-16 with a byte-order mark', () => {
  const bytes = Buffer.from(`\uFEFF${CLEAN}`, 'utf16le');

  expect(getCells(readTable(bytes))[0]).toEqual(['Büro', 'Black', '00123']);
});

it.each([
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['UTF-16 without a byte-order mark', Buffer.from(`${HEADER}\nA,B,C`, 'utf16le')],
  ['an Excel workbook', Buffer.from([0x50, 0x4b, 3, 4, 0x14, 0, 0, 0])],
])('rejects %s with instructions for saving as UTF-8', (_name, bytes) => {
  expect(readTable(bytes).error?.message).toContain('"CSV UTF-8"');
});

it('numbers rows as a spreadsheet does', () => {
  const {table} = readText(`sep=,\nTitle\n${HEADER}\n"Two\nlines",Black,A1\n\nHall,Cyan,A2`);

  expect(table?.rows.map(({row}) => row)).toEqual([3, 5]);
});

it('reports the row of an unclosed quote', () => {
  const {error} = readText(`${HEADER}\nA,Black,A1\n"B,Black,A1\nC,Black,A1`);

  expect(error).toEqual({row: 3, message: expect.stringContaining('quotation mark')});
});

it('rejects an empty file', () => {
  expect(readText(',,\n').error?.message).toContain('empty');
});

it('names the size limit', () => {
  expect(readTable(new Uint8Array(MAX_FILE_BYTE_COUNT + 1)).error?.message).toContain('5 MB');
});

it('names the row limit', () => {
  const text = `${HEADER}\n${'A,B,C\n'.repeat(MAX_ROW_COUNT + 1)}`;

  expect(readText(text).error?.message).toContain('20,000');
});
