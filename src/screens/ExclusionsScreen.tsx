import { type ReactElement, useState } from 'react';

import { HowDrawWorksSheet } from '@/components/draw/HowDrawWorksSheet';
import { useNeedsConnection } from '@/components/draw/useNeedsConnection';
import { ExclusionList } from '@/components/exclusions/ExclusionList';
import { GroupGate } from '@/components/group/GroupGate';
import type { Group } from '@/lib/domain/types';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Screen, ScreenHeader } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { hideToast } from '@/ui/toast';

function ExclusionsContent({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const needsConnection = useNeedsConnection(group);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const canEdit = group.viewer.isOrganizer && group.status === 'setup';

  const footer = canEdit && (
    <>
      {needsConnection && (
        <Text variant="secondary" color="textMuted" className="text-center">
          Connection needed
        </Text>
      )}
      <Button
        label="Keep people apart"
        icon="add"
        isDisabled={needsConnection || group.participants.length < 2}
        onPress={() => {
          hideToast();
          navigation.navigate('ExclusionPicker', { groupId: group.id });
        }}
      />
    </>
  );
  const helpButton = (
    <IconButton icon="help" label="How the draw works" onPress={() => setIsHelpVisible(true)} />
  );
  return (
    <Screen header={<ScreenHeader title="Exclusions" trailing={helpButton} />} footer={footer}>
      <ExclusionList group={group} isEditable={canEdit && !needsConnection} />
      <HowDrawWorksSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </Screen>
  );
}

export function ExclusionsScreen({ route }: ScreenProps<'Exclusions'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId}>
      {(group) => <ExclusionsContent group={group} />}
    </GroupGate>
  );
}
