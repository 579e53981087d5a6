import { drawAssignments, type Assignment } from '@/lib/draw/drawAssignments';
import type { DrawConstraints } from '@/lib/draw/drawGraph';
import type { GetRandomInt } from '@/lib/draw/randomInt';

/** Returns the ids that `giverId` may draw. It shares no code with the implementation. */
export function listAllowedReceiverIds(
  { participantIds, exclusions }: DrawConstraints,
  giverId: string,
): string[] {
  const excludedIds = exclusions
    .filter(({ aId, bId }) => aId === giverId || bId === giverId)
    .flatMap(({ aId, bId }) => [aId, bId]);
  return participantIds.filter((id) => id !== giverId && !excludedIds.includes(id));
}

/** Returns every valid assignment as its receiver ids in the order of `participantIds`. */
export function enumerateAssignments(constraints: DrawConstraints): string[][] {
  return constraints.participantIds.reduce<string[][]>(
    (prefixes, giverId) => {
      const receiverIds = listAllowedReceiverIds(constraints, giverId);
      return prefixes.flatMap((prefix) =>
        receiverIds.filter((id) => !prefix.includes(id)).map((id) => [...prefix, id]),
      );
    },
    [[]],
  );
}

export function isValidAssignment(
  constraints: DrawConstraints,
  assignments: readonly Assignment[],
): boolean {
  const { participantIds } = constraints;
  return (
    assignments.length === participantIds.length &&
    new Set(assignments.map(({ receiverId }) => receiverId)).size === participantIds.length &&
    assignments.every(
      ({ giverId, receiverId }, index) =>
        giverId === participantIds[index] &&
        listAllowedReceiverIds(constraints, giverId).includes(receiverId),
    )
  );
}

/** Draws once and returns the receiver ids in the order of `participantIds`. */
export function drawReceiverIds(
  constraints: DrawConstraints,
  getRandomInt: GetRandomInt,
): string[] {
  const result = drawAssignments({ ...constraints, getRandomInt });
  if (result.status !== 'drawn')
    throw new Error(`expected status drawn, received ${result.status}`);
  return result.assignments.map(({ receiverId }) => receiverId);
}

/** Draws `drawCount` times and returns how often each valid assignment occurred. */
export function countDrawOutcomes(
  constraints: DrawConstraints,
  drawCount: number,
  getRandomInt: GetRandomInt,
): number[] {
  const counts = new Map(enumerateAssignments(constraints).map((ids) => [ids.join(), 0]));
  for (let index = 0; index < drawCount; index++) {
    const key = drawReceiverIds(constraints, getRandomInt).join();
    const count = counts.get(key);
    if (count === undefined) throw new Error(`receiver ids ${key} are not a valid assignment`);
    counts.set(key, count + 1);
  }
  return [...counts.values()];
}

/**
 * Returns the chi-squared statistic of `counts` against the uniform distribution, as a standard
 * normal score (Wilson-Hilferty approximation). A score above 3.09 rejects uniformity at p = 0.001.
 */
export function getChiSquaredScore(counts: readonly number[]): number {
  const expectedCount = counts.reduce((sum, count) => sum + count) / counts.length;
  const statistic =
    counts.reduce((sum, count) => sum + (count - expectedCount) ** 2, 0) / expectedCount;
  const degreesOfFreedom = counts.length - 1;
  const variance = 2 / (9 * degreesOfFreedom);
  return (Math.cbrt(statistic / degreesOfFreedom) - 1 + variance) / Math.sqrt(variance);
}
