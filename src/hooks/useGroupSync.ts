import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from './queryKeys';
import { useForegroundEffect } from './useForegroundEffect';
import { useRepositories } from './useServices';

/** Synchronizes the queries with storage, and storage with the server and the clock. */
export function useGroupSync(): void {
  const { groups, sync, subscribeToChanges } = useRepositories();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToChanges((groupId) => {
        for (const queryKey of [queryKeys.group(groupId), queryKeys.groupList()]) {
          // Invalidation alone would keep a first read that started before the change.
          void queryClient.cancelQueries({ queryKey });
          void queryClient.invalidateQueries({ queryKey });
        }
      }),
    [subscribeToChanges, queryClient],
  );

  useEffect(() => sync.startLiveUpdates(), [sync]);

  useForegroundEffect(() => {
    // A group can expire without any write, so the stored queries are read again.
    void queryClient.invalidateQueries();
    groups.deleteExpiredGroups().catch((error: unknown) => {
      console.warn('deleteExpiredGroups failed and runs again on the next foreground', error);
    });
    void sync.syncGroups();
  });
}
