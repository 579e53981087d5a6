import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { DeletionNote } from '@/components/group/DeletionNote';
import { GroupHero, HeroBar } from '@/components/group/GroupHero';
import { useHeroPosition } from '@/components/group/useHeroPosition';
import { confirmIdentity } from '@/components/reveal/confirmIdentity';
import { showErrorToast, useAction } from '@/hooks/useAction';
import { useGroup } from '@/hooks/useGroups';
import { useRepositories } from '@/hooks/useServices';
import { filterByName } from '@/lib/domain/text';
import type { GroupPreview, NamedEntry } from '@/lib/domain/types';
import { getGroupRoutes, useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { CardSegment } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen, ScreenList } from '@/ui/Screen';
import { MIN_SEARCHABLE_COUNT, SearchInput } from '@/ui/SearchInput';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

import { JoinRequestSheet } from './JoinRequestSheet';

interface ClaimListProps {
  preview: GroupPreview;
  /** Called when a claim has failed, which usually means that `preview` is out of date. */
  onRefresh(): void;
}

export function ClaimList({ preview, onRefresh }: ClaimListProps): ReactElement {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { memberships } = useRepositories();
  const { data: storedGroup, refetch: refetchGroup } = useGroup(preview.id);
  const [query, setQuery] = useState('');
  const [pendingId, setPendingId] = useState<string | null>(null);
  const [isRequestSheetVisible, setIsRequestSheetVisible] = useState(false);
  const [heroPosition, handleScroll] = useHeroPosition();
  const claimName = useAction(memberships.claimName, (error) => {
    showErrorToast(error);
    onRefresh();
  });

  const { id: groupId, unclaimedParticipants } = preview;
  const isSearchable = unclaimedParticipants.length >= MIN_SEARCHABLE_COUNT;
  const entries = filterByName(unclaimedParticipants, isSearchable ? query : '');

  /** Opens the group, and Welcome above it if `participantId` was claimed. */
  async function openGroup(participantId?: string): Promise<void> {
    // Until it is read again, the query holds the state from before this phone joined.
    await refetchGroup();
    const routes = getGroupRoutes(groupId);
    if (participantId) routes.push({ name: 'Welcome', params: { groupId, participantId } });
    navigation.reset({ routes });
  }

  async function claimEntry({ id: participantId, name }: NamedEntry): Promise<void> {
    const message = 'This name is then tied to your phone, and only you see its match.';
    if (!(await confirmIdentity(name, message))) return;
    setPendingId(participantId);
    const isClaimed = await claimName.run(preview, participantId);
    setPendingId(null);
    if (isClaimed) await openGroup(participantId);
  }

  return (
    <Screen
      header={
        <HeroBar
          name={preview.name}
          revealStyle={preview.revealStyle}
          heroPosition={heroPosition}
        />
      }
      footer={
        !storedGroup?.viewer.isOrganizer && (
          <Button
            label={preview.status === 'drawn' ? 'Names have been drawn' : 'I’m not listed'}
            variant="secondary"
            isDisabled={preview.status === 'drawn'}
            onPress={() => setIsRequestSheetVisible(true)}
          />
        )
      }
    >
      <ScreenList
        data={entries}
        keyExtractor={({ id }) => id}
        onScroll={handleScroll}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            <GroupHero {...preview} />
            <OfflineBanner message="Connection needed" />
            <View className="gap-1 pt-1">
              <Text role="heading" variant="heading">
                Who are you?
              </Text>
              <Text color="textMuted">Tap your own name to join.</Text>
            </View>
            {isSearchable && <SearchInput value={query} onChangeText={setQuery} />}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <Row
              title={item.name}
              leading={<Avatar name={item.name} />}
              trailing={
                item.id === pendingId ? (
                  <ActivityIndicator accessibilityLabel="Joining" color={palette.accent} />
                ) : undefined
              }
              disabled={pendingId !== null}
              onPress={() => claimEntry(item)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <Notice
            icon="people"
            title={unclaimedParticipants.length > 0 ? 'No free name matches' : 'No names are free'}
            message="If someone else picked yours, ask the organizer to release it."
          />
        }
        ListFooterComponent={
          <View className="pt-4">
            <DeletionNote exchangeDate={preview.exchangeDate} expiresAt={preview.expiresAt} />
          </View>
        }
      />
      <JoinRequestSheet
        preview={preview}
        isVisible={isRequestSheetVisible}
        onClose={() => setIsRequestSheetVisible(false)}
        onRequested={openGroup}
      />
    </Screen>
  );
}
