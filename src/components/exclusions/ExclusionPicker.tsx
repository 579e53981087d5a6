import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useServices';
import type { Group } from '@/lib/domain/types';
import { getMissingPairs } from '@/lib/draw/households';
import { useAppNavigation } from '@/navigation/routes';
import { Screen, ScreenHeader } from '@/ui/Screen';

import { ParticipantChecklist } from './ParticipantChecklist';
import { SelectionFooter } from './SelectionFooter';

/** Excludes every pair among the selected participants of `group`. */
export function ExclusionPicker({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const { groups } = useRepositories();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  // Frozen from the save on, so that the closing screen does not report its own pairs as existing.
  const [groupBeforeSave, setGroupBeforeSave] = useState<Group | null>(null);
  const selection = useMemo(
    () => group.participants.filter(({ id }) => selectedIds.has(id)),
    [group.participants, selectedIds],
  );

  const toggleParticipant = useCallback((participantId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(participantId)) nextIds.add(participantId);
      return nextIds;
    });
  }, []);

  const { run: addExclusions } = useAction(() => {
    const participantIds = selection.map(({ id }) => id);
    return groups.addExclusions(group.id, getMissingPairs(participantIds, group.exclusions));
  });

  async function saveSelection(): Promise<void> {
    setGroupBeforeSave(group);
    if (!(await addExclusions())) setGroupBeforeSave(null);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title="Keep people apart" />}
      footer={
        <SelectionFooter
          group={groupBeforeSave ?? group}
          selection={selection}
          isSaving={groupBeforeSave !== null}
          onSave={saveSelection}
        />
      }
    >
      <ParticipantChecklist
        participants={group.participants}
        selectedIds={selectedIds}
        onToggle={toggleParticipant}
      />
    </Screen>
  );
}
