import { useRef, useState } from 'react';

import { type AppErrorCode, getErrorCode } from '@/lib/domain/errors';
import {
  extractJoinCode,
  getJoinCodeError,
  isJoinCode,
  JOIN_CODE_LENGTH,
} from '@/lib/domain/joinCode';
import { useAppNavigation } from '@/navigation/routes';

import { useAction } from './useAction';
import { useRepositories } from './useServices';

interface CodeLookup {
  code: string;
  inputError: string | null;
  lookupError: AppErrorCode | null;
  isPending: boolean;
  /** Takes typed, pasted or scanned text, and submits it once it holds a whole code. */
  changeText(text: string): void;
  submit(): void;
}

/** Looks up a join code and opens Claim, or the group itself if this phone is in it already. */
export function useCodeLookup(): CodeLookup {
  const navigation = useAppNavigation();
  const { groups, memberships } = useRepositories();
  const [code, setCode] = useState('');
  const [inputError, setInputError] = useState<string | null>(null);
  const [lookupError, setLookupError] = useState<AppErrorCode | null>(null);
  const pendingCode = useRef<string | null>(null);

  const openGroup = useAction(
    async (joinCode: string) => {
      const preview = await memberships.findGroupByCode(joinCode);
      const status = (await groups.getGroup(preview.id))?.viewer.membershipStatus;
      if (!navigation.isFocused()) return;
      if (status === 'active' || status === 'requestPending') {
        navigation.replace('Group', { groupId: preview.id });
      } else {
        navigation.navigate('Claim', { joinCode, preview });
      }
    },
    (error) => setLookupError(getErrorCode(error)),
  );

  async function lookUpCode(joinCode: string): Promise<void> {
    // The scanner reports the same code for every frame that shows it.
    if (pendingCode.current === joinCode) return;
    pendingCode.current = joinCode;
    setLookupError(null);
    await openGroup.run(joinCode);
    pendingCode.current = null;
  }

  return {
    code,
    inputError,
    lookupError,
    isPending: openGroup.isPending,
    changeText(text) {
      const newCode = extractJoinCode(text);
      setInputError(getJoinCodeError(newCode));
      if (newCode.length > JOIN_CODE_LENGTH) return;
      setCode(newCode);
      setLookupError(null);
      if (isJoinCode(newCode)) void lookUpCode(newCode);
    },
    submit() {
      if (isJoinCode(code)) void lookUpCode(code);
      else setInputError(getJoinCodeError(code) ?? `Enter all ${JOIN_CODE_LENGTH} characters.`);
    },
  };
}
