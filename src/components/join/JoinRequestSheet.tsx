import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/domain/errors';
import { LIMITS } from '@/lib/domain/limits';
import { participantNameSchema, validateField } from '@/lib/domain/schemas';
import { countCharacters } from '@/lib/domain/text';
import type { GroupPreview } from '@/lib/domain/types';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/Input';
import { SHEET_DURATION_MS } from '@/ui/motion';
import { Sheet } from '@/ui/Sheet';

interface JoinRequestSheetProps {
  preview: GroupPreview;
  isVisible: boolean;
  onClose(): void;
  /** Called after the request is stored and the sheet is gone. */
  onRequested(): void;
}

export function JoinRequestSheet({
  preview,
  isVisible,
  onClose,
  onRequested,
}: JoinRequestSheetProps): ReactElement {
  const { memberships } = useRepositories();
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isRequested = useRef(false);
  const requestToJoin = useAction(memberships.requestToJoin, (requestError) =>
    setError(getErrorMessage(requestError)),
  );

  // `autoFocus` opens no keyboard on Android, where a modal takes focus only after it is shown.
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), SHEET_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  async function sendRequest(): Promise<void> {
    const result = validateField(participantNameSchema, name);
    if (result.error !== null) return setError(result.error);
    isRequested.current = await requestToJoin.run(preview, result.value);
    if (isRequested.current) onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Ask to be added"
      message="The organizer gets your name and can add you before the draw."
      onClose={onClose}
      onDismissed={() => isRequested.current && onRequested()}
      footer={
        <Button label="Send request" isLoading={requestToJoin.isPending} onPress={sendRequest} />
      }
    >
      <Input
        label="Your name"
        ref={inputRef}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="send"
        value={name}
        error={error}
        counter={{ count: countCharacters(name), limit: LIMITS.participantNameLength }}
        onSubmitEditing={sendRequest}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
      />
    </Sheet>
  );
}
