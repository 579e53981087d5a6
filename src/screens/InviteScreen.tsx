import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { InviteView } from '@/components/invite/InviteView';
import type { ScreenProps } from '@/navigation/routes';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId}>{(group) => <InviteView group={group} />}</GroupGate>
  );
}
