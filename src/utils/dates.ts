// A "date" is `YYYY-MM-DD` and an "instant" is RFC 3339. Both are shown in the device's time zone.
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {i18n} from '../i18n/i18n';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The calendar date of `time` in the device's time zone. */
export function toDate(time: number | Date): string {
  return format(time, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toDate(Date.now());
}

/** "Jan 8, 2027" for a date or an instant. */
export function formatDate(dateOrInstant: string): string {
  return format(parseISO(dateOrInstant), 'PP');
}

/** "Jan 8" within the year of `now`, and the full date otherwise. */
export function formatShortDate(dateOrInstant: string, now: number): string {
  const date = parseISO(dateOrInstant);
  return format(date, date.getFullYear() === new Date(now).getFullYear() ? 'MMM d' : 'PP');
}

export function formatTime(instant: string): string {
  return format(parseISO(instant), 'p');
}

/** "just now", "4 min ago", "yesterday" and so on, in lower case for use within a sentence. */
export function formatAge(instant: string, now: number): string {
  const time = Date.parse(instant);
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) {
    return i18n.t('sync:age.justNow');
  }
  if (ageMs < HOUR_MS) {
    return i18n.t('sync:age.minutes', {count: Math.floor(ageMs / MINUTE_MS)});
  }
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0 || ageMs < 12 * HOUR_MS) {
    return i18n.t('sync:age.hours', {count: Math.floor(ageMs / HOUR_MS)});
  }
  return dayCount === 1 ? i18n.t('sync:age.yesterday') : i18n.t('sync:age.days', {count: dayCount});
}
