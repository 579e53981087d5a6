import type { ReactElement } from 'react';

import { ParticipantGate } from '@/components/group/ParticipantGate';
import { ParticipantEditor } from '@/components/participant/ParticipantEditor';
import type { ScreenProps } from '@/navigation/routes';

export function ParticipantEditorScreen({ route }: ScreenProps<'ParticipantEditor'>): ReactElement {
  return (
    <ParticipantGate {...route.params}>
      {(group, participant) => <ParticipantEditor group={group} participant={participant} />}
    </ParticipantGate>
  );
}
