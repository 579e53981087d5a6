import type { ExclusionPair } from '@/lib/domain/types';

/** Two or more participants of whom every pair is excluded. */
export interface Household<Person, Pair> {
  members: Person[];
  pairs: { exclusion: Pair; members: [Person, Person] }[];
}

/** Returns the pairs among `participantIds` that `exclusions` lacks in either order. */
export function getMissingPairs(
  participantIds: readonly string[],
  exclusions: readonly ExclusionPair[],
): ExclusionPair[] {
  const excludedIdsById = new Map(participantIds.map((id) => [id, new Set<string>()]));
  for (const { aId, bId } of exclusions) {
    excludedIdsById.get(aId)?.add(bId);
    excludedIdsById.get(bId)?.add(aId);
  }
  return participantIds.flatMap((aId, index) => {
    const excludedIds = excludedIdsById.get(aId)!;
    return participantIds
      .slice(index + 1)
      .filter((bId) => !excludedIds.has(bId))
      .map((bId) => ({ aId, bId }));
  });
}

/**
 * Partitions `exclusions` greedily into cliques, so that each is in exactly one household.
 * The result follows the order of `participants` and is independent of that of `exclusions`.
 */
export function groupIntoHouseholds<Person extends { id: string }, Pair extends ExclusionPair>(
  participants: readonly Person[],
  exclusions: readonly Pair[],
): Household<Person, Pair>[] {
  const indexById = new Map(participants.map(({ id }, index) => [id, index]));
  // Row `a` maps each greater index `b` to the exclusion of `a` and `b` until a household takes it.
  const ungroupedRows = participants.map(() => new Map<number, Pair>());
  for (const exclusion of exclusions) {
    const a = indexById.get(exclusion.aId);
    const b = indexById.get(exclusion.bId);
    if (a === undefined || b === undefined) continue;
    ungroupedRows[Math.min(a, b)]!.set(Math.max(a, b), exclusion);
  }

  function takeHousehold(clique: number[]): Household<Person, Pair> {
    const pairs = clique.flatMap((a, index) =>
      clique.slice(index + 1).map((b) => {
        const exclusion = ungroupedRows[a]!.get(b)!;
        ungroupedRows[a]!.delete(b);
        return { exclusion, members: [participants[a]!, participants[b]!] as [Person, Person] };
      }),
    );
    return { members: clique.map((index) => participants[index]!), pairs };
  }

  const households: Household<Person, Pair>[] = [];
  ungroupedRows.forEach((row, first) => {
    let neighbors = [...row.keys()].sort((a, b) => a - b);
    while (neighbors.length > 0) {
      const clique = [first];
      for (let candidates = neighbors; candidates.length > 0;) {
        const member = candidates[0]!;
        clique.push(member);
        candidates = candidates.filter((candidate) => ungroupedRows[member]!.has(candidate));
      }
      households.push(takeHousehold(clique));
      neighbors = neighbors.filter((neighbor) => row.has(neighbor));
    }
  });
  return households;
}
