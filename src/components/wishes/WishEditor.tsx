import { type ReactElement, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsDeliveryDelayed } from '@/hooks/useIsDeliveryDelayed';
import { useWishAutosave } from '@/hooks/useWishList';
import { LIMITS } from '@/lib/domain/limits';
import { LINE_BREAK } from '@/lib/domain/pastedList';
import type { WishList } from '@/lib/domain/types';
import { parseWishes, toWishRows, validateWishRows } from '@/lib/domain/wishRows';
import { RowGroup } from '@/ui/Card';
import { Chip, type ChipProps } from '@/ui/Chip';
import { EntryRow } from '@/ui/EntryRow';
import { IconButton } from '@/ui/IconButton';
import { IconCircle } from '@/ui/IconCircle';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';

import { SaveStatus } from './SaveStatus';
import { WishIdeas } from './WishIdeas';

const SAVED_CHIP: ChipProps = { label: 'Saved', icon: 'checkmark', tone: 'success' };
const SAVING_CHIP: ChipProps = { label: 'Saving…' };
const QUEUED_CHIP: ChipProps = { label: 'Waiting for connection', icon: 'time', tone: 'warning' };

interface WishRow {
  /** Increases down the list. */
  key: number;
  text: string;
}

interface WishEditorProps {
  groupId: string;
  participantId: string;
  wishList: WishList;
}

/** Editable wishes that save themselves. Text in the entry field counts as a wish at once. */
export function WishEditor({ groupId, participantId, wishList }: WishEditorProps): ReactElement {
  const [rows, setRows] = useState<WishRow[]>(() =>
    toWishRows(wishList).map((text, key) => ({ key, text })),
  );
  const nextKey = useRef(rows.length);
  const entryRef = useRef<TextInput>(null);
  const [entryText, setEntryText] = useState('');
  const texts = [...rows.map(({ text }) => text), entryText];
  const results = validateWishRows(texts);
  const autosave = useWishAutosave({
    groupId,
    participantId,
    texts,
    storedItems: wishList.items,
    onItemsMerged: appendRows,
  });
  useDiscardGuard(autosave.status === 'failed');
  const isDelayed = useIsDeliveryDelayed(wishList.delivery);
  const wishCount = results.filter((result) => result?.error === null).length;

  function appendRows(wishes: string[]): void {
    const newRows = wishes.map((text) => ({ key: nextKey.current++, text }));
    setRows((currentRows) => [...currentRows, ...newRows]);
  }

  function submitEntry(text: string): void {
    appendRows(parseWishes(text));
    setEntryText('');
  }

  function removeRow(row: WishRow): void {
    setRows(rows.filter(({ key }) => key !== row.key));
    const restoreRow = (): void =>
      setRows((currentRows) => [...currentRows, row].sort((a, b) => a.key - b.key));
    showToast({ message: 'Wish removed', action: { label: 'Undo', onPress: restoreRow } });
  }

  function getStatusChip(): ChipProps | null {
    if (autosave.status === 'failed' || wishList.delivery.status === 'refused') return null;
    if (autosave.status === 'saving') return SAVING_CHIP;
    if (wishList.delivery.status === 'queued') return isDelayed ? QUEUED_CHIP : SAVING_CHIP;
    return wishCount > 0 ? SAVED_CHIP : null;
  }
  const statusChip = getStatusChip();

  return (
    <>
      <SaveStatus delivery={wishList.delivery} autosave={autosave} />
      <View className="gap-2">
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="label" color="textMuted">
            Wishes · {wishCount}/{LIMITS.wishCount}
          </Text>
          {statusChip && <Chip {...statusChip} />}
        </View>
        <RowGroup>
          {rows.map((row, index) => (
            <EntryRow
              key={row.key}
              label={`Wish ${index + 1}`}
              value={row.text}
              error={results[index]?.error}
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              onChangeText={(text) =>
                setRows(rows.map((item) => (item === row ? { ...row, text } : item)))
              }
              leading={
                results[index]?.error ? (
                  <IconCircle icon="alert" tone="danger" />
                ) : (
                  <IconCircle icon="gift-outline" />
                )
              }
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={`Remove wish ${index + 1}`}
                  onPress={() => removeRow(row)}
                />
              }
            />
          ))}
          {(rows.length < LIMITS.wishCount || entryText !== '') && (
            <EntryRow
              key="entry"
              ref={entryRef}
              label="Add a wish"
              placeholder="Add a wish"
              autoFocus={rows.length === 0}
              returnKeyType="next"
              leading={<IconCircle icon="add" />}
              value={entryText}
              error={results.at(-1)?.error}
              onChangeText={(text) =>
                LINE_BREAK.test(text) ? submitEntry(text) : setEntryText(text)
              }
              onSubmitEditing={() => submitEntry(entryText)}
            />
          )}
        </RowGroup>
      </View>
      {rows.length === 0 && entryText === '' && (
        <WishIdeas
          onPick={(idea) => {
            setEntryText(idea);
            entryRef.current?.focus();
          }}
        />
      )}
    </>
  );
}
