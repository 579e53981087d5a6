import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNameEntry } from '@/hooks/useNameEntry';
import { useReviewPrompt } from '@/hooks/useReviewPrompt';
import { canEditParticipants, findParticipant, mapExcludedNames } from '@/lib/domain/groupSummary';
import { filterByName, formatNameList } from '@/lib/domain/text';
import type { Group, Participant } from '@/lib/domain/types';
import { Button } from '@/ui/Button';
import { CardSegment } from '@/ui/Card';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { EntryRow } from '@/ui/EntryRow';
import { IconButton } from '@/ui/IconButton';
import { IconCircle } from '@/ui/IconCircle';
import { Footnote } from '@/ui/Notice';
import { Screen, ScreenList } from '@/ui/Screen';
import { MIN_SEARCHABLE_COUNT, SearchInput } from '@/ui/SearchInput';
import { Section } from '@/ui/Section';

import { DeletionNote } from './DeletionNote';
import { GroupFooter } from './GroupFooter';
import { GroupHero, HeroBar } from './GroupHero';
import { GroupOverview } from './GroupOverview';
import { ParticipantRow, type ParticipantStatus } from './ParticipantRow';
import { useGroupMenu } from './useGroupMenu';
import { useHeroPosition } from './useHeroPosition';

const MAX_EXCLUDED_NAME_COUNT = 3;

function getParticipantStatus(group: Group, participant: Participant): ParticipantStatus | null {
  if (group.mode === 'multi' && !participant.isClaimed) return 'notJoined';
  if (group.status === 'drawn') return participant.seen ? 'seen' : null;
  return group.mode === 'multi' ? 'joined' : null;
}

function formatExcludedNames(names: string[] = []): string | undefined {
  if (names.length === 0) return undefined;
  return `Won’t draw ${formatNameList(names, MAX_EXCLUDED_NAME_COUNT)}`;
}

/** A group that this phone is an active part of. */
export function GroupView({ group }: { group: Group }): ReactElement {
  const { participants, viewer } = group;
  const listRef = useRef<FlatList<Participant>>(null);
  const isEntryFocused = useRef(false);
  const [query, setQuery] = useState('');
  const [heroPosition, handleScroll] = useHeroPosition();
  const openMenu = useGroupMenu(group);
  const nameEntry = useNameEntry(group);
  const canAddNames = canEditParticipants(group);
  const hasTypedName = canAddNames && nameEntry.text.trim() !== '';
  useDiscardGuard(hasTypedName);
  useReviewPrompt(findParticipant(group, viewer.participantId)?.seen === true);

  const excludedNamesById = useMemo(() => mapExcludedNames(group), [group]);
  const isSearchable = participants.length >= MIN_SEARCHABLE_COUNT;
  const visibleParticipants = useMemo(
    () => filterByName(participants, isSearchable ? query : ''),
    [participants, isSearchable, query],
  );

  return (
    <Screen
      header={
        <HeroBar
          name={group.name}
          revealStyle={group.revealStyle}
          heroPosition={heroPosition}
          trailing={
            <IconButton
              variant="glass"
              icon="ellipsis-horizontal"
              label="More"
              onPress={openMenu}
            />
          }
        />
      }
      footer={
        hasTypedName ? (
          <Button label="Add" icon="add" onPress={nameEntry.submit} />
        ) : (
          <GroupFooter group={group} />
        )
      }
    >
      <ScreenList
        ref={listRef}
        data={visibleParticipants}
        keyExtractor={({ id }) => id}
        onScroll={handleScroll}
        onContentSizeChange={(_width, height) => {
          // Each added row pushes the entry field down, towards the keyboard.
          if (isEntryFocused.current && participants.length > 0)
            listRef.current?.scrollToOffset({ offset: height });
        }}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <GroupHero
              name={group.name}
              budgetAmount={group.budgetAmount}
              currency={group.currency}
              exchangeDate={group.exchangeDate}
              revealStyle={group.revealStyle}
            />
            <GroupOverview group={group} />
            <Section label={`People · ${participants.length}`} className="pt-1">
              {isSearchable && <SearchInput value={query} onChangeText={setQuery} />}
            </Section>
          </View>
        }
        renderItem={({ item, index }) => (
          <ParticipantRow
            groupId={group.id}
            participant={item}
            isViewer={item.id === viewer.participantId}
            subtitle={formatExcludedNames(excludedNamesById.get(item.id))}
            status={getParticipantStatus(group, item)}
            isEditable={viewer.isOrganizer || item.id === viewer.participantId}
            isFirst={index === 0}
            isLast={!canAddNames && index === visibleParticipants.length - 1}
          />
        )}
        ListEmptyComponent={
          participants.length > 0 ? (
            <View className="pb-3 pt-1">
              <Footnote icon="search" text="Nobody here has that name." />
            </View>
          ) : null
        }
        ListFooterComponent={
          <View className="gap-4">
            {canAddNames ? (
              <CardSegment isFirst={visibleParticipants.length === 0} isLast>
                <EntryRow
                  label="Add a name"
                  placeholder="Add a name, or paste a list"
                  leading={<IconCircle icon="add" />}
                  autoFocus={participants.length <= 1}
                  autoCapitalize="words"
                  autoCorrect={false}
                  returnKeyType="next"
                  value={nameEntry.text}
                  error={nameEntry.error}
                  onChangeText={nameEntry.changeText}
                  onSubmitEditing={nameEntry.submit}
                  onFocus={() => (isEntryFocused.current = true)}
                  onBlur={() => (isEntryFocused.current = false)}
                />
              </CardSegment>
            ) : (
              <View />
            )}
            {participants.length === 0 ? (
              <EmptyState
                illustration={<IconIllustration icon="people-outline" />}
                title="Who’s taking part?"
                message="Type each name and press Return."
              />
            ) : (
              <DeletionNote exchangeDate={group.exchangeDate} expiresAt={group.expiresAt} />
            )}
          </View>
        }
      />
    </Screen>
  );
}
