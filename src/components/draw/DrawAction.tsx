import { type ReactElement, useState } from 'react';

import { useRemoveExclusions } from '@/components/exclusions/useRemoveExclusions';
import type { Group } from '@/lib/domain/types';
import { getUnclaimedParticipants } from '@/lib/draw/drawBlocker';
import { formatMorePeople } from '@/lib/draw/drawMessages';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import {
  getConfirmationContent,
  getImpossibleContent,
  getOfflineContent,
  getTooFewContent,
} from './drawSheetContent';
import { type DrawSheetContent, getHowDrawWorksContent } from './HowDrawWorksSheet';
import { useDrawAnalysis } from './useDrawAnalysis';
import { useNeedsConnection } from './useNeedsConnection';

interface SheetState {
  isVisible: boolean;
  isHelpShown?: boolean;
  /** The chosen action. It waits for the dismissal, so a double tap performs it once. */
  onDismissed?(): void;
}

/** The organizer's "Draw names" button, with its confirmation or the reason that it is dimmed. */
export function DrawAction({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const analysis = useDrawAnalysis(group);
  const needsConnection = useNeedsConnection(group);
  const removeExclusions = useRemoveExclusions(group.id);
  const [sheet, setSheet] = useState<SheetState>({ isVisible: false });

  function closeSheet(onDismissed?: () => void): void {
    setSheet((current) =>
      current.isVisible ? { ...current, isVisible: false, onDismissed } : current,
    );
  }
  const onClose = (): void => closeSheet();

  function getPresentation(): { reason: string | null; content: DrawSheetContent } {
    const groupId = group.id;
    if (needsConnection)
      return { reason: 'Connection needed', content: getOfflineContent(onClose) };

    if (analysis.status === 'tooFewParticipants') {
      const { missingParticipantCount } = analysis;
      return {
        reason: `Add ${formatMorePeople(missingParticipantCount)} to draw`,
        content: getTooFewContent(missingParticipantCount, onClose),
      };
    }

    if (analysis.status === 'impossible') {
      return {
        reason: 'No draw fits these exclusions',
        content: getImpossibleContent(analysis, {
          onRemoveExclusion: (exclusion, members) =>
            closeSheet(() => removeExclusions([exclusion], members)),
          onEditExclusions: () => closeSheet(() => navigation.navigate('Exclusions', { groupId })),
          onClose,
        }),
      };
    }

    const unclaimed = getUnclaimedParticipants(group);
    const allowUnclaimed = unclaimed.length > 0;
    return {
      reason: allowUnclaimed ? `Waiting for ${formatMorePeople(unclaimed.length)} to join` : null,
      content: getConfirmationContent(group, analysis, unclaimed, {
        onConfirm: () =>
          closeSheet(() =>
            navigation.navigate('Draw', { groupId, previousDrawId: null, allowUnclaimed }),
          ),
        onShowHelp: () => setSheet({ isVisible: true, isHelpShown: true }),
        onClose,
      }),
    };
  }

  const { reason, content } = getPresentation();
  const openSheet = (): void => setSheet({ isVisible: true });
  return (
    <>
      {reason !== null && (
        <Text aria-live="polite" variant="secondary" color="textMuted" className="text-center">
          {reason}
        </Text>
      )}
      <Button
        label="Draw names"
        icon="sparkles"
        variant={reason === null ? 'primary' : 'dimmed'}
        onPress={openSheet}
      />
      {/* Help replaces the content of this sheet, because iOS presents one modal at a time. */}
      <Sheet
        isVisible={sheet.isVisible}
        onClose={onClose}
        onDismissed={sheet.onDismissed}
        {...(sheet.isHelpShown ? getHowDrawWorksContent(openSheet) : content)}
      />
    </>
  );
}
