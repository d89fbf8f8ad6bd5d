import {assignColumn, getColumnLetter, recognizeColumns} from './columns';

it.each([
  ['PRINTER_NAME', 'printer'],
  ['Part #', 'partNumber'],
  ['P/N', 'partNumber'],
  ['partNumber', 'partNumber'],
  ['threshold_pct', 'threshold'],
  ['Level (%)', 'level'],
  ['Unit cost (EUR)', 'unitCost'],
  ['Price $', 'unitCost'],
  ['IP', 'ipAddress'],
  ['Füllstand', 'level'],
])('recognizes the header "%s"', (header, field) => {
  expect(recognizeColumns([header])[field]).toEqual([0]);
});

it.each(['Cost (cents)', 'Total cost', 'Level (pages)'])('does not recognize "%s"', header => {
  expect(Object.values(recognizeColumns([header])).flat()).toEqual([]);
});

it('prefers a specific header to a generic one', () => {
  expect(recognizeColumns(['Price', 'Unit cost']).unitCost).toEqual([1]);
});

it('unmaps the field that an assigned column served', () => {
  const mapping = assignColumn(recognizeColumns(['Printer', 'Model']), 'partNumber', 1);

  expect(mapping).toMatchObject({partNumber: [1], model: []});
});

it('letters columns as a spreadsheet does', () => {
  expect([0, 25, 26, 27].map(getColumnLetter)).toEqual(['A', 'Z', 'AA', 'AB']);
});
