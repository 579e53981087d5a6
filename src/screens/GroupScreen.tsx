import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { GroupView } from '@/components/group/GroupView';
import { InactiveMembership } from '@/components/group/InactiveMembership';
import type { ScreenProps } from '@/navigation/routes';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) =>
        group.viewer.membershipStatus === 'active' ? (
          <GroupView group={group} />
        ) : (
          <InactiveMembership group={group} status={group.viewer.membershipStatus} />
        )
      }
    </GroupGate>
  );
}
