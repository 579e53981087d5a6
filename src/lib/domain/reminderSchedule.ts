import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

import { toCalendarDate } from './dates';
import { isExpired } from './expiry';
import type { CalendarDate, Group, Timestamp } from './types';

/** iOS keeps only the 64 soonest pending notifications of an app. */
const MAX_REMINDER_COUNT = 60;
/** iOS rejects a trigger that has passed by the time it is registered. */
const MIN_LEAD_TIME_MS = 2000;

export type ReminderGroup = Pick<
  Group,
  'id' | 'name' | 'status' | 'exchangeDate' | 'expiresAt' | 'viewer'
>;

export interface Reminder {
  fireAt: Date;
  /** The groups that still await their draw at `fireAt`, soonest exchange first. */
  groups: [ReminderGroup, ...ReminderGroup[]];
}

interface ReminderSettings {
  /** `HH:mm`. */
  reminderTime: string;
  lastReminderDate: CalendarDate | null;
}

/** Returns `reminderTime` on the calendar day of `day`. A time that DST skips moves forward. */
export function getReminderInstant(reminderTime: string, day: Date): Date {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes);
}

export function toReminderTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** Returns the day of the latest of the ascending `scheduledTimes` that is not after `now`. */
export function getLastFiredDate(
  scheduledTimes: readonly Timestamp[],
  now: Date,
): CalendarDate | null {
  const lastFiredTime = scheduledTimes.filter((time) => new Date(time) <= now).at(-1);
  return lastFiredTime === undefined ? null : toCalendarDate(new Date(lastFiredTime));
}

/**
 * Returns one reminder a day until the last owned, undrawn group expires. They are separate
 * one-time triggers because a repeating trigger can neither end nor skip a day by itself.
 */
export function getReminderSchedule(
  groups: readonly ReminderGroup[],
  { reminderTime, lastReminderDate }: ReminderSettings,
  now: Date,
): Reminder[] {
  const waitingGroups = groups
    .filter(({ status, viewer }) => status === 'setup' && viewer.isOrganizer)
    .sort((a, b) => Date.parse(a.exchangeDate) - Date.parse(b.exchangeDate));

  const reminders: Reminder[] = [];
  for (let dayOffset = 0; reminders.length < MAX_REMINDER_COUNT; dayOffset++) {
    const fireAt = getReminderInstant(reminderTime, addDays(startOfDay(now), dayOffset));
    const [firstGroup, ...otherGroups] = waitingGroups.filter(
      ({ expiresAt }) => !isExpired(expiresAt, fireAt),
    );
    if (!firstGroup) break;
    const isUpcoming = fireAt.getTime() - now.getTime() >= MIN_LEAD_TIME_MS;
    if (isUpcoming && toCalendarDate(fireAt) !== lastReminderDate) {
      reminders.push({ fireAt, groups: [firstGroup, ...otherGroups] });
    }
  }
  return reminders;
}
