import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNameEntry } from '@/hooks/useNameEntry';
import { canEditParticipants, mapExcludedNames } from '@/lib/domain/groupSummary';
import { filterByName, formatNameList } from '@/lib/domain/text';
import type { Group, Participant } from '@/lib/domain/types';
import { Button } from '@/ui/Button';
import { Card, CardSegment } from '@/ui/Card';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Footnote } from '@/ui/Notice';
import { Screen, ScreenList } from '@/ui/Screen';
import { MIN_SEARCHABLE_COUNT, SearchInput } from '@/ui/SearchInput';
import { Section } from '@/ui/Section';

import { DeletionNote } from './DeletionNote';
import { GroupFooter } from './GroupFooter';
import { GroupHero, HeroBar } from './GroupHero';
import { GroupOverview } from './GroupOverview';
import { NameEntryRow } from './NameEntryRow';
import { ParticipantRow, type ParticipantStatus } from './ParticipantRow';
import { useGroupMenu } from './useGroupMenu';
import { useHeroPosition } from './useHeroPosition';

const MAX_EXCLUDED_NAME_COUNT = 3;
/** As many rows as fit below the hero. A list above the name entry is rendered whole. */
const INITIAL_ROW_COUNT = 6;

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

  const excludedNamesById = useMemo(() => mapExcludedNames(group), [group]);
  const isSearchable = participants.length >= MIN_SEARCHABLE_COUNT;
  // Below a long list the entry would be far away, but it never moves under someone who is typing.
  const isEntryOnTop = isSearchable && !nameEntry.hasAddedToShortList;
  const isEntryBelow = canAddNames && !isEntryOnTop;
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
        initialNumToRender={isEntryBelow ? MIN_SEARCHABLE_COUNT : INITIAL_ROW_COUNT}
        onScroll={handleScroll}
        onContentSizeChange={(_width, height) => {
          // Each added row pushes the entry field down, towards the keyboard.
          if (isEntryBelow && isEntryFocused.current && participants.length > 0)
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
              {canAddNames && isEntryOnTop && (
                <Card>
                  <NameEntryRow entry={nameEntry} />
                </Card>
              )}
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
            isLast={!isEntryBelow && index === visibleParticipants.length - 1}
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
            {isEntryBelow ? (
              <CardSegment isFirst={visibleParticipants.length === 0} isLast>
                <NameEntryRow
                  entry={nameEntry}
                  shouldAutoFocus={participants.length <= 1}
                  onFocusChange={(isFocused) => (isEntryFocused.current = isFocused)}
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
