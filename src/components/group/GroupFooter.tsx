import { memo, type ReactElement } from 'react';

import { DrawAction } from '@/components/draw/DrawAction';
import { useReviewPrompt } from '@/hooks/useReviewPrompt';
import { findParticipant } from '@/lib/domain/groupSummary';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';

/** The group's next step for this phone. */
export const GroupFooter = memo(function GroupFooter({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const groupId = group.id;
  const ownParticipant = findParticipant(group, group.viewer.participantId);
  useReviewPrompt(ownParticipant?.seen === true);

  if (group.status === 'setup' && group.viewer.isOrganizer) return <DrawAction group={group} />;
  if (group.mode === 'single') {
    return (
      <Button
        label="Pass the phone"
        icon="gift"
        onPress={() => navigation.navigate('PassThePhone', { groupId })}
      />
    );
  }
  if (!ownParticipant) {
    return (
      <Button
        label="Share invite"
        icon="share-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Invite', { groupId })}
      />
    );
  }
  const params = { groupId, participantId: ownParticipant.id };
  if (group.status === 'setup') {
    return (
      <Button
        label="Write my wishes"
        icon="create-outline"
        onPress={() => navigation.navigate('WishList', params)}
      />
    );
  }
  return (
    <Button
      label={ownParticipant.seen ? 'Open my gift again' : 'Open my gift'}
      icon="gift"
      onPress={() => navigation.navigate('Reveal', params)}
    />
  );
});
