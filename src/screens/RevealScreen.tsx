import type { ReactElement } from 'react';

import { UnavailableScreen } from '@/components/app/UnavailableScreen';
import { GroupGate } from '@/components/group/GroupGate';
import { Reveal } from '@/components/reveal/Reveal';
import { findParticipant } from '@/lib/domain/groupSummary';
import type { ScreenProps } from '@/navigation/routes';

export function RevealScreen({ navigation, route }: ScreenProps<'Reveal'>): ReactElement {
  const { groupId, participantId } = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) => {
        const giver = findParticipant(group, participantId);
        if (giver && (group.mode === 'single' || group.viewer.participantId === giver.id)) {
          // A redraw changes the key, which discards the open card and wraps a new gift.
          return (
            <Reveal key={group.drawId} group={group} giver={giver} onClose={navigation.goBack} />
          );
        }
        return (
          <UnavailableScreen
            headerTitle={group.name}
            icon="lock-closed-outline"
            tone="warning"
            title="Your name was released"
            message="This gift no longer belongs to this phone. Pick your name again to open it."
            exitLabel="Back to the group"
            onExit={navigation.goBack}
          />
        );
      }}
    </GroupGate>
  );
}
