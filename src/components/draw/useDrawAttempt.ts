import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useRepositories } from '@/hooks/useServices';
import type { Group } from '@/lib/domain/types';
import type { DrawOptions } from '@/lib/groups/GroupRepository';

interface DrawAttempt {
  status: 'pending' | 'drawn' | 'failed';
  error: unknown;
  retryDraw(): void;
}

/** Draws the names of `group` once on mount, and again only through `retryDraw`. */
export function useDrawAttempt(group: Group, options: DrawOptions): DrawAttempt {
  const { groups } = useRepositories();
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: () => groups.drawNames(group.id, options),
  });

  const hasStarted = useRef(false);
  useEffect(() => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutate();
  }, [mutate]);

  // A draw whose response was lost rejects, yet arrives with the next sync as a new `drawId`.
  const isDrawn = isSuccess || group.drawId !== options.previousDrawId;
  return {
    status: isDrawn ? 'drawn' : error ? 'failed' : 'pending',
    error,
    retryDraw: () => mutate(),
  };
}
