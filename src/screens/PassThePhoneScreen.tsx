import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { GroupGate } from '@/components/group/GroupGate';
import { askIdentity } from '@/components/reveal/confirmIdentity';
import { NameTile } from '@/components/reveal/NameTile';
import { EveryoneHasSeen, SeenProgress } from '@/components/reveal/PassThePhoneSummary';
import { useReviewPrompt } from '@/hooks/useReviewPrompt';
import { countSeen } from '@/lib/domain/groupSummary';
import { filterByName } from '@/lib/domain/text';
import type { Group, Participant } from '@/lib/domain/types';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenList } from '@/ui/Screen';
import { MIN_SEARCHABLE_COUNT, SearchInput } from '@/ui/SearchInput';

/** Cancels the padding of the tiles at the screen margins. */
const ROW_STYLE = { marginHorizontal: -6 };

/** Above this text size, a name no longer fits half the screen's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

function PassThePhone({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const { id: groupId, participants } = group;
  const seenCount = countSeen(group);
  const isFinished = seenCount === participants.length;
  useReviewPrompt(isFinished);

  const selectParticipant = useCallback(
    async ({ id: participantId, name, photo, seen }: Participant) => {
      Keyboard.dismiss();
      const message = seen
        ? 'This gift has been opened already. Look again only if it’s yours.'
        : 'What’s inside is for your eyes only.';
      const answer = await askIdentity({ name, photo, message, canEditWishes: true });
      if (answer === null) return;
      setQuery('');
      navigation.navigate(answer === 'confirm' ? 'Reveal' : 'WishList', { groupId, participantId });
    },
    [navigation, groupId],
  );

  return (
    <Screen
      header={<ScreenHeader title="Pass the phone" />}
      footer={
        isFinished && <Button label="Done" icon="checkmark" onPress={() => navigation.goBack()} />
      }
    >
      <ScreenList
        key={columnCount}
        data={filterByName(participants, query)}
        keyExtractor={({ id }) => id}
        numColumns={columnCount}
        initialNumToRender={4}
        columnWrapperStyle={columnCount === 2 ? ROW_STYLE : undefined}
        renderItem={({ item }) => (
          <NameTile
            columnCount={columnCount}
            participant={item}
            styleId={group.revealStyle}
            onPress={selectParticipant}
          />
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-3">
            {isFinished ? (
              <EveryoneHasSeen group={group} />
            ) : (
              <SeenProgress seenCount={seenCount} totalCount={participants.length} />
            )}
            {participants.length >= MIN_SEARCHABLE_COUNT && (
              <SearchInput value={query} onChangeText={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="search" />}
            title="No one by that name"
            message="Check the spelling, or clear the search."
          />
        }
      />
    </Screen>
  );
}

export function PassThePhoneScreen({ route }: ScreenProps<'PassThePhone'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <PassThePhone group={group} />}
    </GroupGate>
  );
}
