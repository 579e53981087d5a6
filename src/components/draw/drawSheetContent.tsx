import { MIN_PARTICIPANT_COUNT } from '@/lib/domain/limits';
import { formatCount } from '@/lib/domain/text';
import type { Exclusion, Group, Participant } from '@/lib/domain/types';
import type { ImpossibleDraw } from '@/lib/draw/analyzeDraw';
import {
  describeConflict,
  describeMostConstrained,
  describeRemedy,
  formatMorePeople,
  formatNames,
  IMPOSSIBLE_TITLE,
} from '@/lib/draw/drawMessages';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { IconCircle } from '@/ui/IconCircle';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';

import { Gift } from '@/components/reveal/Gift';
import { ForcedMatchNotice } from './ForcedMatchNotice';
import type { DrawSheetContent } from './HowDrawWorksSheet';
import type { GroupDrawAnalysis } from './useDrawAnalysis';

const ILLUSTRATION_SIZE = 64;

export function getOfflineContent(onClose: () => void): DrawSheetContent {
  return {
    illustration: (
      <IconCircle icon="cloud-offline-outline" tone="warning" size={ILLUSTRATION_SIZE} />
    ),
    title: 'Connection needed',
    message: 'Each match goes to its own phone, so connect to the internet and then draw.',
    footer: <Button label="Got it" variant="secondary" onPress={onClose} />,
  };
}

export function getTooFewContent(missingCount: number, onClose: () => void): DrawSheetContent {
  return {
    illustration: <IconCircle icon="person-add-outline" size={ILLUSTRATION_SIZE} />,
    title: `Add ${formatMorePeople(missingCount)}`,
    message: `A draw needs at least ${MIN_PARTICIPANT_COUNT} people. With fewer, everyone knows who has their name.`,
    footer: <Button label="Got it" variant="secondary" onPress={onClose} />,
  };
}

interface ImpossibleHandlers {
  onRemoveExclusion(exclusion: Exclusion, participants: Participant[]): void;
  onEditExclusions(): void;
  onClose(): void;
}

export function getImpossibleContent(
  analysis: ImpossibleDraw<Participant, Exclusion>,
  { onRemoveExclusion, onEditExclusions, onClose }: ImpossibleHandlers,
): DrawSheetContent {
  const { mostConstrained, blocking } = analysis;
  return {
    title: IMPOSSIBLE_TITLE,
    message: describeConflict(analysis),
    children: (
      <RowGroup>
        <Row
          leading={<Avatar name={mostConstrained.name} photo={mostConstrained.photo} />}
          title={describeMostConstrained(analysis)}
        />
        <Row
          leading={<IconCircle icon="bulb-outline" tone="success" />}
          title="How to fix it"
          subtitle={describeRemedy(analysis)}
        />
      </RowGroup>
    ),
    footer: (
      <>
        {blocking && (
          <Button
            label="Remove that exclusion"
            onPress={() => onRemoveExclusion(blocking.exclusion, blocking.participants)}
          />
        )}
        <Button
          label="Edit exclusions"
          variant={blocking ? 'secondary' : 'primary'}
          onPress={onEditExclusions}
        />
        {!blocking && <Button label="Not now" variant="ghost" onPress={onClose} />}
      </>
    ),
  };
}

interface ConfirmationHandlers {
  onConfirm(): void;
  onShowHelp(): void;
  onClose(): void;
}

export function getConfirmationContent(
  group: Group,
  analysis: GroupDrawAnalysis,
  unclaimed: readonly Participant[],
  { onConfirm, onShowHelp, onClose }: ConfirmationHandlers,
): DrawSheetContent {
  const { participants, joinRequests, revealStyle } = group;
  const hasUnclaimed = unclaimed.length > 0;
  return {
    // The warnings need its room on a small phone.
    illustration: !hasUnclaimed && joinRequests.length === 0 && (
      <Gift styleId={revealStyle} size={84} />
    ),
    title: `Draw names for ${formatCount(participants.length, 'person', 'people')}?`,
    message: 'This locks the people and exclusions.',
    children: (
      <>
        {hasUnclaimed && (
          <Notice
            icon="time-outline"
            tone="warning"
            title={`${formatNames(unclaimed)} ${unclaimed.length === 1 ? 'hasn’t' : 'haven’t'} joined yet`}
            message="They’re still in the draw, and can join later to see their match."
          />
        )}
        {joinRequests.length > 0 && (
          <Notice
            icon="hand-left-outline"
            tone="warning"
            title={`${formatNames(joinRequests)} asked to join`}
            message="Drawing now leaves them out. To include them, go back and approve them first."
          />
        )}
        <ForcedMatchNotice analysis={analysis} />
        <Button
          label="How the draw works"
          icon="help-circle-outline"
          variant="secondary"
          size="small"
          containerClassName="self-center"
          onPress={onShowHelp}
        />
      </>
    ),
    footer: (
      <>
        <Button
          label={hasUnclaimed ? 'Draw anyway' : 'Draw now'}
          icon="sparkles"
          onPress={onConfirm}
        />
        <Button label="Not yet" variant="ghost" onPress={onClose} />
      </>
    ),
  };
}
