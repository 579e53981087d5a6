import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Group } from '@/lib/domain/types';

import { queryKeys } from './queryKeys';
import { useRepositories } from './useServices';

export function useGroups(): UseQueryResult<Group[]> {
  const { groups } = useRepositories();
  return useQuery({
    queryKey: queryKeys.groupList(),
    queryFn: () => groups.listGroups(),
    staleTime: Infinity,
  });
}

/** `data` is null for a group that was deleted or has expired. */
export function useGroup(groupId: string): UseQueryResult<Group | null> {
  const { groups } = useRepositories();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.group(groupId),
    queryFn: () => groups.getGroup(groupId),
    initialData() {
      const list = queryClient.getQueryState<Group[]>(queryKeys.groupList());
      return list?.isInvalidated ? undefined : list?.data?.find(({ id }) => id === groupId);
    },
    staleTime: Infinity,
  });
}
