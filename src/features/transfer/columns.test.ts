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
  ['Cost per cartridge', 'unitCost'],
  ['Price (excl. VAT)', 'unitCost'],
  ['Cost in EUR', 'unitCost'],
  ['unit_cost_usd', 'unitCost'],
  ['Toner %', 'level'],
  ['% remaining', 'level'],
  ['Level in %', 'level'],
  ['levelPct', 'level'],
  ['Remaining', 'level'],
  ['Alert below', 'threshold'],
  ['Low toner level', 'threshold'],
  ['Reorder at (% remaining)', 'threshold'],
  ['Min %', 'threshold'],
  ['Re-order threshold (%)', 'threshold'],
  ['Toner part #', 'partNumber'],
  ['IP', 'ipAddress'],
  ['Füllstand', 'level'],
])('recognizes the header "%s"', (header, field) => {
  expect(recognizeColumns([header])[field]).toEqual([0]);
});

it.each([
  'Cost (cents)',
  'Total cost',
  'Cost per page',
  'Printer price',
  'Level (pages)',
  'Stock level',
  'Min stock level',
  'Low toner',
])('does not recognize "%s"', header => {
  expect(Object.values(recognizeColumns([header])).flat()).toEqual([]);
});

it('prefers a specific header to a generic one', () => {
  expect(recognizeColumns(['Price', 'Unit cost']).unitCost).toEqual([1]);
});

it('prefers a room to a department', () => {
  expect(recognizeColumns(['Department', 'Room']).location).toEqual([1]);
});

it('unmaps the field that an assigned column served', () => {
  const mapping = assignColumn(recognizeColumns(['Printer', 'Model']), 'partNumber', 1);

  expect(mapping).toMatchObject({partNumber: [1], model: []});
});

it('letters columns as a spreadsheet does', () => {
  expect([0, 25, 26, 27].map(getColumnLetter)).toEqual(['A', 'Z', 'AA', 'AB']);
});
