import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { useDrawAnalysis, type GroupDrawAnalysis } from '@/components/draw/useDrawAnalysis';
import { getMessageForCode } from '@/lib/domain/errors';
import type { Group, Participant } from '@/lib/domain/types';
import { formatNames, summarizeConflict } from '@/lib/draw/drawMessages';
import { previewSelection, type SelectionPreview } from '@/lib/draw/previewSelection';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

interface SelectionWarningProps {
  preview: SelectionPreview<Participant>;
  /** The analysis without the selection. */
  current: GroupDrawAnalysis;
}

function SelectionWarning({ preview, current }: SelectionWarningProps): ReactElement | null {
  if (preview.status === 'alreadyExcluded') {
    return <Notice icon="information-circle" message="They’re already kept apart." />;
  }
  if (preview.status === 'overLimit') {
    const message = `${getMessageForCode('exclusion_limit')} Pick fewer people.`;
    return <Notice icon="alert-circle" tone="danger" message={message} />;
  }
  if (preview.status !== 'valid') return null;

  const { analysis } = preview;
  if (analysis.status === 'impossible') {
    const isNew = current.status !== 'impossible';
    return (
      <Notice
        icon="alert-circle"
        tone="danger"
        title={isNew ? 'This would make a draw impossible' : 'A draw is already impossible'}
        message={summarizeConflict(analysis)}
      />
    );
  }
  const forcesMatch =
    analysis.status === 'possible' &&
    current.status === 'possible' &&
    analysis.forcedPairs.length > current.forcedPairs.length;
  if (!forcesMatch) return null;
  return (
    <Notice
      icon="eye-outline"
      tone="warning"
      message="This leaves some people only one possible match, so it would be no secret."
    />
  );
}

interface SelectionFooterProps {
  group: Group;
  selection: Participant[];
  isSaving: boolean;
  onSave(): void;
}

/** The picker's main action, below the selected names and their effect on the draw. */
export function SelectionFooter({
  group,
  selection,
  isSaving,
  onSave,
}: SelectionFooterProps): ReactElement {
  const { participants, exclusions } = group;
  const current = useDrawAnalysis(group);
  // Deferred, so that a checkbox is painted before the matching runs.
  const deferredSelection = useDeferredValue(selection);
  const preview = useMemo(
    () =>
      previewSelection(
        participants,
        exclusions,
        deferredSelection.map(({ id }) => id),
      ),
    [participants, exclusions, deferredSelection],
  );

  return (
    <>
      <SelectionWarning preview={preview} current={current} />
      <Text variant="secondary" color="textMuted" numberOfLines={2} className="text-center">
        {selection.length === 0 ? 'Pick at least 2 people' : formatNames(selection)}
        {selection.length === 1 && ' and who else?'}
      </Text>
      <Button
        label="Keep apart"
        isDisabled={selection.length < 2 || preview.status !== 'valid'}
        isLoading={isSaving}
        onPress={onSave}
      />
    </>
  );
}
