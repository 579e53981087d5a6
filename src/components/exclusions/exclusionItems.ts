import type { Exclusion, Participant } from '@/lib/domain/types';
import type { Household } from '@/lib/draw/households';

/** A row of the list. An expanded `household` is followed by `removeAll` and its `nestedPair`s. */
export interface ExclusionItem {
  kind: 'pair' | 'household' | 'removeAll' | 'nestedPair';
  key: string;
  members: Participant[];
  exclusions: Exclusion[];
}

interface ItemOptions {
  /** Only pairs with one of these participants are listed. */
  matchingIds: ReadonlySet<string>;
  expandedKey: string | null;
  isEditable: boolean;
}

function getMembersKey(members: readonly Participant[]): string {
  return members.map(({ id }) => id).join();
}

export function createExclusionItems(
  households: readonly Household<Participant, Exclusion>[],
  { matchingIds, expandedKey, isEditable }: ItemOptions,
): ExclusionItem[] {
  const hasMatch = ({ members }: { members: Participant[] }): boolean =>
    members.some(({ id }) => matchingIds.has(id));

  return households.filter(hasMatch).flatMap(({ members, pairs }): ExclusionItem[] => {
    const key = getMembersKey(members);
    const exclusions = pairs.map(({ exclusion }) => exclusion);
    const item: ExclusionItem = {
      kind: pairs.length === 1 ? 'pair' : 'household',
      key,
      members,
      exclusions,
    };
    if (key !== expandedKey) return [item];

    const nestedPairs = pairs.filter(hasMatch).map((pair): ExclusionItem => ({
      kind: 'nestedPair',
      key: getMembersKey(pair.members),
      members: pair.members,
      exclusions: [pair.exclusion],
    }));
    const removeAll: ExclusionItem = { ...item, kind: 'removeAll', key: `removeAll:${key}` };
    return [item, ...(isEditable ? [removeAll] : []), ...nestedPairs];
  });
}
