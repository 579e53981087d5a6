import type { ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { ClaimList } from '@/components/join/ClaimList';
import { useGroupPreview } from '@/hooks/useGroupPreview';
import { getErrorCode } from '@/lib/domain/errors';
import type { ScreenProps } from '@/navigation/routes';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';
import { RowsSkeleton } from '@/ui/Skeleton';

export function ClaimScreen({ route }: ScreenProps<'Claim'>): ReactElement {
  const {
    data: preview,
    error,
    refetch,
  } = useGroupPreview(route.params.joinCode, route.params.preview);
  if (preview && getErrorCode(error) !== 'group_not_found') {
    return <ClaimList preview={preview} onRefresh={() => refetch()} />;
  }
  return (
    <Screen header={<ScreenHeader title="Join a group" />}>
      <ScreenScroll>
        {error ? (
          <ErrorState title="Couldn’t load the names" error={error} onRetry={() => refetch()} />
        ) : (
          <RowsSkeleton />
        )}
      </ScreenScroll>
    </Screen>
  );
}
