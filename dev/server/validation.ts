import { millisecondsInHour } from 'date-fns/constants';

import type { Schemas } from '@/lib/api/types';
import { LIMITS } from '@/lib/domain/limits';
import { groupNameSchema, participantNameSchema, validateField } from '@/lib/domain/schemas';
import { getNameKey } from '@/lib/domain/text';
import type { NamedEntry } from '@/lib/domain/types';

import { RequestError } from './RequestError';
import type { GroupRecord } from './store';

/** UTC-12 is the last time zone in which a calendar day ends. */
const WESTERNMOST_UTC_OFFSET_MS = -12 * millisecondsInHour;

export function parseText(schema: typeof groupNameSchema, text: string, field: string): string {
  const result = validateField(schema, text);
  if (result.error !== null) throw new RequestError('invalid_request', field);
  return result.value;
}

export function isPastInEveryTimeZone(calendarDate: string, now: Date): boolean {
  const earliestDate = new Date(now.getTime() + WESTERNMOST_UTC_OFFSET_MS).toISOString();
  return calendarDate < earliestDate.slice(0, calendarDate.length);
}

export function parseDetails(
  body: Schemas['UpdateGroupRequest'],
  now: Date,
  storedExchangeDate?: string,
): Schemas['UpdateGroupRequest'] {
  const { budgetAmount, currency, exchangeDate, revealStyle } = body;
  const name = parseText(groupNameSchema, body.name, 'name');
  if (budgetAmount < 0 || budgetAmount > LIMITS.budgetAmount) {
    throw new RequestError('invalid_request', 'budgetAmount');
  }
  if (exchangeDate !== storedExchangeDate && isPastInEveryTimeZone(exchangeDate, now)) {
    throw new RequestError('invalid_request', 'exchangeDate');
  }
  return { name, budgetAmount, currency, exchangeDate, revealStyle };
}

export function assertWithinLimit(field: string, count: number, limit: number): void {
  if (count > limit) throw new RequestError('limit_exceeded', field);
}

/** Returns the normalized `text` if it can be added beside `others`. */
export function parseNewName(text: string, others: readonly NamedEntry[]): string {
  const name = parseText(participantNameSchema, text, 'name');
  const nameKey = getNameKey(name);
  if (others.some((other) => getNameKey(other.name) === nameKey)) {
    throw new RequestError('duplicate_name', 'name');
  }
  assertWithinLimit('participants', others.length + 1, LIMITS.participantCount);
  return name;
}

export function assertNotDrawn(group: GroupRecord): void {
  if (group.drawId !== null) throw new RequestError('group_frozen');
}
