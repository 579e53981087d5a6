import { getMessageForCode } from '@/lib/domain/errors';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { confirmAction } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

import { useNeedsConnection } from './useNeedsConnection';

/** Returns a function that asks for confirmation and then replaces the current draw of `group`. */
export function useRedraw(group: Group): () => Promise<void> {
  const navigation = useAppNavigation();
  const needsConnection = useNeedsConnection(group);

  return async () => {
    if (needsConnection) return showToast({ message: getMessageForCode('offline'), isError: true });

    const nextStep =
      group.mode === 'multi'
        ? 'is told to open their gift again'
        : 'needs to open their gift again';
    const isConfirmed = await confirmAction({
      icon: 'shuffle',
      title: 'Redraw names?',
      message: `The current matches are gone for good, and everyone ${nextStep}. Check that nobody has bought a gift yet.`,
      confirmLabel: 'Redraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      // The first draw already settled whether to wait for unclaimed names.
      navigation.navigate('Draw', {
        groupId: group.id,
        previousDrawId: group.drawId,
        allowUnclaimed: true,
      });
    }
  };
}
