import * as fc from 'fast-check';

import { createConstraints, listIndexPairs } from './constraints';

export const PROPERTY_OPTIONS = { seed: 20261224, numRuns: 500 };

/** 3 to 8 participants, with each pair excluded at one probability of 0 to 80% for the group. */
export const constraintsArbitrary = fc
  .record({
    participantCount: fc.integer({ min: 3, max: 8 }),
    threshold: fc.noBias(fc.integer({ min: 0, max: 80 })),
    pairValues: fc.array(fc.noBias(fc.nat(99)), { minLength: 28, maxLength: 28 }),
  })
  .map(({ participantCount, threshold, pairValues }) =>
    createConstraints(
      participantCount,
      listIndexPairs(participantCount).filter((_, index) => pairValues[index]! < threshold),
    ),
  );
