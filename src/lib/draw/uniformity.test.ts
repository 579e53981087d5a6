import {
  countDrawOutcomes,
  drawReceiverIds,
  enumerateAssignments,
  getChiSquaredScore,
} from '../../../test/draw/bruteForce';
import {
  createConstraints,
  createHouseholdConstraints,
  createRingConstraints,
  createSeededRandomInt,
} from '../../../test/draw/constraints';
import type { DrawConstraints } from './drawGraph';

/** The standard normal quantile for p = 0.001. */
const MAX_SCORE = 3.09;

/** Returns the probability that all 500 shuffles are invalid. */
function getFallbackProbability(constraints: DrawConstraints): number {
  const permutationCount = constraints.participantIds.reduce(
    (product, _, index) => product * (index + 1),
    1,
  );
  return (1 - enumerateAssignments(constraints).length / permutationCount) ** 500;
}

describe('the shuffle is uniform over the valid assignments', () => {
  it.each([
    ['5 participants without exclusions', createConstraints(5, [])],
    ['households of 2, 2 and 1', createHouseholdConstraints([2, 2, 1])],
    [
      '6 participants with asymmetric exclusions',
      createConstraints(6, [
        [0, 1],
        [0, 2],
        [0, 3],
        [1, 2],
      ]),
    ],
  ])('for %s', (_, constraints) => {
    expect(getFallbackProbability(constraints)).toBeLessThan(1e-4);
    const counts = countDrawOutcomes(constraints, 10_000, createSeededRandomInt(1));
    expect(getChiSquaredScore(counts)).toBeLessThan(MAX_SCORE);
  });
});

describe('the fallback is uniform', () => {
  it.each([
    ['a ring of 11, whose two assignments no pair swap connects', createRingConstraints(11)],
    ['a ring of 12', createRingConstraints(12)],
    [
      'an asymmetric sparse group of 12',
      createRingConstraints(12, [
        [0, 2],
        [0, 5],
        [0, 7],
        [3, 9],
        [4, 6],
      ]),
    ],
  ])('over the valid assignments for %s', (_, constraints) => {
    expect(getFallbackProbability(constraints)).toBeGreaterThan(0.99);
    const counts = countDrawOutcomes(constraints, 3_000, createSeededRandomInt(1));
    expect(getChiSquaredScore(counts)).toBeLessThan(MAX_SCORE);
  });

  // By symmetry, a member of a household of half the group draws each non-member equally often.
  it('over the receivers of one giver for households of 10, 6 and 4', () => {
    const constraints = createHouseholdConstraints([10, 6, 4]);
    const getRandomInt = createSeededRandomInt(1);
    const counts = Array<number>(10).fill(0);
    for (let index = 0; index < 1_000; index++) {
      counts[Number(drawReceiverIds(constraints, getRandomInt)[0]) - 10]!++;
    }
    expect(getChiSquaredScore(counts)).toBeLessThan(MAX_SCORE);
  });
});
