import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { NameListPreview } from '@/components/group/NameListPreview';
import type { ScreenProps } from '@/navigation/routes';

export function AddNamesScreen({ route }: ScreenProps<'AddNames'>): ReactElement {
  const { groupId, names } = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) => <NameListPreview group={group} names={names} />}
    </GroupGate>
  );
}
