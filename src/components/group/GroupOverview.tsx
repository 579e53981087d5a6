import { memo, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { WishListRow } from '@/components/wishes/WishListRow';
import { useIsDeliveryDelayed } from '@/hooks/useIsDeliveryDelayed';
import { canEditParticipants, countClaimed, findParticipant } from '@/lib/domain/groupSummary';
import { formatCount } from '@/lib/domain/text';
import type { Group, Participant } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { RowGroup } from '@/ui/Card';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';

import { GroupStatus } from './GroupStatus';
import { JoinProgress } from './JoinProgress';
import { JoinRequests } from './JoinRequests';

function InviteCard({ group }: { group: Group }): ReactElement | null {
  const navigation = useAppNavigation();
  const { participants } = group;
  if (group.status === 'drawn' && countClaimed(group) === participants.length) return null;
  return (
    <RowGroup>
      {group.viewer.isOrganizer && (
        <Row
          title="Invite"
          subtitle={`Share code ${group.joinCode}`}
          leading={<IconCircle icon="qr-code-outline" />}
          onPress={() => navigation.navigate('Invite', { groupId: group.id })}
        />
      )}
      {participants.length > 1 && <JoinProgress participants={participants} />}
    </RowGroup>
  );
}

function OwnPhotoRow({
  groupId,
  participant,
}: {
  groupId: string;
  participant: Participant;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id: participantId, name, photo, photoDelivery } = participant;
  const isDelayed = useIsDeliveryDelayed(photoDelivery);
  return (
    <Row
      title="My photo"
      subtitle={isDelayed ? 'Waiting for connection' : 'Shown on your Secret Santa’s card'}
      leading={photo ? <Avatar name={name} photo={photo} /> : <IconCircle icon="camera-outline" />}
      onPress={() => navigation.navigate('ParticipantEditor', { groupId, participantId })}
    />
  );
}

function ExclusionsRow({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const { length: exclusionCount } = group.exclusions;
  return (
    <Row
      title="Exclusions"
      subtitle={
        exclusionCount === 0
          ? 'Keep couples or households apart'
          : `${formatCount(exclusionCount, 'pair')} kept apart`
      }
      leading={<IconCircle icon="git-compare-outline" />}
      onPress={() => navigation.navigate('Exclusions', { groupId: group.id })}
    />
  );
}

/** The cards between the hero and the list of people. */
export const GroupOverview = memo(function GroupOverview({
  group,
}: {
  group: Group;
}): ReactElement {
  const isMulti = group.mode === 'multi';
  const ownParticipant = findParticipant(group, group.viewer.participantId);
  const hasExclusionsRow = canEditParticipants(group) || group.exclusions.length > 0;
  return (
    <>
      {isMulti && <OfflineBanner message="Offline. Showing the saved group." />}
      <GroupStatus group={group} />
      <JoinRequests group={group} />
      {isMulti && <InviteCard group={group} />}
      {(ownParticipant || hasExclusionsRow) && (
        <RowGroup>
          {ownParticipant && <WishListRow groupId={group.id} participantId={ownParticipant.id} />}
          {ownParticipant && !group.viewer.isOrganizer && (
            <OwnPhotoRow groupId={group.id} participant={ownParticipant} />
          )}
          {hasExclusionsRow && <ExclusionsRow group={group} />}
        </RowGroup>
      )}
    </>
  );
});
