import {getDateRange} from './periods';

it.each([
  ['last12Months', {start: '2023-04-01', end: '2024-03-31'}],
  ['thisMonth', {start: '2024-03-01', end: '2024-03-31'}],
  ['lastMonth', {start: '2024-02-01', end: '2024-02-29'}],
  ['thisYear', {start: '2024-01-01', end: '2024-12-31'}],
  ['lastYear', {start: '2023-01-01', end: '2023-12-31'}],
  ['allTime', null],
] as const)('computes the range of %s on 31 March 2024', (period, expected) => {
  expect(getDateRange(period, new Date(2024, 2, 31, 23).getTime())).toEqual(expected);
});
