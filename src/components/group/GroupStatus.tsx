import type { ReactElement } from 'react';

import { countSeen, findParticipant } from '@/lib/domain/groupSummary';
import type { Group } from '@/lib/domain/types';
import { Notice } from '@/ui/Notice';

/** Says where the group stands. An organizer before the draw sees that at the Draw button. */
export function GroupStatus({ group }: { group: Group }): ReactElement | null {
  if (group.status === 'setup') {
    if (group.viewer.isOrganizer) return null;
    return (
      <Notice
        icon="time"
        tone="blue"
        title="Waiting for the draw"
        message="Your gift appears here once the organizer draws names."
      />
    );
  }
  if (findParticipant(group, group.viewer.participantId)?.seen === false) {
    return group.isRedrawn ? (
      <Notice
        icon="shuffle"
        tone="accent"
        title="Names were redrawn"
        message="Your old match no longer counts. Open your new gift."
      />
    ) : (
      <Notice
        icon="gift"
        tone="success"
        title="Your match is ready"
        message="Open your gift when nobody is looking."
      />
    );
  }
  const seenCount = countSeen(group);
  const { length: participantCount } = group.participants;
  return (
    <Notice
      icon="checkmark-circle"
      tone="success"
      title="Names are drawn"
      message={
        seenCount === participantCount
          ? 'Everyone has seen their match.'
          : `${seenCount} of ${participantCount} have seen their match.`
      }
    />
  );
}
