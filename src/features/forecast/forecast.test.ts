import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {DAY_MS} from '../../utils/dates';
import {formatDaysLeft, getDaysLeft, isLevelStale} from './forecast';

const READ_AT = Date.parse('2027-01-01T00:00:00.000Z');
const cartridge = buildCartridge(buildPrinter(), {
  level_pct: 40,
  usage_pct_per_day: 2,
  level_updated_at: new Date(READ_AT).toISOString(),
});

describe('getDaysLeft', () => {
  test.each([
    [0, 20],
    [5, 15],
    [60, 0],
    [-1, 20],
  ])('is measured from the reading: at an age of %d days it is %d', (ageDays, expected) => {
    expect(getDaysLeft(cartridge, READ_AT + ageDays * DAY_MS)).toBe(expected);
  });

  test.each([{usage_pct_per_day: null}, {usage_pct_per_day: 0}, {level_pct: 0}])(
    'is null for %j',
    fields => {
      expect(getDaysLeft({...cartridge, ...fields}, READ_AT)).toBeNull();
    },
  );
});

test.each([
  [0, 'May run out any day'],
  [1, 'About 1 day left'],
  [13, 'About 13 days left'],
  [14, 'About 2 weeks left'],
  [49, 'About 7 weeks left'],
  [60, 'About 2 months left'],
  [900, 'Probably over a year left'],
])('formatDaysLeft(%d) is "%s"', (days, expected) => {
  expect(formatDaysLeft(days)).toBe(expected);
});

test.each([
  [29.9, false],
  [30, true],
])('isLevelStale at an age of %d days is %s', (ageDays, expected) => {
  expect(isLevelStale(cartridge, READ_AT + ageDays * DAY_MS)).toBe(expected);
});
