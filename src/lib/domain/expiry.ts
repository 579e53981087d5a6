import { millisecondsInDay } from 'date-fns/constants';

import { toCalendarDate } from './dates';
import type { CalendarDate, Timestamp } from './types';

export const DAYS_KEPT_AFTER_EXCHANGE = 7;
export const MAX_GROUP_AGE_DAYS = 90;

/** Returns the instant past which no change of date can keep a group. */
export function getLatestExpiry(createdAt: Timestamp): Timestamp {
  return new Date(Date.parse(createdAt) + MAX_GROUP_AGE_DAYS * millisecondsInDay).toISOString();
}

/** Returns the earlier of `exchangeDate` (00:00 UTC) plus 7 days and `createdAt` plus 90 days. */
export function getExpiresAt(exchangeDate: CalendarDate, createdAt: Timestamp): Timestamp {
  const exchangeExpiry =
    Date.parse(`${exchangeDate}T00:00:00Z`) + DAYS_KEPT_AFTER_EXCHANGE * millisecondsInDay;
  return new Date(Math.min(exchangeExpiry, Date.parse(getLatestExpiry(createdAt)))).toISOString();
}

export function isExpired(expiresAt: Timestamp, now: Date): boolean {
  return Date.parse(expiresAt) <= now.getTime();
}

/** Returns the day of `expiresAt` on the phone's calendar. */
export function getDeletionDate(expiresAt: Timestamp): CalendarDate {
  return toCalendarDate(new Date(expiresAt));
}

/** Whether the 90-day limit deletes the group on or before `exchangeDate`. */
export function isDeletedBeforeExchange(exchangeDate: CalendarDate, expiresAt: Timestamp): boolean {
  return getDeletionDate(expiresAt) <= exchangeDate;
}
