import { MIN_PARTICIPANT_COUNT } from '@/lib/domain/limits';
import type { Group, Participant } from '@/lib/domain/types';

import { isDrawPossible } from './matching';

type DrawBlocker = 'tooFewParticipants' | 'impossible' | 'unclaimedParticipants';

/** Returns the participants who have yet to join. A single-mode group has none. */
export function getUnclaimedParticipants({ mode, participants }: Group): Participant[] {
  return mode === 'multi' ? participants.filter(({ isClaimed }) => !isClaimed) : [];
}

/** Returns the first reason that `group` is not ready for its draw, or null if it is ready. */
export function getDrawBlocker(group: Group): DrawBlocker | null {
  const { participants, exclusions } = group;
  if (participants.length < MIN_PARTICIPANT_COUNT) return 'tooFewParticipants';
  const participantIds = participants.map(({ id }) => id);
  if (!isDrawPossible({ participantIds, exclusions })) return 'impossible';
  return getUnclaimedParticipants(group).length > 0 ? 'unclaimedParticipants' : null;
}
