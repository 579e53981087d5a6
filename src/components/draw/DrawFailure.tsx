import type { ReactElement } from 'react';

import { type AppErrorCode, getErrorCode, getErrorMessage } from '@/lib/domain/errors';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

/** Failures that the same request would meet again. */
const PERMANENT_ERROR_CODES: readonly AppErrorCode[] = [
  'too_few_participants',
  'unclaimed_participants',
  'draw_impossible',
  'forbidden',
];

/** Failures after which the server may have stored the draw. */
const NETWORK_ERROR_CODES: readonly AppErrorCode[] = ['offline', 'server_unavailable'];

export function DrawFailure({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const navigation = useAppNavigation();
  const code = getErrorCode(error);
  const isNetworkError = NETWORK_ERROR_CODES.includes(code);
  const isPermanent = PERMANENT_ERROR_CODES.includes(code);
  const needsReview = isPermanent || code === 'group_changed';

  const footer = (
    <>
      <Button
        label={needsReview ? 'Check the group' : 'Try again'}
        onPress={needsReview ? () => navigation.goBack() : onRetry}
      />
      {!isPermanent && (
        <Button
          label={needsReview ? 'Try again' : 'Back to the group'}
          variant="ghost"
          onPress={needsReview ? onRetry : () => navigation.goBack()}
        />
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Draw" />} footer={footer}>
      <ScreenScroll>
        <EmptyState
          illustration={
            <IconIllustration
              icon={isNetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
              tone="warning"
            />
          }
          title="The draw didn’t finish"
          message={`${getErrorMessage(error)}${isNetworkError ? ' Names are never drawn twice.' : ''}`}
        />
      </ScreenScroll>
    </Screen>
  );
}
