import type { ReactElement } from 'react';

import { ParticipantGate } from '@/components/group/ParticipantGate';
import { WishListView } from '@/components/wishes/WishListView';
import type { ScreenProps } from '@/navigation/routes';

export function WishListScreen({ route }: ScreenProps<'WishList'>): ReactElement {
  return (
    <ParticipantGate {...route.params}>
      {(group, participant) => <WishListView group={group} participant={participant} />}
    </ParticipantGate>
  );
}
