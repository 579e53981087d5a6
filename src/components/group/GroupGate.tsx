import type { ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { UnavailableScreen } from '@/components/app/UnavailableScreen';
import { useGroup } from '@/hooks/useGroups';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';
import { RowsSkeleton } from '@/ui/Skeleton';

interface GroupGateProps {
  groupId: string;
  children(group: Group): ReactElement;
}

/** Renders `children` with the group, or a whole screen for its loading, error or deleted state. */
export function GroupGate({ groupId, children }: GroupGateProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: group, error, refetch } = useGroup(groupId);
  if (group) return children(group);

  if (group === null) {
    return (
      <UnavailableScreen
        headerTitle="Giftwink"
        icon="gift-outline"
        title="This group is gone"
        message="It has ended or was deleted, along with its photos and wishes."
        exitLabel="Back to my groups"
        onExit={navigation.popToTop}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Giftwink" />}>
      <ScreenScroll>
        {error ? (
          <ErrorState title="Couldn’t open this group" error={error} onRetry={() => refetch()} />
        ) : (
          <RowsSkeleton />
        )}
      </ScreenScroll>
    </Screen>
  );
}
