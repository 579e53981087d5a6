import { createHouseholdConstraints } from '../../../test/draw/constraints';
import type { Group } from '../domain/types';
import { getDrawBlocker } from './drawBlocker';

it.each([
  ['single', [2], false, 'tooFewParticipants'],
  ['multi', [2, 1], false, 'impossible'],
  ['multi', [2, 2], false, 'unclaimedParticipants'],
  ['multi', [2, 2], true, null],
  ['single', [2, 2], false, null],
])(
  'in %s mode with households %j and isClaimed %p returns %p',
  (mode, householdSizes, isClaimed, expectedBlocker) => {
    const { participantIds, exclusions } = createHouseholdConstraints(householdSizes);
    const participants = participantIds.map((id) => ({ id, isClaimed }));
    expect(getDrawBlocker({ mode, participants, exclusions } as Group)).toBe(expectedBlocker);
  },
);
