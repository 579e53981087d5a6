import { createDrawGraph, type DrawConstraints, type DrawGraph } from './drawGraph';

const UNASSIGNED = -1;

/** Givers who violate Hall's condition: they outnumber their allowed receivers by one. */
interface Conflict {
  unmatchedGiver: number;
  /** In ascending order of allowed receiver count. Includes `unmatchedGiver`. */
  givers: number[];
}

export interface Matching {
  giverByReceiver: Int32Array;
  /** One for each unmatched giver, the tightest first. Empty if the matching is perfect. */
  conflicts: Conflict[];
}

/**
 * Assigns `giver` by backtracking along an augmenting path, and returns whether one exists.
 * Adds each giver that it tries to `visitedGivers`. On failure `giverByReceiver` is unchanged.
 */
export function augmentMatching(
  allowedReceivers: DrawGraph['allowedReceivers'],
  giverByReceiver: Int32Array,
  giver: number,
  visitedGivers: Uint8Array,
): boolean {
  visitedGivers[giver] = 1;
  const receivers = allowedReceivers[giver]!;

  // Taking an unassigned receiver before recursing keeps paths short in dense graphs.
  for (let index = 0; index < receivers.length; index++) {
    const receiver = receivers[index]!;
    if (giverByReceiver[receiver] === UNASSIGNED) {
      giverByReceiver[receiver] = giver;
      return true;
    }
  }

  for (let index = 0; index < receivers.length; index++) {
    const receiver = receivers[index]!;
    const displacedGiver = giverByReceiver[receiver]!;
    if (
      visitedGivers[displacedGiver] === 0 &&
      augmentMatching(allowedReceivers, giverByReceiver, displacedGiver, visitedGivers)
    ) {
      giverByReceiver[receiver] = giver;
      return true;
    }
  }
  return false;
}

/** Finds a maximum matching with Kuhn's algorithm. */
export function findMatching(graph: DrawGraph): Matching {
  const { participantCount, allowedReceivers, giverOrder } = graph;
  const giverByReceiver = new Int32Array(participantCount).fill(UNASSIGNED);
  const visitedGivers = new Uint8Array(participantCount);
  const conflicts: Conflict[] = [];

  for (const giver of giverOrder) {
    visitedGivers.fill(0);
    if (!augmentMatching(allowedReceivers, giverByReceiver, giver, visitedGivers)) {
      const givers = giverOrder.filter((candidate) => visitedGivers[candidate] === 1);
      conflicts.push({ unmatchedGiver: giver, givers });
    }
  }
  return { giverByReceiver, conflicts };
}

/** Returns every receiver that at least one giver of `conflict` is allowed. */
export function getConflictReceivers(graph: DrawGraph, conflict: Conflict): Set<number> {
  return new Set(conflict.givers.flatMap((giver) => graph.allowedReceivers[giver]!));
}

export function isDrawPossible(constraints: DrawConstraints): boolean {
  return findMatching(createDrawGraph(constraints)).conflicts.length === 0;
}
