import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Participant } from '@/lib/domain/types';
import { AvatarStack } from '@/ui/AvatarStack';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

/** "5 of 8 joined", with the faces and a bar. Goes inside a card. */
export function JoinProgress({ participants }: { participants: Participant[] }): ReactElement {
  const claimedParticipants = participants.filter((participant) => participant.isClaimed);
  return (
    <View className="gap-3 px-4 pb-4 pt-3">
      <View className="min-h-8 flex-row items-center justify-between gap-3">
        <Text aria-live="polite" variant="bodyStrong" className="shrink">
          {claimedParticipants.length} of {participants.length} joined
        </Text>
        <AvatarStack people={claimedParticipants} />
      </View>
      <ProgressBar
        label="People who have joined"
        color="success"
        value={claimedParticipants.length}
        max={participants.length}
      />
    </View>
  );
}
