import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { filterByName } from '@/lib/domain/text';
import type { Participant } from '@/lib/domain/types';
import { Avatar } from '@/ui/Avatar';
import { CardSegment } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { ScreenList } from '@/ui/Screen';
import { MIN_SEARCHABLE_COUNT, SearchInput } from '@/ui/SearchInput';
import { Text } from '@/ui/Text';

import { NoSearchResults } from './NoSearchResults';

interface ChecklistRowProps {
  participant: Participant;
  isSelected: boolean;
  onToggle(participantId: string): void;
}

const ChecklistRow = memo(function ChecklistRow({
  participant: { id, name, photo },
  isSelected,
  onToggle,
}: ChecklistRowProps): ReactElement {
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      aria-label={name}
      title={name}
      leading={<Avatar name={name} photo={photo} />}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accentText' : 'borderStrong'}
        />
      }
      playHaptic={playSelectionHaptic}
      onPress={() => onToggle(id)}
    />
  );
});

interface ParticipantChecklistProps {
  participants: Participant[];
  selectedIds: ReadonlySet<string>;
  onToggle(participantId: string): void;
}

export function ParticipantChecklist({
  participants,
  selectedIds,
  onToggle,
}: ParticipantChecklistProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByName(participants, query), [participants, query]);
  return (
    <ScreenList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <ChecklistRow
            participant={item}
            isSelected={selectedIds.has(item.id)}
            onToggle={onToggle}
          />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <Text color="textMuted">
            Pick a pair or a whole household. They won’t draw each other.
          </Text>
          {participants.length >= MIN_SEARCHABLE_COUNT && (
            <SearchInput value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={<NoSearchResults message="Nobody in this group has that name." />}
    />
  );
}
