import * as fc from 'fast-check';

import { constraintsArbitrary, PROPERTY_OPTIONS } from '../../../test/draw/arbitraries';
import { enumerateAssignments, listAllowedReceiverIds } from '../../../test/draw/bruteForce';
import { createConstraints, createHouseholdConstraints } from '../../../test/draw/constraints';
import { analyzeDraw } from './analyzeDraw';
import type { DrawConstraints } from './drawGraph';
import { isDrawPossible } from './matching';

function analyzeConstraints({ participantIds, exclusions }: DrawConstraints) {
  return analyzeDraw(
    participantIds.map((id) => ({ id })),
    exclusions,
  );
}

type ImpossibleAnalysis = Extract<ReturnType<typeof analyzeConstraints>, { status: 'impossible' }>;

function assertForImpossibleGroups(
  assertAnalysis: (analysis: ImpossibleAnalysis, constraints: DrawConstraints) => void,
): void {
  fc.assert(
    fc.property(constraintsArbitrary, (constraints) => {
      const analysis = analyzeConstraints(constraints);
      fc.pre(analysis.status === 'impossible');
      assertAnalysis(analysis, constraints);
    }),
    PROPERTY_OPTIONS,
  );
}

describe('properties against brute force', () => {
  it('agrees on the status and the forced matches', () => {
    let forcedGroupCount = 0;
    fc.assert(
      fc.property(constraintsArbitrary, (constraints) => {
        const assignments = enumerateAssignments(constraints);
        const analysis = analyzeConstraints(constraints);
        expect(analysis.status).toBe(assignments.length > 0 ? 'possible' : 'impossible');
        if (analysis.status !== 'possible') return;

        const expectedMatches = assignments[0]!.flatMap((receiverId, giver) =>
          assignments.every((ids) => ids[giver] === receiverId) ? [`${giver}>${receiverId}`] : [],
        );
        const matches = analysis.forcedPairs.flatMap(([a, b]) => [
          `${a.id}>${b.id}`,
          `${b.id}>${a.id}`,
        ]);
        expect(matches.sort()).toEqual(expectedMatches);
        if (matches.length > 0) forcedGroupCount++;
      }),
      PROPERTY_OPTIONS,
    );
    expect(forcedGroupCount).toBeGreaterThan(25);
  });

  it('lists exactly the receivers that the conflicting givers are allowed', () => {
    assertForImpossibleGroups(({ conflictingGivers, availableReceivers }, constraints) => {
      const expectedIds = conflictingGivers.flatMap(({ id }) =>
        listAllowedReceiverIds(constraints, id),
      );
      expect(new Set(availableReceivers.map(({ id }) => id))).toEqual(new Set(expectedIds));
      expect(availableReceivers.length).toBeLessThan(conflictingGivers.length);
    });
  });

  it('finds a blocking exclusion exactly if one exists', () => {
    assertForImpossibleGroups(({ blocking }, { participantIds, exclusions }) => {
      const blockingExclusions = exclusions.filter(
        (removed) =>
          enumerateAssignments({
            participantIds,
            exclusions: exclusions.filter((exclusion) => exclusion !== removed),
          }).length > 0,
      );
      if (blocking) expect(blockingExclusions).toContain(blocking.exclusion);
      else expect(blockingExclusions).toEqual([]);
    });
  });

  it('counts the fewest added participants that make the draw possible', () => {
    assertForImpossibleGroups(({ missingParticipantCount }, { participantIds, exclusions }) => {
      const isPossibleAfterAdding = (count: number): boolean =>
        isDrawPossible({ ...createConstraints(participantIds.length + count, []), exclusions });
      expect(isPossibleAfterAdding(missingParticipantCount)).toBe(true);
      expect(isPossibleAfterAdding(missingParticipantCount - 1)).toBe(false);
    });
  });
});

it('counts the missing participants of a group below the minimum', () => {
  expect(analyzeConstraints(createConstraints(1, []))).toEqual({
    status: 'tooFewParticipants',
    missingParticipantCount: 2,
  });
});

it('finds a blocking exclusion among thousands', () => {
  const analysis = analyzeConstraints(createHouseholdConstraints([30, 40, 71]));
  expect(analysis).toMatchObject({ blocking: { participants: [{ id: '139' }, { id: '140' }] } });
});
