import type { ReactElement } from 'react';

import { getErrorCode, getErrorMessage } from '@/lib/domain/errors';
import { Button } from '@/ui/Button';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

/** A failed read, with its cause and a retry. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const icon = getErrorCode(error) === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyState
      illustration={<IconIllustration icon={icon} tone="warning" />}
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
