import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { GroupPreview } from '@/lib/domain/types';

import { queryKeys } from './queryKeys';
import { useRepositories } from './useServices';

/** A phone without a name has no live connection, so it polls for released names. */
const POLL_INTERVAL_MS = 15_000;

export function useGroupPreview(
  joinCode: string,
  initialPreview: GroupPreview | undefined,
): UseQueryResult<GroupPreview> {
  const { memberships } = useRepositories();
  return useQuery({
    queryKey: queryKeys.preview(joinCode),
    queryFn: () => memberships.findGroupByCode(joinCode),
    initialData: initialPreview,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: (query) => (query.state.error ? false : POLL_INTERVAL_MS),
  });
}
