import { formatCount, formatNameList } from '@/lib/domain/text';

import type { ImpossibleDraw, PossibleDraw } from './analyzeDraw';

interface Named {
  name: string;
}

type NamedConflict = ImpossibleDraw<Named, unknown>;

export const IMPOSSIBLE_TITLE = 'These exclusions make a draw impossible';

const MAX_LISTED_PAIR_COUNT = 2;

export function formatNames(people: readonly Named[]): string {
  return formatNameList(people.map(({ name }) => name));
}

/** Formats `count` as "1 more person" or "2 more people". */
export function formatMorePeople(count: number): string {
  return formatCount(count, 'more person', 'more people');
}

/** Describes the violation of Hall's condition in the user's words. */
export function describeConflict({ conflictingGivers, availableReceivers }: NamedConflict): string {
  const givers = formatNames(conflictingGivers);
  if (availableReceivers.length === 0) {
    const verb = conflictingGivers.length === 1 ? 'is' : 'are';
    return `${givers} ${verb} kept apart from everyone, so there is nobody to give to.`;
  }
  const receiverCount = formatCount(availableReceivers.length, 'person', 'people');
  return `${givers} can only give to ${formatNames(availableReceivers)}. That’s ${conflictingGivers.length} gifts for ${receiverCount}.`;
}

export function describeMostConstrained(conflict: NamedConflict): string {
  const { mostConstrained, mostConstrainedReceiverCount: receiverCount } = conflict;
  const choices = receiverCount === 0 ? 'no choices' : formatCount(receiverCount, 'choice');
  return `${mostConstrained.name} is the hardest to match, with ${choices}`;
}

export function describeRemedy({ blocking, missingParticipantCount }: NamedConflict): string {
  const addition = `add ${formatMorePeople(missingParticipantCount)}`;
  return blocking
    ? `Let ${formatNames(blocking.participants)} draw each other, or ${addition}.`
    : `Remove some exclusions, or ${addition}.`;
}

export function describeForcedPairs({ forcedPairs }: PossibleDraw<Named>): string {
  const [firstPair, ...otherPairs] = forcedPairs.map(formatNames);
  const others =
    forcedPairs.length > MAX_LISTED_PAIR_COUNT
      ? formatCount(otherPairs.length, 'other pair')
      : otherPairs[0];
  const suffix = others ? `, and so will ${others}` : '';
  return `${firstPair} will always draw each other${suffix}. Anyone who reads the exclusions can work that out.`;
}

/** A one-line form of `describeConflict` for a selection that is not saved yet. */
export function summarizeConflict(conflict: NamedConflict): string {
  const { conflictingGivers, availableReceivers, mostConstrained } = conflict;
  if (availableReceivers.length === 0)
    return `${mostConstrained.name} would have nobody to give to.`;
  const others = formatCount(conflictingGivers.length - 1, 'other');
  const receivers = formatCount(availableReceivers.length, 'person', 'people');
  return `${mostConstrained.name} and ${others} would have only ${receivers} to give to.`;
}
