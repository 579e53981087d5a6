import { memoizeByIdentity } from '@/lib/memoizeByIdentity';

import { createRepositories } from './createRepositories';

/** Returns the one instance for `services`, which the views and the background task share. */
export const getRepositories = memoizeByIdentity(createRepositories);
