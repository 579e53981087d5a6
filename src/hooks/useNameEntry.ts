import { useState } from 'react';

import { getErrorMessage, getMessageForCode } from '@/lib/domain/errors';
import { countExcessParticipants, LINE_BREAK, parseNameList } from '@/lib/domain/pastedList';
import { indexNames, validateParticipantName } from '@/lib/domain/schemas';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';

import { useRepositories } from './useServices';

interface NameEntry {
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

  async function addName(name: string): Promise<void> {
    // The field is cleared at once, so that the next name can be typed while this one is saved.
    setText('');
    try {
      await groups.addParticipants(group.id, [name]);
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
