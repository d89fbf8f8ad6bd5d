import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {createSetDrafts} from './cartridgeDrafts';
import {suggestPartNumbers} from './suggestPartNumbers';

const printer = buildPrinter({brand: 'Brother', model: 'HL-L2350DW'});
const cartridges = [
  buildCartridge(printer, {name: 'Black drum', part_number: 'DR-730'}),
  buildCartridge(printer, {name: 'Black', part_number: 'TN-760'}),
];
const summaries = [
  {printer, cartridges, counts: {ok: 2, low: 0, out: 0}, worstStatus: 'ok' as const},
];
const drafts = createSetDrafts('black', []);

test.each([
  ['Brother', 'HL-L2350DW'],
  [null, 'Brother HL-L2350DW series'],
  ['brother', 'hl l2350dw'],
])('suggests the toner of the same model for %s %s', (brand, model) => {
  expect(suggestPartNumbers(drafts, {brand, model}, summaries)).toMatchObject([
    {part_number: 'TN-760', suggestedFrom: 'Front desk'},
  ]);
});

test.each([
  ['Brother', 'HL-L2370DW'],
  ['Dell', 'HL-L2350DW'],
  ['Brother', ''],
])('suggests nothing for %s %j', (brand, model) => {
  expect(suggestPartNumbers(drafts, {brand, model}, summaries)[0].part_number).toBe('');
});

test('keeps a typed part number', () => {
  const typed = [{...drafts[0], part_number: 'TN-730'}];
  expect(suggestPartNumbers(typed, printer, summaries)).toEqual(typed);
});

test('withdraws a suggestion when the model changes', () => {
  const suggested = suggestPartNumbers(drafts, printer, summaries);
  expect(
    suggestPartNumbers(suggested, {brand: 'HP', model: 'M404'}, summaries)[0].part_number,
  ).toBe('');
});
