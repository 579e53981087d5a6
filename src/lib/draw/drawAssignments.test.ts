import * as fc from 'fast-check';

import { constraintsArbitrary, PROPERTY_OPTIONS } from '../../../test/draw/arbitraries';
import {
  drawReceiverIds,
  enumerateAssignments,
  isValidAssignment,
  listAllowedReceiverIds,
} from '../../../test/draw/bruteForce';
import {
  createConstraints,
  createHouseholdConstraints,
  createSeededRandomInt,
  type IndexPair,
} from '../../../test/draw/constraints';
import drawCases from '../../../test/draw/drawCases.json';
import { drawAssignments, type DrawResult } from './drawAssignments';
import type { DrawConstraints } from './drawGraph';

const cases = drawCases.map((drawCase) => ({
  ...drawCase,
  constraints: drawCase.householdSizes
    ? createHouseholdConstraints(drawCase.householdSizes)
    : createConstraints(drawCase.participantCount, drawCase.exclusions as unknown as IndexPair[]),
}));

function drawWithSeed(constraints: DrawConstraints, seed = 1): DrawResult {
  return drawAssignments({ ...constraints, getRandomInt: createSeededRandomInt(seed) });
}

function expectValidDraw(constraints: DrawConstraints, seed?: number): void {
  const result = drawWithSeed(constraints, seed);
  expect(result.status === 'drawn' && isValidAssignment(constraints, result.assignments)).toBe(
    true,
  );
}

describe('reference cases', () => {
  const possibleCases = cases.filter(({ validAssignmentCount }) => validAssignmentCount > 0);

  it.each(possibleCases)('returns valid assignments: $name', ({ constraints }) => {
    for (let seed = 0; seed < 20; seed++) expectValidDraw(constraints, seed);
  });

  it.each(possibleCases.filter(({ householdSizes }) => !householdSizes))(
    'returns each of $validAssignmentCount assignments: $name',
    ({ constraints, validAssignmentCount }) => {
      const getRandomInt = createSeededRandomInt(2);
      const outcomes = Array.from({ length: 20 * validAssignmentCount }, () =>
        drawReceiverIds(constraints, getRandomInt).join(),
      );
      expect(new Set(outcomes).size).toBe(validAssignmentCount);
    },
  );

  it.each(cases.filter(({ validAssignmentCount }) => validAssignmentCount === 0))(
    'returns impossible: $name',
    ({ constraints }) => {
      expect(drawWithSeed(constraints)).toMatchObject({
        status: 'impossible',
        mostConstrainedParticipantId: '0',
      });
    },
  );
});

describe('properties against brute force', () => {
  it('returns a valid assignment exactly if one exists', () => {
    fc.assert(
      fc.property(constraintsArbitrary, fc.integer(), (constraints, seed) => {
        if (enumerateAssignments(constraints).length > 0) expectValidDraw(constraints, seed);
        else expect(drawWithSeed(constraints, seed).status).toBe('impossible');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reports givers who outnumber their receivers, and the one with the fewest', () => {
    fc.assert(
      fc.property(constraintsArbitrary, (constraints) => {
        const result = drawWithSeed(constraints);
        fc.pre(result.status === 'impossible');
        const receiverLists = result.conflictingGiverIds.map((id) =>
          listAllowedReceiverIds(constraints, id),
        );
        expect(new Set(receiverLists.flat()).size).toBeLessThan(receiverLists.length);
        expect(result.conflictingGiverIds).toContain(result.mostConstrainedParticipantId);
        expect(
          listAllowedReceiverIds(constraints, result.mostConstrainedParticipantId),
        ).toHaveLength(Math.min(...receiverLists.map(({ length }) => length)));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('input', () => {
  it('draws 300 participants with a household of 141, the largest within the exclusion limit', () => {
    expectValidDraw(createHouseholdConstraints([141, ...Array<number>(159).fill(1)]));
  });

  it('reports the tightest of two conflicts', () => {
    const { participantIds, exclusions } = createHouseholdConstraints([5, 1, 1, 1]);
    const isolatingExclusions = participantIds.slice(0, 7).map((aId) => ({ aId, bId: '7' }));
    expect(
      drawWithSeed({ participantIds, exclusions: [...exclusions, ...isolatingExclusions] }),
    ).toEqual({
      status: 'impossible',
      mostConstrainedParticipantId: '7',
      conflictingGiverIds: ['7'],
    });
  });

  it('ignores an exclusion with an unknown participant id', () => {
    expectValidDraw({ participantIds: ['a', 'b', 'c'], exclusions: [{ aId: 'a', bId: 'x' }] });
  });

  it('throws on duplicate participant ids', () => {
    expect(() => drawWithSeed({ participantIds: ['a', 'b', 'a'], exclusions: [] })).toThrow(
      'participantIds must be unique, received 2 distinct of 3',
    );
  });
});
