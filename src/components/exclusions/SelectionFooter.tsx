import { type ComponentProps, type ReactElement, useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useDrawAnalysis, type GroupDrawAnalysis } from '@/components/draw/useDrawAnalysis';
import { getMessageForCode } from '@/lib/domain/errors';
import type { Group, Participant } from '@/lib/domain/types';
import { formatNames, summarizeConflict } from '@/lib/draw/drawMessages';
import { previewSelection, type SelectionPreview } from '@/lib/draw/previewSelection';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

/** Below this window height, in units of the font scale, details would crowd out the list. */
const MIN_DETAILED_HEIGHT = 520;

/** `current` is the analysis without the selection. */
function getWarning(
  preview: SelectionPreview<Participant>,
  current: GroupDrawAnalysis,
): ComponentProps<typeof Notice> | null {
  if (preview.status === 'alreadyExcluded') {
    return { icon: 'information-circle', title: 'They’re already kept apart' };
  }
  if (preview.status === 'overLimit') {
    const title = getMessageForCode('exclusion_limit');
    return { icon: 'alert-circle', tone: 'danger', title, message: 'Pick fewer people.' };
  }
  if (preview.status !== 'valid') return null;

  const { analysis } = preview;
  if (analysis.status === 'impossible') {
    const isNew = current.status !== 'impossible';
    const title = isNew ? 'This would make a draw impossible' : 'A draw is already impossible';
    return { icon: 'alert-circle', tone: 'danger', title, message: summarizeConflict(analysis) };
  }
  const forcesMatch =
    analysis.status === 'possible' &&
    current.status === 'possible' &&
    analysis.forcedPairs.length > current.forcedPairs.length;
  if (!forcesMatch) return null;
  return {
    icon: 'eye-outline',
    tone: 'warning',
    title: 'A match would be no secret',
    message: 'Two people could only draw each other.',
  };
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

  const warning = getWarning(preview, current);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isCompact = isKeyboardVisible || height / fontScale < MIN_DETAILED_HEIGHT;

  return (
    <>
      {warning && <Notice {...warning} message={isCompact ? undefined : warning.message} />}
      {!(warning && isCompact) && (
        <Text
          variant="secondary"
          color="textMuted"
          numberOfLines={isCompact ? 1 : 2}
          className="text-center"
        >
          {selection.length === 0 ? 'Pick at least 2 people' : formatNames(selection)}
          {selection.length === 1 && ' and who else?'}
        </Text>
      )}
      <Button
        label="Keep apart"
        isDisabled={selection.length < 2 || preview.status !== 'valid'}
        isLoading={isSaving}
        onPress={onSave}
      />
    </>
  );
}
