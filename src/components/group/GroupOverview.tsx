import { memo, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { WishListRow } from '@/components/wishes/WishListRow';
import { useIsDeliveryDelayed } from '@/hooks/useIsDeliveryDelayed';
import { countClaimed, findParticipant } from '@/lib/domain/groupSummary';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { RowGroup } from '@/ui/Card';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';

import { GroupStatus } from './GroupStatus';
import { JoinProgress } from './JoinProgress';
import { JoinRequests } from './JoinRequests';

function MemberCards({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const { id: groupId, participants } = group;
  const ownParticipant = findParticipant(group, group.viewer.participantId);
  const isPhotoDelayed = useIsDeliveryDelayed(ownParticipant?.photoDelivery);
  const isOpenToJoin = group.status === 'setup' || countClaimed(group) < participants.length;
  return (
    <>
      <JoinRequests group={group} />
      {isOpenToJoin && (
        <RowGroup>
          {group.viewer.isOrganizer && (
            <Row
              title="Invite"
              subtitle={`Share code ${group.joinCode}`}
              leading={<IconCircle icon="qr-code-outline" />}
              onPress={() => navigation.navigate('Invite', { groupId })}
            />
          )}
          {participants.length > 1 && <JoinProgress participants={participants} />}
        </RowGroup>
      )}
      {ownParticipant && (
        <RowGroup>
          <WishListRow groupId={groupId} participantId={ownParticipant.id} />
          <Row
            title="My photo"
            subtitle={
              isPhotoDelayed ? 'Waiting for connection' : 'Shown on your Secret Santa’s card'
            }
            leading={
              ownParticipant.photo ? (
                <Avatar name={ownParticipant.name} photo={ownParticipant.photo} />
              ) : (
                <IconCircle icon="camera-outline" />
              )
            }
            onPress={() =>
              navigation.navigate('ParticipantEditor', {
                groupId,
                participantId: ownParticipant.id,
              })
            }
          />
        </RowGroup>
      )}
    </>
  );
}

/** The cards between the hero and the list of people. */
export const GroupOverview = memo(function GroupOverview({
  group,
}: {
  group: Group;
}): ReactElement {
  if (group.mode === 'single') return <GroupStatus group={group} />;
  return (
    <>
      <OfflineBanner message="Offline. Showing the saved group." />
      <GroupStatus group={group} />
      <MemberCards group={group} />
    </>
  );
});
