import type { ReactElement } from 'react';

import { GroupEditor } from '@/components/editor/GroupEditor';
import { GroupGate } from '@/components/group/GroupGate';
import type { ScreenProps } from '@/navigation/routes';

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactElement {
  if (!route.params) return <GroupEditor />;
  return (
    <GroupGate groupId={route.params.groupId}>{(group) => <GroupEditor group={group} />}</GroupGate>
  );
}
