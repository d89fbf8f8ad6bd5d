import {formatAge, formatShortDate} from './dates';

const now = new Date(2027, 0, 10, 18, 0).getTime();

test.each([
  [new Date(2027, 0, 10, 18, 5), 'just now'],
  [new Date(2027, 0, 10, 17, 56), '4 min ago'],
  [new Date(2027, 0, 10, 1, 0), '17 h ago'],
  [new Date(2027, 0, 9, 23, 0), 'yesterday'],
  [new Date(2027, 0, 1, 12, 0), '9 days ago'],
])('the age of %s is %j', (time, expected) => {
  expect(formatAge(time.toISOString(), now)).toBe(expected);
});

test.each([
  ['2027-01-01', 'Jan 1'],
  ['2026-12-31', 'Dec 31, 2026'],
])('the short form of %s is %j', (date, expected) => {
  expect(formatShortDate(date, now)).toBe(expected);
});
