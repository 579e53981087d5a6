import type { ExclusionPair } from '@/lib/domain/types';

import type { DrawGraph } from './drawGraph';
import { augmentMatching, getConflictReceivers, type Matching } from './matching';

const MAX_CANDIDATE_COUNT = 50;

/** Removing an exclusion adds two edges, which can match at most two more givers. */
const MAX_CONFLICT_COUNT = 2;

/**
 * Returns an exclusion whose removal alone makes the imperfect `matching` completable, or null if
 * none of the first `MAX_CANDIDATE_COUNT` candidates does. Later exclusions are preferred.
 */
export function findBlockingExclusion<Pair extends ExclusionPair>(
  graph: DrawGraph,
  matching: Matching,
  exclusions: readonly Pair[],
): Pair | null {
  if (matching.conflicts.length > MAX_CONFLICT_COUNT) return null;
  const conflicts = matching.conflicts.map((conflict) => ({
    givers: new Set(conflict.givers),
    receivers: getConflictReceivers(graph, conflict),
  }));

  let candidateCount = 0;
  for (let index = exclusions.length - 1; index >= 0; index--) {
    const exclusion = exclusions[index]!;
    const a = graph.indexById.get(exclusion.aId);
    const b = graph.indexById.get(exclusion.bId);
    if (a === undefined || b === undefined) continue;

    // By Hall's condition, the removal must give every conflict an additional receiver.
    const isCandidate = conflicts.every(
      ({ givers, receivers }) =>
        (givers.has(a) && !receivers.has(b)) || (givers.has(b) && !receivers.has(a)),
    );
    if (!isCandidate) continue;
    if (canCompleteWithPair(graph, matching, a, b)) return exclusion;
    if (++candidateCount === MAX_CANDIDATE_COUNT) break;
  }
  return null;
}

function canCompleteWithPair(graph: DrawGraph, matching: Matching, a: number, b: number): boolean {
  const allowedReceivers = [...graph.allowedReceivers];
  allowedReceivers[a] = [...allowedReceivers[a]!, b];
  allowedReceivers[b] = [...allowedReceivers[b]!, a];
  const giverByReceiver = matching.giverByReceiver.slice();
  return matching.conflicts.every(({ unmatchedGiver }) =>
    augmentMatching(
      allowedReceivers,
      giverByReceiver,
      unmatchedGiver,
      new Uint8Array(graph.participantCount),
    ),
  );
}
