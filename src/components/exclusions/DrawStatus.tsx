import type { ReactElement } from 'react';

import { ForcedMatchNotice } from '@/components/draw/ForcedMatchNotice';
import { useDrawAnalysis } from '@/components/draw/useDrawAnalysis';
import type { Group } from '@/lib/domain/types';
import {
  describeConflict,
  describeMostConstrained,
  describeRemedy,
  formatMorePeople,
  IMPOSSIBLE_TITLE,
} from '@/lib/draw/drawMessages';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import type { RemoveExclusions } from './useRemoveExclusions';

interface DrawStatusProps {
  group: Group;
  /** Null if the viewer cannot edit exclusions. */
  onRemove: RemoveExclusions | null;
}

/** Says whether a draw is possible with the exclusions of `group`, and if not, why and what helps. */
export function DrawStatus({ group, onRemove }: DrawStatusProps): ReactElement {
  const analysis = useDrawAnalysis(group);

  if (analysis.status === 'tooFewParticipants') {
    const missingPeople = formatMorePeople(analysis.missingParticipantCount);
    return <Notice icon="person-add-outline" title={`A draw needs ${missingPeople}`} />;
  }

  if (analysis.status === 'impossible') {
    const { blocking } = analysis;
    const cause = describeConflict(analysis);
    const isIsolated = analysis.availableReceivers.length === 0;
    return (
      <Notice
        icon="alert-circle"
        tone="danger"
        title={IMPOSSIBLE_TITLE}
        message={isIsolated ? cause : `${cause} ${describeMostConstrained(analysis)}.`}
      >
        {group.viewer.isOrganizer && (
          <Text variant="secondaryStrong" color="danger" className="pl-8">
            {describeRemedy(analysis)}
          </Text>
        )}
        {blocking && onRemove && (
          <Button
            label="Remove that exclusion"
            variant="secondary"
            size="small"
            onPress={() => onRemove([blocking.exclusion], blocking.participants)}
          />
        )}
      </Notice>
    );
  }

  return (
    <>
      {group.status === 'drawn' ? (
        <Notice icon="lock-closed" title="Names are drawn" message="Exclusions can’t change now." />
      ) : (
        <Notice icon="checkmark-circle" tone="success" title="A draw is possible" />
      )}
      <ForcedMatchNotice analysis={analysis} />
    </>
  );
}
