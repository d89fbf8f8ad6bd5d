import {buildCartridge, buildPrinter, buildReplacement} from '../../../dev/testing/builders';
import {buildInsights} from './buildInsights';

const printer = buildPrinter();
const [black, cyan] = [buildCartridge(printer), buildCartridge(printer)];

function buildOn(replaced_on, cost = '10.00', cartridge = black) {
  return buildReplacement(cartridge, {replaced_on, cost});
}

function getSpend(replacements, month) {
  return buildInsights(replacements, '2027-01').months.find(spend => spend.month === month);
}

function getAverageDays(dates) {
  const replacements = dates.map(date => buildOn(date));
  return buildInsights(replacements, '2027-01').intervals.map(({averageDays}) => averageDays);
}

test('covers the 12 months that end with the current one', () => {
  const months = buildInsights([], '2027-01').months.map(({month}) => month);
  expect([months.length, months[0], months[11]]).toEqual([12, '2026-02', '2027-01']);
});

test("sums a month's costs in exact cents", () => {
  const replacements = [buildOn('2027-01-02', '0.10'), buildOn('2027-01-03', '19.99')];
  expect(getSpend(replacements, '2027-01')).toMatchObject({cents: 2009, replacementCount: 2});
});

test('counts the first and last day in their own month', () => {
  const replacements = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'].map(date =>
    buildOn(date),
  );
  expect(getSpend(replacements, '2026-12').replacementCount).toBe(2);
});

test('counts a null cost as 0 and as missing', () => {
  const spend = getSpend([buildOn('2027-01-02', null)], '2027-01');
  expect(spend).toMatchObject({cents: 0, replacementCount: 1, missingCostCount: 1});
});

test('does not count a cost of 0 as missing', () => {
  expect(getSpend([buildOn('2027-01-02', '0.00')], '2027-01').missingCostCount).toBe(0);
});

test('leaves months outside the chart out of the total', () => {
  const replacements = ['2026-01-31', '2026-02-01', '2027-02-01'].map(date => buildOn(date));
  expect(buildInsights(replacements, '2027-01').totalCents).toBe(1000);
});

test('averages the gaps between replacements given in any order', () => {
  expect(getAverageDays(['2026-03-11', '2026-04-10', '2026-03-01'])).toEqual([20]);
});

test('includes replacements older than the chart in the average', () => {
  expect(getAverageDays(['2024-01-01', '2025-01-01'])).toEqual([366]);
});

test('has no average for a single replacement', () => {
  expect(getAverageDays(['2026-03-01'])).toEqual([]);
});

test('sorts cartridges by the shortest average', () => {
  const replacements = [
    buildOn('2026-01-01'),
    buildOn('2026-01-31'),
    buildOn('2026-01-10', null, cyan),
    buildOn('2026-01-15', null, cyan),
  ];
  expect(buildInsights(replacements, '2027-01').intervals).toEqual([
    {cartridgeId: cyan.id, averageDays: 5},
    {cartridgeId: black.id, averageDays: 30},
  ]);
});
