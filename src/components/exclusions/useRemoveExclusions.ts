import { useCallback } from 'react';

import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useServices';
import type { Exclusion, Participant } from '@/lib/domain/types';
import { formatNames } from '@/lib/draw/drawMessages';
import { showToast } from '@/ui/toast';

/** Resolves with whether `exclusions`, the pairs among `members`, were removed. */
export type RemoveExclusions = (
  exclusions: readonly Exclusion[],
  members: readonly Participant[],
) => Promise<boolean>;

/** Returns a stable function that removes exclusions and offers Undo in a toast. */
export function useRemoveExclusions(groupId: string): RemoveExclusions {
  const { groups } = useRepositories();
  const { run: removeExclusions } = useAction((exclusionIds: string[]) =>
    groups.removeExclusions(groupId, exclusionIds),
  );
  const { run: restoreExclusions } = useAction((exclusions: readonly Exclusion[]) =>
    groups.addExclusions(
      groupId,
      exclusions.map(({ aId, bId }) => ({ aId, bId })),
    ),
  );

  return useCallback(
    async (exclusions, members) => {
      const isRemoved = await removeExclusions(exclusions.map(({ id }) => id));
      if (isRemoved) {
        showToast({
          message: `${formatNames(members)} can draw each other`,
          action: { label: 'Undo', onPress: () => restoreExclusions(exclusions) },
        });
      }
      return isRemoved;
    },
    [removeExclusions, restoreExclusions],
  );
}
