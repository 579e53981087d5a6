import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRepositories } from '@/hooks/useServices';
import { getMessageForCode } from '@/lib/domain/errors';
import { countExcessParticipants, validateNameList } from '@/lib/domain/pastedList';
import { formatCount } from '@/lib/domain/text';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { CardSegment } from '@/ui/Card';
import { EntryRow } from '@/ui/EntryRow';
import { IconButton } from '@/ui/IconButton';
import { IconCircle } from '@/ui/IconCircle';
import { Notice } from '@/ui/Notice';
import { Screen, ScreenHeader, ScreenList } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface NameListPreviewProps {
  group: Group;
  names: string[];
}

/** Shows a pasted list for correction before it is added. */
export function NameListPreview({ group, names }: NameListPreviewProps): ReactElement {
  const navigation = useAppNavigation();
  const { groups } = useRepositories();
  const addParticipants = useAction(groups.addParticipants);
  // Once the list is saved, its names must not be flagged as duplicates of themselves.
  const [participants] = useState(group.participants);
  // Flagged names come first, and rows keep their order while they are corrected.
  const [entries, setEntries] = useState(() =>
    validateNameList(names, participants)
      .map((result, index) => ({
        index,
        text: names[index] ?? '',
        isFlagged: result.error !== null,
      }))
      .sort((a, b) => Number(b.isFlagged) - Number(a.isFlagged)),
  );
  const allowLeaving = useDiscardGuard(entries.length > 0);

  const orderedEntries = [...entries].sort((a, b) => a.index - b.index);
  const results = validateNameList(
    orderedEntries.map(({ text }) => text),
    participants,
  );
  const errorsByIndex = new Map(
    orderedEntries.map(({ index }, row) => [index, results[row]?.error]),
  );
  const validNames = results.flatMap(({ value }) => value ?? []);
  const flaggedCount = entries.length - validNames.length;
  const excessCount = countExcessParticipants(participants.length, entries.length);

  function removeEntries(shouldRemove: (index: number) => boolean): void {
    setEntries(entries.filter(({ index }) => !shouldRemove(index)));
  }

  async function addNames(): Promise<void> {
    if (!(await addParticipants.run(group.id, validNames)) || !navigation.isFocused()) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title="Add people" />}
      footer={
        <Button
          label={`Add ${formatCount(entries.length, 'person', 'people')}`}
          isDisabled={entries.length === 0 || flaggedCount > 0 || excessCount > 0}
          isLoading={addParticipants.isPending}
          onPress={addNames}
        />
      }
    >
      <ScreenList
        data={entries}
        keyExtractor={({ index }) => String(index)}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            <Text color="textMuted">
              {entries.length > 0
                ? 'Here’s who we found. Tap a name to change it.'
                : 'No names are left. Go back to type or paste others.'}
            </Text>
            {excessCount > 0 && (
              <Notice
                icon="alert-circle"
                tone="danger"
                title={`That’s ${excessCount.toLocaleString('en-US')} too many`}
                message={getMessageForCode('participant_limit')}
              />
            )}
            {flaggedCount > 0 && (
              <Notice
                icon="alert-circle"
                tone="warning"
                title={`${formatCount(flaggedCount, 'name needs', 'names need')} a look`}
              >
                <Button
                  label={flaggedCount === 1 ? 'Leave it out' : 'Leave them out'}
                  variant="secondary"
                  size="small"
                  onPress={() => removeEntries((index) => Boolean(errorsByIndex.get(index)))}
                />
              </Notice>
            )}
          </View>
        }
        renderItem={({ item, index: row }) => {
          const error = errorsByIndex.get(item.index);
          return (
            <CardSegment isFirst={row === 0} isLast={row === entries.length - 1}>
              <EntryRow
                label={`Name ${item.index + 1}`}
                value={item.text}
                error={error}
                autoCapitalize="words"
                autoCorrect={false}
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                onChangeText={(text) =>
                  setEntries(entries.map((entry) => (entry === item ? { ...item, text } : entry)))
                }
                leading={
                  error ? <IconCircle icon="alert" tone="danger" /> : <Avatar name={item.text} />
                }
                trailing={
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={`Remove ${item.text}`}
                    onPress={() => removeEntries((index) => index === item.index)}
                  />
                }
              />
            </CardSegment>
          );
        }}
      />
    </Screen>
  );
}
