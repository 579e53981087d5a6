import * as fc from 'fast-check';

import { constraintsArbitrary, PROPERTY_OPTIONS } from '../../../test/draw/arbitraries';
import { createHouseholdConstraints } from '../../../test/draw/constraints';
import type { DrawConstraints } from './drawGraph';
import { getMissingPairs, groupIntoHouseholds } from './households';

function groupConstraints({ participantIds, exclusions }: DrawConstraints) {
  return groupIntoHouseholds(
    participantIds.map((id) => ({ id })),
    exclusions,
  );
}

function listMemberIds(constraints: DrawConstraints): string[] {
  return groupConstraints(constraints).map(({ members }) => members.map(({ id }) => id).join(''));
}

describe('getMissingPairs', () => {
  it('returns 6 pairs for 4 participants', () => {
    expect(getMissingPairs(['a', 'b', 'c', 'd'], [])).toHaveLength(6);
  });

  it('omits a pair that is excluded in either order', () => {
    const exclusions = [
      { aId: 'b', bId: 'a' },
      { aId: 'b', bId: 'c' },
      { aId: 'a', bId: 'x' },
    ];
    expect(getMissingPairs(['a', 'b', 'c'], exclusions)).toEqual([{ aId: 'a', bId: 'c' }]);
  });
});

describe('groupIntoHouseholds', () => {
  it('recovers disjoint households from their pairs', () => {
    expect(listMemberIds(createHouseholdConstraints([3, 1, 4, 2]))).toEqual(['012', '4567', '89']);
  });

  it('keeps a household whole if a member has another exclusion', () => {
    const { participantIds, exclusions } = createHouseholdConstraints([1, 3]);
    expect(
      listMemberIds({ participantIds, exclusions: [...exclusions, { aId: '2', bId: '0' }] }),
    ).toEqual(['02', '123']);
  });

  it('assigns each exclusion to exactly one clique', () => {
    fc.assert(
      fc.property(constraintsArbitrary, (constraints) => {
        const households = groupConstraints(constraints);
        const grouped = households.flatMap(({ pairs }) => pairs.map(({ exclusion }) => exclusion));
        expect(grouped).toHaveLength(constraints.exclusions.length);
        expect(new Set(grouped)).toEqual(new Set(constraints.exclusions));
        for (const { members } of households) {
          const memberIds = members.map(({ id }) => id);
          expect(getMissingPairs(memberIds, constraints.exclusions)).toEqual([]);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is independent of the order of exclusions', () => {
    fc.assert(
      fc.property(constraintsArbitrary, (constraints) => {
        const exclusions = [...constraints.exclusions].reverse();
        expect(listMemberIds({ ...constraints, exclusions })).toEqual(listMemberIds(constraints));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
