import type { RandomSource } from '@/lib/device/Services';
import { countDaysUntil, isWishListOpen } from '@/lib/domain/dates';
import { AppError } from '@/lib/domain/errors';
import { findParticipant } from '@/lib/domain/groupSummary';
import { LIMITS, MIN_PARTICIPANT_COUNT } from '@/lib/domain/limits';
import {
  groupNameSchema,
  participantNameSchema,
  validateField,
  wishSchema,
} from '@/lib/domain/schemas';
import { getNameKey } from '@/lib/domain/text';
import type {
  CalendarDate,
  ExclusionPair,
  Group,
  GroupDetails,
  NamedEntry,
  Participant,
} from '@/lib/domain/types';
import { drawAssignments } from '@/lib/draw/drawAssignments';
import { getUnclaimedParticipants } from '@/lib/draw/drawBlocker';
import { createRandomIntGenerator } from '@/lib/draw/randomInt';

interface Assignment {
  id: string;
  giverId: string;
  receiverId: string;
}

function parseText(schema: typeof wishSchema, text: string, fieldName: string): string {
  const result = validateField(schema, text);
  if (result.error === null) return result.value;
  throw new AppError('invalid_request', `${fieldName} is empty or exceeds its maximum length`);
}

export function parseParticipantName(name: string): string {
  return parseText(participantNameSchema, name, 'participant name');
}

/** Returns the normalized details. A past date is valid only if it equals `storedExchangeDate`. */
export function parseDetails(
  details: GroupDetails,
  now: Date,
  storedExchangeDate?: CalendarDate,
): GroupDetails {
  const { budgetAmount, currency, exchangeDate, revealStyle } = details;
  if (!(budgetAmount >= 0 && budgetAmount <= LIMITS.budgetAmount)) {
    throw new AppError('invalid_request', `budgetAmount ${budgetAmount} is out of range`);
  }
  if (exchangeDate !== storedExchangeDate && !(countDaysUntil(exchangeDate, now) >= 0)) {
    throw new AppError('invalid_request', `exchangeDate ${exchangeDate} is invalid or past`);
  }
  const name = parseText(groupNameSchema, details.name, 'group name');
  return { name, budgetAmount, currency, exchangeDate, revealStyle };
}

export function assertNotDrawn(group: Group): void {
  if (group.drawId !== null) throw new AppError('group_frozen', `Group ${group.id} is drawn`);
}

export function requireGroup(group: Group | null | undefined, groupId: string): Group {
  if (group) return group;
  throw new AppError('group_not_found', `Group ${groupId} is unknown or expired`);
}

export function requireParticipant(group: Group, participantId: string): Participant {
  const participant = findParticipant(group, participantId);
  if (participant) return participant;
  throw new AppError('participant_not_found', `No participant ${participantId} in ${group.id}`);
}

/** Returns the normalized `names` if all of them can be added beside `participants`. */
export function parseNewNames(
  names: readonly string[],
  participants: readonly NamedEntry[],
): string[] {
  const participantCount = participants.length + names.length;
  if (participantCount > LIMITS.participantCount) {
    throw new AppError('participant_limit', `${participantCount} participants exceed the limit`);
  }
  const newNames = names.map(parseParticipantName);
  const nameKeys = new Set([...participants.map(({ name }) => name), ...newNames].map(getNameKey));
  if (nameKeys.size < participantCount) {
    throw new AppError('duplicate_name', 'names contains a duplicate participant name');
  }
  return newNames;
}

function getPairKey({ aId, bId }: ExclusionPair): string {
  return aId < bId ? `${aId} ${bId}` : `${bId} ${aId}`;
}

/** Returns the distinct `pairs` that `group` does not exclude yet. */
export function selectNewExclusions(
  group: Group,
  pairs: readonly ExclusionPair[],
): ExclusionPair[] {
  const participantIds = new Set(group.participants.map(({ id }) => id));
  const pairKeys = new Set(group.exclusions.map(getPairKey));
  const newPairs: ExclusionPair[] = [];
  for (const { aId, bId } of pairs) {
    if (aId === bId) throw new AppError('invalid_request', `aId equals bId: ${aId}`);
    if (!participantIds.has(aId) || !participantIds.has(bId)) {
      throw new AppError('participant_not_found', `${aId} or ${bId} is not in ${group.id}`);
    }
    const pairKey = getPairKey({ aId, bId });
    if (!pairKeys.has(pairKey)) newPairs.push({ aId, bId });
    pairKeys.add(pairKey);
  }
  if (pairKeys.size > LIMITS.exclusionCount) {
    throw new AppError('exclusion_limit', `${pairKeys.size} exclusions exceed the limit`);
  }
  return newPairs;
}

/** Returns the normalized `items`, or null if they equal `storedItems`. */
export function parseChangedWishItems(
  items: readonly string[],
  storedItems: readonly string[],
  exchangeDate: CalendarDate,
  now: Date,
): string[] | null {
  // A list that a merge took past the limit stays editable, so that it can be shortened.
  if (items.length > Math.max(LIMITS.wishCount, storedItems.length)) {
    throw new AppError('invalid_request', `${items.length} wish items exceed the limit`);
  }
  const newItems = items.map((item) => parseText(wishSchema, item, 'wish item'));
  if (JSON.stringify(newItems) === JSON.stringify(storedItems)) return null;
  if (!isWishListOpen(exchangeDate, now)) {
    throw new AppError('wishlist_closed', `exchangeDate ${exchangeDate} is past`);
  }
  return newItems;
}

/** Draws the assignments of `group`, or throws the reason why it cannot be drawn. */
export function computeAssignments(
  group: Group,
  allowUnclaimed: boolean,
  random: RandomSource,
): Assignment[] {
  const { participants, exclusions } = group;
  if (participants.length < MIN_PARTICIPANT_COUNT) {
    throw new AppError('too_few_participants', `${participants.length} participants`);
  }
  if (!allowUnclaimed && getUnclaimedParticipants(group).length > 0) {
    throw new AppError('unclaimed_participants', 'A name is unclaimed and allowUnclaimed is false');
  }
  const result = drawAssignments({
    participantIds: participants.map(({ id }) => id),
    exclusions,
    getRandomInt: createRandomIntGenerator((bytes) => random.fillRandomBytes(bytes)),
  });
  if (result.status === 'impossible') {
    throw new AppError('draw_impossible', `Group ${group.id} has no valid assignment`);
  }
  return result.assignments.map((assignment) => ({ id: random.createUuid(), ...assignment }));
}
