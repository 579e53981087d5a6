import { createDrawGraph, type DrawConstraints, type DrawGraph } from './drawGraph';
import { findMatching } from './matching';
import type { GetRandomInt } from './randomInt';

const MAX_SHUFFLE_COUNT = 500;
const MIN_ROUND_COUNT = 200;
const ROUNDS_PER_PARTICIPANT = 5;
const MAX_STEPS_PER_PARTICIPANT = 4;

export interface Assignment {
  giverId: string;
  receiverId: string;
}

export type DrawResult =
  | { status: 'drawn'; assignments: Assignment[] }
  | { status: 'impossible'; mostConstrainedParticipantId: string; conflictingGiverIds: string[] };

/**
 * Draws one of the valid assignments at random, or proves that none exists.
 * `assignments` is in the order of `participantIds` by giver. See docs/draw.md.
 */
export function drawAssignments(
  input: DrawConstraints & { getRandomInt: GetRandomInt },
): DrawResult {
  const { participantIds, getRandomInt } = input;
  const graph = createDrawGraph(input);

  const shuffled = shuffleUntilValid(graph, getRandomInt);
  if (shuffled) return createDrawnResult(participantIds, shuffled);

  const { giverByReceiver, conflicts } = findMatching(graph);
  if (conflicts[0]) {
    const conflictingGiverIds = conflicts[0].givers.map((giver) => participantIds[giver]!);
    return {
      status: 'impossible',
      mostConstrainedParticipantId: conflictingGiverIds[0]!,
      conflictingGiverIds,
    };
  }

  randomizeMatching(graph, giverByReceiver, getRandomInt);
  return createDrawnResult(participantIds, giverByReceiver);
}

/** Rejection sampling with Fisher-Yates. Returns `giverByReceiver`, or null if no shuffle is valid. */
function shuffleUntilValid(graph: DrawGraph, getRandomInt: GetRandomInt): Int32Array | null {
  const { participantCount, forbiddenMatrix, giverOrder } = graph;
  // Fisher-Yates is uniform from any initial order, so an abandoned attempt needs no reset.
  const receivers = Int32Array.from(giverOrder);
  const giverByReceiver = new Int32Array(participantCount);

  for (let attempt = 0; attempt < MAX_SHUFFLE_COUNT; attempt++) {
    let index = 0;
    for (; index < participantCount; index++) {
      const giver = giverOrder[index]!;
      const swapIndex = index + getRandomInt(participantCount - index);
      const receiver = receivers[swapIndex]!;
      if (forbiddenMatrix[giver * participantCount + receiver] === 1) break;
      receivers[swapIndex] = receivers[index]!;
      receivers[index] = receiver;
      giverByReceiver[receiver] = giver;
    }
    if (index === participantCount) return giverByReceiver;
  }
  return null;
}

/**
 * Rotates the perfect matching `giverByReceiver` along random alternating cycles, in place.
 * A cycle and its reverse are equally likely, so the uniform distribution is stationary.
 */
function randomizeMatching(
  { participantCount, allowedReceivers }: DrawGraph,
  giverByReceiver: Int32Array,
  getRandomInt: GetRandomInt,
): void {
  const roundCount = Math.max(MIN_ROUND_COUNT, ROUNDS_PER_PARTICIPANT * participantCount);
  const maxStepCount = MAX_STEPS_PER_PARTICIPANT * participantCount;
  const snapshot = new Int32Array(participantCount);
  // Each step waits for its own lookups, and flat arrays need fewer of them than nested ones.
  const receiverCounts = Int32Array.from(allowedReceivers, ({ length }) => length);
  const receiverRows = new Uint16Array(participantCount * participantCount);
  allowedReceivers.forEach((row, giver) => receiverRows.set(row, giver * participantCount));

  for (let round = 0; round < roundCount; round++) {
    snapshot.set(giverByReceiver);
    const startReceiver = getRandomInt(participantCount);
    let giver = giverByReceiver[startReceiver]!;
    let step = 0;
    for (; step < maxStepCount; step++) {
      const column = getRandomInt(receiverCounts[giver]!);
      const receiver = receiverRows[giver * participantCount + column]!;
      const displacedGiver = giverByReceiver[receiver]!;
      giverByReceiver[receiver] = giver;
      if (receiver === startReceiver) break;
      giver = displacedGiver;
    }
    if (step === maxStepCount) giverByReceiver.set(snapshot);
  }
}

function createDrawnResult(
  participantIds: readonly string[],
  giverByReceiver: Int32Array,
): DrawResult {
  const assignments = new Array<Assignment>(participantIds.length);
  giverByReceiver.forEach((giver, receiver) => {
    assignments[giver] = { giverId: participantIds[giver]!, receiverId: participantIds[receiver]! };
  });
  return { status: 'drawn', assignments };
}
