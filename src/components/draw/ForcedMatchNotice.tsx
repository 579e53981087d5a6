import type { ReactElement } from 'react';

import { describeForcedPairs } from '@/lib/draw/drawMessages';
import { Notice } from '@/ui/Notice';

import type { GroupDrawAnalysis } from './useDrawAnalysis';

/** Renders nothing unless the exclusions force a match. */
export function ForcedMatchNotice({
  analysis,
}: {
  analysis: GroupDrawAnalysis;
}): ReactElement | null {
  if (analysis.status !== 'possible' || analysis.forcedPairs.length === 0) return null;
  return (
    <Notice
      icon="eye-outline"
      tone="warning"
      title="Some matches will be no secret"
      message={describeForcedPairs(analysis)}
    />
  );
}
