import type { Services } from '@/lib/device/Services';
import type { Group } from '@/lib/domain/types';
import type { Repositories } from '@/lib/groups/GroupRepository';

import type { GroupSeed } from './seedGroup';
import type { StandInControls } from './standIns/createStandIns';

/** What the dev entry exposes to end-to-end tests and to the browser's console. */
interface DevApi {
  services: Services;
  repositories: Repositories;
  controls: StandInControls;
  seedGroup(seed: GroupSeed): Promise<Group>;
}

declare global {
  var giftwinkDev: DevApi;
}
