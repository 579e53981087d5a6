import { MIN_PARTICIPANT_COUNT } from '@/lib/domain/limits';
import type { Group } from '@/lib/domain/types';

import { createDrawGraph } from './drawGraph';
import { findMatching } from './matching';

export type DrawBlocker = 'tooFewParticipants' | 'impossible' | 'unclaimedParticipants';

/** Returns the first reason that `group` is not ready for its draw, or null if it is ready. */
export function getDrawBlocker({ mode, participants, exclusions }: Group): DrawBlocker | null {
  if (participants.length < MIN_PARTICIPANT_COUNT) return 'tooFewParticipants';
  const graph = createDrawGraph({ participantIds: participants.map(({ id }) => id), exclusions });
  if (findMatching(graph).conflicts.length > 0) return 'impossible';
  if (mode === 'multi' && participants.some(({ isClaimed }) => !isClaimed)) {
    return 'unclaimedParticipants';
  }
  return null;
}
