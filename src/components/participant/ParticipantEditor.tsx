import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { PhotoField } from '@/components/photo/PhotoField';
import { confirmIdentity } from '@/components/reveal/confirmIdentity';
import { WishListRow } from '@/components/wishes/WishListRow';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRepositories } from '@/hooks/useServices';
import { canEditParticipants } from '@/lib/domain/groupSummary';
import { LIMITS } from '@/lib/domain/limits';
import { indexNames, validateParticipantName } from '@/lib/domain/schemas';
import { countCharacters, normalizeText } from '@/lib/domain/text';
import type { Group, Participant } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/IconCircle';
import { Input } from '@/ui/Input';
import { Footnote } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { confirmParticipantRemoval, useReleaseName } from './useParticipantActions';

interface ParticipantProps {
  group: Group;
  participant: Participant;
}

/** The way to the wish list for its owner, or the state of the claim for the organizer. */
function OwnershipRow({ group, participant }: ParticipantProps): ReactElement {
  const navigation = useAppNavigation();
  const releaseName = useReleaseName(group, participant);
  const params = { groupId: group.id, participantId: participant.id };

  async function openWishList(): Promise<void> {
    const message = 'A wish list is only for its owner and their Secret Santa.';
    if (await confirmIdentity(participant.name, message)) navigation.navigate('WishList', params);
  }

  if (group.mode === 'single') {
    return (
      <Row
        title="Wish list"
        subtitle={`Hand the phone to ${participant.name}`}
        leading={<IconCircle icon="gift-outline" />}
        onPress={openWishList}
      />
    );
  }
  if (participant.id === group.viewer.participantId) return <WishListRow {...params} />;
  if (participant.isClaimed) {
    return (
      <Row
        title="Release name"
        subtitle="For a new phone, or a wrong pick"
        leading={<IconCircle icon="swap-horizontal" />}
        onPress={releaseName}
      />
    );
  }
  return (
    <Row
      title="Not joined yet"
      subtitle="Send them the invite"
      leading={<IconCircle icon="time-outline" tone="warning" />}
      onPress={() => navigation.navigate('Invite', { groupId: group.id })}
    />
  );
}

export function ParticipantEditor({ group, participant }: ParticipantProps): ReactElement {
  const navigation = useAppNavigation();
  const { groups } = useRepositories();
  const renameParticipant = useAction(groups.renameParticipant);
  const deleteParticipant = useAction(groups.deleteParticipant);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const canEdit = canEditParticipants(group);
  const name = typedName ?? participant.name;
  const isRenamed = canEdit && normalizeText(name) !== participant.name;
  const allowLeaving = useDiscardGuard(isRenamed);
  const canEditPhoto = !participant.isClaimed || participant.id === group.viewer.participantId;

  function closeEditor(): void {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveName(): Promise<void> {
    if (!isRenamed) return closeEditor();
    const otherParticipants = group.participants.filter(({ id }) => id !== participant.id);
    const result = validateParticipantName(name, indexNames(otherParticipants));
    if (result.error !== null) return setError(result.error);
    if (await renameParticipant.run(group.id, participant.id, result.value)) closeEditor();
  }

  async function removeParticipant(): Promise<void> {
    if (!(await confirmParticipantRemoval(participant))) return;
    if (await deleteParticipant.run(group.id, participant.id)) closeEditor();
  }

  return (
    <Screen
      header={<ScreenHeader title={canEdit ? 'Edit person' : group.name} />}
      footer={
        <Button
          label={isRenamed ? 'Save' : 'Done'}
          isLoading={renameParticipant.isPending}
          onPress={saveName}
        />
      }
    >
      <ScreenScroll>
        {group.mode === 'multi' && <OfflineBanner message="Offline. Showing the saved group." />}
        {canEditPhoto ? (
          <PhotoField group={group} participant={participant} />
        ) : (
          <View className="items-center pt-2">
            <Avatar name={participant.name} photo={participant.photo} size={128} />
          </View>
        )}
        {canEdit ? (
          <Input
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            value={name}
            error={error}
            counter={{ count: countCharacters(name), limit: LIMITS.participantNameLength }}
            onSubmitEditing={saveName}
            onChangeText={(text) => {
              setTypedName(text);
              setError(null);
            }}
          />
        ) : (
          <Text role="heading" variant="heading" className="text-center">
            {participant.name}
          </Text>
        )}
        <Card>
          <OwnershipRow group={group} participant={participant} />
        </Card>
        {canEdit && (
          <Card>
            <Row
              title="Remove from group"
              titleColor="danger"
              leading={<IconCircle icon="person-remove-outline" tone="danger" />}
              trailing={null}
              onPress={removeParticipant}
            />
          </Card>
        )}
        {group.status === 'drawn' && (
          <Footnote icon="lock-closed-outline" text="Names can’t change after the draw." />
        )}
      </ScreenScroll>
    </Screen>
  );
}
