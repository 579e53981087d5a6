import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from '@/navigation/routes';
import { confirmAction } from '@/ui/dialog';

/**
 * Asks before the screen is left while `hasUnsavedInput` is true.
 * Returns the function to call before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirmAction({
        icon: 'create-outline',
        title: 'Discard what you typed?',
        message: 'It hasn’t been saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
