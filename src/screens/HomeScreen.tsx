import type { ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { GroupCardSkeleton } from '@/components/home/GroupCard';
import { GroupList } from '@/components/home/GroupList';
import { HomeHeader } from '@/components/home/HomeHeader';
import { useGroups } from '@/hooks/useGroups';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { Screen, ScreenScroll } from '@/ui/Screen';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { data: groups, error, refetch } = useGroups();
  return (
    <Screen
      header={<HomeHeader />}
      footer={
        <>
          <Button label="New group" icon="add" onPress={() => navigation.navigate('GroupEditor')} />
          <Button
            label="Join with code"
            icon="qr-code-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Join')}
          />
        </>
      }
    >
      {groups ? (
        <GroupList groups={groups} />
      ) : (
        <ScreenScroll>
          {error ? (
            <ErrorState title="Couldn’t load your groups" error={error} onRetry={() => refetch()} />
          ) : (
            <GroupCardSkeleton />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}
