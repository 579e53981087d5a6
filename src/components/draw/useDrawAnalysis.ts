import { useMemo } from 'react';

import type { Exclusion, Group, Participant } from '@/lib/domain/types';
import { analyzeDraw, type DrawAnalysis } from '@/lib/draw/analyzeDraw';

export type GroupDrawAnalysis = DrawAnalysis<Participant, Exclusion>;

export function useDrawAnalysis({ participants, exclusions }: Group): GroupDrawAnalysis {
  return useMemo(() => analyzeDraw(participants, exclusions), [participants, exclusions]);
}
