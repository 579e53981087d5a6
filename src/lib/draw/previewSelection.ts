import { LIMITS } from '@/lib/domain/limits';
import type { ExclusionPair } from '@/lib/domain/types';

import { analyzeDraw, type DrawAnalysis } from './analyzeDraw';
import { getMissingPairs } from './households';

export type SelectionPreview<Person> =
  | { status: 'incomplete' | 'alreadyExcluded' | 'overLimit' }
  | { status: 'valid'; analysis: DrawAnalysis<Person, ExclusionPair> };

/** Determines the effect of excluding every pair among `selectedIds`, without storing anything. */
export function previewSelection<Person extends { id: string }>(
  participants: readonly Person[],
  exclusions: readonly ExclusionPair[],
  selectedIds: readonly string[],
): SelectionPreview<Person> {
  if (selectedIds.length < 2) return { status: 'incomplete' };
  const missingPairs = getMissingPairs(selectedIds, exclusions);
  if (missingPairs.length === 0) return { status: 'alreadyExcluded' };
  if (exclusions.length + missingPairs.length > LIMITS.exclusionCount)
    return { status: 'overLimit' };
  return { status: 'valid', analysis: analyzeDraw(participants, exclusions.concat(missingPairs)) };
}
