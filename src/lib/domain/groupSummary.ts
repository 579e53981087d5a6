import { countDaysUntil } from './dates';
import type { Group, Participant } from './types';

export function countClaimed(group: Group): number {
  return group.participants.filter((participant) => participant.isClaimed).length;
}

export function countSeen(group: Group): number {
  return group.participants.filter((participant) => participant.seen).length;
}

export function findParticipant(
  group: Group,
  participantId: string | null,
): Participant | undefined {
  return group.participants.find(({ id }) => id === participantId);
}

/** Whether this phone may add, rename and delete participants and exclusions. */
export function canEditParticipants(group: Group): boolean {
  return group.viewer.isOrganizer && group.status === 'setup';
}

/** Returns `groups` with the soonest exchange first, and past exchanges last. */
export function sortByExchangeDate(groups: readonly Group[], now: Date): Group[] {
  const getPastRank = (group: Group): number => Number(countDaysUntil(group.exchangeDate, now) < 0);
  return [...groups].sort(
    (a, b) =>
      getPastRank(a) - getPastRank(b) ||
      Date.parse(a.exchangeDate) - Date.parse(b.exchangeDate) ||
      Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}

/** Maps each participant id to the names that share an exclusion with that participant. */
export function mapExcludedNames(group: Group): Map<string, string[]> {
  const namesById = new Map(group.participants.map(({ id, name }) => [id, name]));
  const excludedNamesById = new Map(group.participants.map(({ id }) => [id, [] as string[]]));
  for (const { aId, bId } of group.exclusions) {
    excludedNamesById.get(aId)?.push(namesById.get(bId) ?? '');
    excludedNamesById.get(bId)?.push(namesById.get(aId) ?? '');
  }
  return excludedNamesById;
}
