import type { ReactElement } from 'react';

import { DrawFailure } from '@/components/draw/DrawFailure';
import { DrawProgress } from '@/components/draw/DrawProgress';
import { useDrawAttempt } from '@/components/draw/useDrawAttempt';
import { GroupGate } from '@/components/group/GroupGate';
import type { Group } from '@/lib/domain/types';
import type { DrawOptions } from '@/lib/groups/GroupRepository';
import type { ScreenProps } from '@/navigation/routes';

function DrawContent({ group, options }: { group: Group; options: DrawOptions }): ReactElement {
  const { status, error, retryDraw } = useDrawAttempt(group, options);
  if (status === 'failed') return <DrawFailure error={error} onRetry={retryDraw} />;
  return <DrawProgress group={group} isDrawn={status === 'drawn'} />;
}

export function DrawScreen({ route }: ScreenProps<'Draw'>): ReactElement {
  const { groupId, ...options } = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) => <DrawContent group={group} options={options} />}
    </GroupGate>
  );
}
