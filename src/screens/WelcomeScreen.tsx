import type { ReactElement } from 'react';

import { ParticipantGate } from '@/components/group/ParticipantGate';
import { PhotoField } from '@/components/photo/PhotoField';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

/** Follows a claim, and leads on to the photo and the wish list. */
export function WelcomeScreen({ route, navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <ParticipantGate {...route.params}>
      {(group, participant) => (
        <Screen
          header={<ScreenHeader title={group.name} />}
          footer={
            <>
              <Button
                label="Write my wishes"
                icon="create-outline"
                onPress={() => navigation.replace('WishList', route.params)}
              />
              <Button label="Later" variant="ghost" onPress={() => navigation.goBack()} />
            </>
          }
        >
          <ScreenScroll>
            <EmptyState
              illustration={<PhotoField group={group} participant={participant} />}
              title={`You’re in, ${participant.name}!`}
              message="Add a photo and a few wishes, so your Secret Santa knows who to surprise and how."
            />
          </ScreenScroll>
        </Screen>
      )}
    </ParticipantGate>
  );
}
