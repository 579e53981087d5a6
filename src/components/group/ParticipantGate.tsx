import type { ReactElement } from 'react';

import { findParticipant } from '@/lib/domain/groupSummary';
import type { Group, Participant } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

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
          <Screen
            header={<ScreenHeader title={group.name} />}
            footer={<Button label="Back to the group" onPress={() => navigation.goBack()} />}
          >
            <ScreenScroll>
              <EmptyState
                illustration={<IconIllustration icon="person-outline" />}
                title="This name isn’t available"
                message="It was released or removed from the group."
              />
            </ScreenScroll>
          </Screen>
        );
      }}
    </GroupGate>
  );
}
