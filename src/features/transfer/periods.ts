import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfYear} from 'date-fns/endOfYear';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import {subMonths} from 'date-fns/subMonths';
import {subYears} from 'date-fns/subYears';
import {toDate} from '../../utils/dates';

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  start: string;
  end: string;
}

export const PERIODS = [
  'last12Months',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'allTime',
] as const;

export type Period = (typeof PERIODS)[number];

function createRange(start: Date, end: Date): DateRange {
  return {start: toDate(start), end: toDate(end)};
}

/** Null for `allTime`. `last12Months` is the calendar months that Insights charts. */
export function getDateRange(period: Period, now: number): DateRange | null {
  switch (period) {
    case 'last12Months':
      return createRange(startOfMonth(subMonths(now, 11)), endOfMonth(now));
    case 'thisMonth':
      return createRange(startOfMonth(now), endOfMonth(now));
    case 'lastMonth':
      return createRange(startOfMonth(subMonths(now, 1)), endOfMonth(subMonths(now, 1)));
    case 'thisYear':
      return createRange(startOfYear(now), endOfYear(now));
    case 'lastYear':
      return createRange(startOfYear(subYears(now, 1)), endOfYear(subYears(now, 1)));
    case 'allTime':
      return null;
  }
}
