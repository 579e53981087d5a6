import { createHouseholdConstraints } from '../../../test/draw/constraints';
import { previewSelection } from './previewSelection';

function previewWithHouseholds(householdSizes: number[], selectedIds: string[]) {
  const { participantIds, exclusions } = createHouseholdConstraints(householdSizes);
  return previewSelection(
    participantIds.map((id) => ({ id })),
    exclusions,
    selectedIds,
  );
}

it('is incomplete with one selected participant', () => {
  expect(previewWithHouseholds([1, 1, 1], ['0'])).toEqual({ status: 'incomplete' });
});

it('detects a selection whose pairs are all excluded', () => {
  expect(previewWithHouseholds([3, 3], ['2', '0'])).toEqual({ status: 'alreadyExcluded' });
});

it('analyzes the selection together with the stored exclusions', () => {
  expect(previewWithHouseholds([2, 1, 1], ['0', '2', '3'])).toMatchObject({
    analysis: { status: 'impossible', mostConstrained: { id: '0' } },
  });
});

// The households hold 9,870 + 120 + 6 + 3 = 9,999 exclusions.
it.each([
  [10_000, ['0', '141'], 'valid'],
  [10_001, ['0', '1', '141'], 'overLimit'],
])('with a total of %i exclusions from selecting %j is %s', (_, selectedIds, expectedStatus) => {
  expect(previewWithHouseholds([141, 16, 4, 3], selectedIds).status).toBe(expectedStatus);
});
