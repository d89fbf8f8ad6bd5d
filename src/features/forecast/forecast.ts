import {i18n} from '../../i18n/i18n';
import type {Cartridge} from '../../services/api/types';
import {DAY_MS} from '../../utils/dates';

export const STALE_AFTER_DAYS = 30;
const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

function getLevelAgeDays(cartridge: Cartridge, now: number): number {
  return Math.max(0, now - Date.parse(cartridge.level_updated_at)) / DAY_MS;
}

export function isLevelStale(cartridge: Cartridge, now: number): boolean {
  return getLevelAgeDays(cartridge, now) >= STALE_AFTER_DAYS;
}

/** Whole days from `now` until the level is expected to reach `targetPct`. Null without a rate. */
function getDaysUntilLevel(cartridge: Cartridge, targetPct: number, now: number): number | null {
  const rate = cartridge.usage_pct_per_day;
  if (rate === null || rate <= 0) {
    return null;
  }
  const daysFromReading = (cartridge.level_pct - targetPct) / rate;
  return Math.max(0, Math.round(daysFromReading - getLevelAgeDays(cartridge, now)));
}

/** Days until the cartridge is expected to be empty. Null without a rate, or when it is empty. */
export function getDaysLeft(cartridge: Cartridge, now: number): number | null {
  return cartridge.level_pct === 0 ? null : getDaysUntilLevel(cartridge, 0, now);
}

export function getDaysUntilLow(cartridge: Cartridge, now: number): number | null {
  return getDaysUntilLevel(cartridge, cartridge.threshold_pct, now);
}

/** "About 9 days left". The unit grows with `days`, because the error of the estimate does. */
export function formatDaysLeft(days: number): string {
  if (days < 1) {
    return i18n.t('reorder:daysLeft.overdue');
  }
  if (days < 2 * DAYS_PER_WEEK) {
    return i18n.t('reorder:daysLeft.days', {count: days});
  }
  if (days < 2 * DAYS_PER_MONTH) {
    return i18n.t('reorder:daysLeft.weeks', {count: Math.round(days / DAYS_PER_WEEK)});
  }
  if (days <= DAYS_PER_YEAR) {
    return i18n.t('reorder:daysLeft.months', {count: Math.round(days / DAYS_PER_MONTH)});
  }
  return i18n.t('reorder:daysLeft.overYear');
}
