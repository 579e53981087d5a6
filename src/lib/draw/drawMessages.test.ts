import { createConstraints, createHouseholdConstraints } from '../../../test/draw/constraints';
import { analyzeDraw } from './analyzeDraw';
import type { DrawConstraints } from './drawGraph';
import {
  describeConflict,
  describeForcedPairs,
  describeMostConstrained,
  describeRemedy,
} from './drawMessages';

const NAMES = ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif', 'Farid', 'Gus', 'Hana', 'Ivo'];

function analyzeImpossible({ participantIds, exclusions }: DrawConstraints) {
  const participants = participantIds.map((id, index) => ({ id, name: NAMES[index]! }));
  const analysis = analyzeDraw(participants, exclusions);
  if (analysis.status !== 'impossible') throw new Error(`unexpected status ${analysis.status}`);
  return analysis;
}

it('describes a household of 3 in a group of 5', () => {
  const analysis = analyzeImpossible(createHouseholdConstraints([3, 2]));
  expect(describeConflict(analysis)).toBe(
    'Ana, Ben and Chloé can only give to Dev and Elif. That’s 3 gifts for 2 people.',
  );
  expect(describeMostConstrained(analysis)).toBe('Ana is the hardest to match, with 2 choices');
  expect(describeRemedy(analysis)).toBe('Let Ben and Chloé draw each other, or add 1 more person.');
});

it('describes a participant without an allowed receiver', () => {
  const analysis = analyzeImpossible(
    createConstraints(3, [
      [0, 1],
      [0, 2],
    ]),
  );
  expect(describeConflict(analysis)).toBe(
    'Ana is kept apart from everyone, so there is nobody to give to.',
  );
});

it('counts every member of an oversized household', () => {
  expect(describeConflict(analyzeImpossible(createHouseholdConstraints([7, 2])))).toBe(
    'Ana, Ben, Chloé and 4 others can only give to Hana and Ivo. That’s 7 gifts for 2 people.',
  );
});

it('suggests adding participants if no single exclusion is blocking', () => {
  const analysis = analyzeImpossible(createHouseholdConstraints([7, 2]));
  expect(describeRemedy(analysis)).toBe('Remove some exclusions, or add 5 more people.');
});

it.each([
  [1, 'Ana and Ben will always draw each other.'],
  [2, 'Ana and Ben will always draw each other, and so will Chloé and Dev.'],
  [4, 'Ana and Ben will always draw each other, and so will 3 other pairs.'],
])('describes %i forced pairs', (pairCount, expectedSentence) => {
  const forcedPairs = Array.from(
    { length: pairCount },
    (_, index): [{ name: string }, { name: string }] => [
      { name: NAMES[2 * index]! },
      { name: NAMES[2 * index + 1]! },
    ],
  );
  expect(describeForcedPairs({ status: 'possible', forcedPairs })).toContain(expectedSentence);
});
