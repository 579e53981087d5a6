import type { DrawConstraints } from '@/lib/draw/drawGraph';
import { createRandomIntGenerator, type GetRandomInt } from '@/lib/draw/randomInt';

export type IndexPair = readonly [number, number];

/** Creates the app's integer generator on bytes from the seeded Mulberry32 generator. */
export function createSeededRandomInt(seed: number): GetRandomInt {
  let state = seed;
  return createRandomIntGenerator((bytes) => {
    const words = new Uint32Array(bytes.buffer);
    for (let index = 0; index < words.length; index++) {
      state = (state + 0x6d2b79f5) | 0;
      let word = Math.imul(state ^ (state >>> 15), state | 1);
      word ^= word + Math.imul(word ^ (word >>> 7), word | 61);
      words[index] = word ^ (word >>> 14);
    }
  });
}

export function listIndexPairs(participantCount: number): IndexPair[] {
  return Array.from({ length: participantCount }, (_, b) =>
    Array.from({ length: b }, (_, a): IndexPair => [a, b]),
  ).flat();
}

/** Each participant's id is its index as a string. */
export function createConstraints(
  participantCount: number,
  excludedPairs: readonly IndexPair[],
): DrawConstraints {
  return {
    participantIds: Array.from({ length: participantCount }, (_, index) => String(index)),
    exclusions: excludedPairs.map(([a, b]) => ({ aId: String(a), bId: String(b) })),
  };
}

/** Excludes every pair inside each household. Households take consecutive indexes. */
export function createHouseholdConstraints(householdSizes: readonly number[]): DrawConstraints {
  const households = householdSizes.flatMap((size, index) => Array<number>(size).fill(index));
  return createConstraints(
    households.length,
    listIndexPairs(households.length).filter(([a, b]) => households[a] === households[b]),
  );
}

/** Excludes every pair except `chords` and the neighbors in a ring of all participants. */
export function createRingConstraints(
  participantCount: number,
  chords: readonly IndexPair[] = [],
): DrawConstraints {
  const chordKeys = new Set(chords.map(([a, b]) => `${Math.min(a, b)},${Math.max(a, b)}`));
  return createConstraints(
    participantCount,
    listIndexPairs(participantCount).filter(
      ([a, b]) => b - a !== 1 && b - a !== participantCount - 1 && !chordKeys.has(`${a},${b}`),
    ),
  );
}
