import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from './Services';

export const random: RandomSource = {
  createUuid: randomUUID,
  fillRandomBytes: getRandomValues,
};
