import type { ReactElement } from 'react';

import { UnavailableScreen } from '@/components/app/UnavailableScreen';
import { findParticipant } from '@/lib/domain/groupSummary';
import type { Group, Participant } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';

import { GroupGate } from './GroupGate';

interface ParticipantGateProps {
  groupId: string;
  participantId: string;
  children(group: Group, participant: Participant): ReactElement;
}

/** A `GroupGate` that also covers a participant who is deleted or released while on screen. */
export function ParticipantGate({
  groupId,
  participantId,
  children,
}: ParticipantGateProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <GroupGate groupId={groupId}>
      {(group) => {
        const participant = findParticipant(group, participantId);
        if (participant && group.viewer.membershipStatus === 'active') {
          return children(group, participant);
        }
        return (
          <UnavailableScreen
            headerTitle={group.name}
            icon="person-outline"
            title="This name isn’t available"
            message="It was released or removed from the group."
            exitLabel="Back to the group"
            onExit={navigation.goBack}
          />
        );
      }}
    </GroupGate>
  );
}
