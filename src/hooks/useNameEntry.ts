import { useState } from 'react';

import { getErrorMessage, getMessageForCode } from '@/lib/domain/errors';
import { countExcessParticipants, LINE_BREAK, parseNameList } from '@/lib/domain/pastedList';
import { indexNames, validateParticipantName } from '@/lib/domain/schemas';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { MIN_SEARCHABLE_COUNT } from '@/ui/SearchInput';
import { showToast } from '@/ui/toast';

import { useRepositories } from './useServices';

export interface NameEntry {
  /** Whether a name was typed in while the list was too short to have a search field. */
  hasAddedToShortList: boolean;
  text: string;
  error: string | null;
  changeText(text: string): void;
  submit(): void;
}

/** The inline field that adds one name, or opens the preview for a list of names. */
export function useNameEntry(group: Group): NameEntry {
  const navigation = useAppNavigation();
  const { groups } = useRepositories();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [hasAddedToShortList, setHasAddedToShortList] = useState(false);

  async function addName(name: string): Promise<void> {
    // The field is cleared at once, so that the next name can be typed while this one is saved.
    setText('');
    const isListShort = group.participants.length < MIN_SEARCHABLE_COUNT;
    if (isListShort) setHasAddedToShortList(true);
    try {
      await groups.addParticipants(group.id, [name]);
      // The entry is above a long list, where the new row is out of sight.
      if (!isListShort && !hasAddedToShortList) showToast({ message: `${name} was added` });
    } catch (saveError) {
      setText((nextText) => (nextText === '' ? name : `${name}, ${nextText}`));
      setError(getErrorMessage(saveError));
    }
  }

  function submitText(submittedText: string): void {
    const names = parseNameList(submittedText);
    const [name] = names;
    if (name === undefined) return setText('');
    if (names.length > 1) {
      setText('');
      return navigation.navigate('AddNames', { groupId: group.id, names });
    }
    const nameError =
      countExcessParticipants(group.participants.length, 1) > 0
        ? getMessageForCode('participant_limit')
        : validateParticipantName(name, indexNames(group.participants)).error;
    setError(nameError);
    if (nameError === null) void addName(name);
    else setText(name);
  }

  return {
    hasAddedToShortList,
    text,
    error,
    changeText(newText) {
      setError(null);
      if (LINE_BREAK.test(newText)) submitText(newText);
      else setText(newText);
    },
    submit: () => submitText(text),
  };
}
