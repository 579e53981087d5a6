import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getErrorMessage } from '@/lib/domain/errors';
import { showToast } from '@/ui/toast';

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

interface Action<Parameters extends unknown[]> {
  /** Resolves with whether the action succeeded, and never rejects. Its identity is stable. */
  run(...parameters: Parameters): Promise<boolean>;
  isPending: boolean;
}

/** Wraps a write so that its progress can be shown and its failure reaches the user. */
export function useAction<Parameters extends unknown[]>(
  perform: (...parameters: Parameters) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Parameters> {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (parameters: Parameters) => perform(...parameters),
    onError: (error) => onError(error),
  });
  const run = useCallback(
    (...parameters: Parameters) =>
      mutateAsync(parameters).then(
        () => true,
        () => false,
      ),
    [mutateAsync],
  );
  return { run, isPending };
}
