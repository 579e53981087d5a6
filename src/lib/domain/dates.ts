import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';
import type { CalendarDate } from './types';

/** A group's maximum lifetime of 90 days, minus the 7 days of retention after the exchange. */
const MAX_DAYS_UNTIL_CHRISTMAS_EVE = 83;
const DEFAULT_DAYS_UNTIL_EXCHANGE = 30;

/** Returns the day of `date` in the phone's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the start of `calendarDate` in the phone's time zone. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function countDaysUntil(calendarDate: CalendarDate, now: Date): number {
  return differenceInCalendarDays(parseCalendarDate(calendarDate), now);
}

export function getDefaultExchangeDate(now: Date): CalendarDate {
  const christmasEve = `${now.getFullYear()}-12-24`;
  const dayCount = countDaysUntil(christmasEve, now);
  if (dayCount >= 0 && dayCount <= MAX_DAYS_UNTIL_CHRISTMAS_EVE) return christmasEve;
  return toCalendarDate(addDays(now, DEFAULT_DAYS_UNTIL_EXCHANGE));
}

/** Wishes are editable through the end of `exchangeDate` on the phone's calendar. */
export function isWishListOpen(exchangeDate: CalendarDate, now: Date): boolean {
  return countDaysUntil(exchangeDate, now) >= 0;
}

/** Formats `calendarDate` as "Fri 24 Dec". */
export function formatDate(calendarDate: CalendarDate): string {
  return format(parseCalendarDate(calendarDate), 'EEE d MMM');
}

/** Formats `calendarDate` as "24 Dec". */
export function formatShortDate(calendarDate: CalendarDate): string {
  return format(parseCalendarDate(calendarDate), 'd MMM');
}

/** Formats the time left until `exchangeDate`: "12 days", "Tomorrow", "Today" or "2 days ago". */
export function formatCountdown(exchangeDate: CalendarDate, now: Date): string {
  const dayCount = countDaysUntil(exchangeDate, now);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? formatCount(dayCount, 'day') : `${-dayCount} days ago`;
}
