import type { ReactElement } from 'react';

import type { NameEntry } from '@/hooks/useNameEntry';
import { EntryRow } from '@/ui/EntryRow';
import { IconCircle } from '@/ui/IconCircle';

interface NameEntryRowProps {
  entry: NameEntry;
  shouldAutoFocus?: boolean;
  onFocusChange?(isFocused: boolean): void;
}

export function NameEntryRow({
  entry,
  shouldAutoFocus,
  onFocusChange,
}: NameEntryRowProps): ReactElement {
  return (
    <EntryRow
      label="Add a name"
      placeholder="Add a name, or paste a list"
      leading={<IconCircle icon="add" />}
      autoFocus={shouldAutoFocus}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      value={entry.text}
      error={entry.error}
      onChangeText={entry.changeText}
      onSubmitEditing={entry.submit}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
    />
  );
}
