import type { ReactElement } from 'react';

import { ExclusionPicker } from '@/components/exclusions/ExclusionPicker';
import { GroupGate } from '@/components/group/GroupGate';
import type { ScreenProps } from '@/navigation/routes';

export function ExclusionPickerScreen({ route }: ScreenProps<'ExclusionPicker'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <ExclusionPicker group={group} />}
    </GroupGate>
  );
}
