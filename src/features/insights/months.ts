// A "month" is `YYYY-MM`. It is a prefix of `replaced_on`, so no time zone conversion applies.
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

const CHART_MONTH_COUNT = 12;

const MONTH_PATTERNS = {initial: 'LLLLL', name: 'LLLL', full: 'LLLL yyyy'};

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month: string, offset: number): string {
  return format(addMonths(parseISO(month), offset), 'yyyy-MM');
}

/** Oldest first, ending with `lastMonth`. */
export function getChartMonths(lastMonth: string): string[] {
  return Array.from({length: CHART_MONTH_COUNT}, (_, index) =>
    shiftMonth(lastMonth, index + 1 - CHART_MONTH_COUNT),
  );
}

/** "J", "January" or "January 2027". */
export function formatMonth(month: string, style: keyof typeof MONTH_PATTERNS): string {
  return format(parseISO(month), MONTH_PATTERNS[style]);
}
