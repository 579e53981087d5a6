import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useServices';
import type { Group, MembershipStatus } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';

const STATES = {
  requestPending: {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: 'Waiting for approval',
    message: 'The organizer has your request. This page updates as soon as they answer.',
  },
  requestDeclined: {
    icon: 'close-circle-outline',
    tone: 'danger',
    title: 'Request declined',
    message: 'You weren’t added. Your name may be on the list already, or names have been drawn.',
  },
  released: {
    icon: 'swap-horizontal',
    tone: 'accent',
    title: 'Your name was released',
    message: 'This phone no longer has a name in the group. Wishes you typed here are kept.',
  },
} as const;

interface InactiveMembershipProps {
  group: Group;
  status: Exclude<MembershipStatus, 'active'>;
}

/** A group in which this phone holds no name: not yet, or no longer. */
export function InactiveMembership({ group, status }: InactiveMembershipProps): ReactElement {
  const navigation = useAppNavigation();
  const { memberships } = useRepositories();
  const leaveGroup = useAction(memberships.leaveGroup);
  const { icon, tone, title, message } = STATES[status];
  const { joinCode } = group;
  const isPending = status === 'requestPending';

  return (
    <Screen
      header={<ScreenHeader title={group.name} />}
      footer={
        <>
          {!isPending && joinCode !== null && (
            <Button
              label="Pick my name"
              onPress={() => navigation.navigate('Claim', { joinCode })}
            />
          )}
          <Button
            label={isPending ? 'Withdraw request' : 'Remove from this phone'}
            variant="secondary"
            isLoading={leaveGroup.isPending}
            onPress={async () => {
              if (await leaveGroup.run(group.id)) navigation.popToTop();
            }}
          />
        </>
      }
    >
      <ScreenScroll>
        <OfflineBanner message="Offline. Showing the saved group." />
        <EmptyState
          illustration={<IconIllustration icon={icon} tone={tone} />}
          title={title}
          message={message}
        />
      </ScreenScroll>
    </Screen>
  );
}
