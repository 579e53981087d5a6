import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { Reveal } from '@/components/reveal/Reveal';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

export function RevealScreen({ navigation, route }: ScreenProps<'Reveal'>): ReactElement {
  const { groupId, participantId } = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) => {
        const giver = group.participants.find(({ id }) => id === participantId);
        if (giver && (group.mode === 'single' || group.viewer.participantId === giver.id)) {
          // A redraw changes the key, which discards the open card and wraps a new gift.
          return (
            <Reveal key={group.drawId} group={group} giver={giver} onClose={navigation.goBack} />
          );
        }
        return (
          <Screen
            header={<ScreenHeader title={group.name} />}
            footer={<Button label="Back to the group" onPress={() => navigation.goBack()} />}
          >
            <ScreenScroll>
              <EmptyState
                illustration={<IconIllustration icon="lock-closed-outline" tone="warning" />}
                title="Your name was released"
                message="This gift no longer belongs to this phone. Pick your name again to open it."
              />
            </ScreenScroll>
          </Screen>
        );
      }}
    </GroupGate>
  );
}
