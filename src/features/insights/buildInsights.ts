import type {Replacement} from '../../services/api/types';
import {compareStrings} from '../../utils/collections';
import {DAY_MS} from '../../utils/dates';
import {getChartMonths, getMonth} from './months';
import {addToSpend, createEmptySpend, type Spend} from './spend';

export interface MonthSpend extends Spend {
  month: string;
}

export interface ReplacementInterval {
  cartridgeId: string;
  averageDays: number;
}

export interface Insights {
  /** The last 12 months, oldest first. */
  months: MonthSpend[];
  totalCents: number;
  /** Of all time, shortest first, for each cartridge with at least two replacements. */
  intervals: ReplacementInterval[];
}

interface DateRange {
  firstDate: string;
  lastDate: string;
  gapCount: number;
}

function extendRange(
  ranges: Map<string, DateRange>,
  {cartridge_id, replaced_on}: Replacement,
): void {
  const range = ranges.get(cartridge_id);
  if (!range) {
    ranges.set(cartridge_id, {firstDate: replaced_on, lastDate: replaced_on, gapCount: 0});
    return;
  }
  range.gapCount += 1;
  if (replaced_on < range.firstDate) {
    range.firstDate = replaced_on;
  } else if (replaced_on > range.lastDate) {
    range.lastDate = replaced_on;
  }
}

/** Consecutive gaps sum to the whole range. A date parses as UTC, whose days are all 24 hours. */
function getAverageDays({firstDate, lastDate, gapCount}: DateRange): number {
  return Math.round((Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS / gapCount);
}

/** Makes one pass over `replacements`, which may be in any order. */
export function buildInsights(replacements: Replacement[], currentMonth: string): Insights {
  const months = getChartMonths(currentMonth).map(month => ({month, ...createEmptySpend()}));
  const spendByMonth = new Map(months.map(spend => [spend.month, spend]));
  const ranges = new Map<string, DateRange>();
  for (const replacement of replacements) {
    const spend = spendByMonth.get(getMonth(replacement.replaced_on));
    if (spend) {
      addToSpend(spend, replacement);
    }
    extendRange(ranges, replacement);
  }

  const intervals = [...ranges]
    .filter(([, range]) => range.gapCount > 0)
    .map(([cartridgeId, range]) => ({cartridgeId, averageDays: getAverageDays(range)}))
    .sort(
      (left, right) =>
        left.averageDays - right.averageDays || compareStrings(left.cartridgeId, right.cartridgeId),
    );
  return {months, totalCents: months.reduce((sum, {cents}) => sum + cents, 0), intervals};
}
