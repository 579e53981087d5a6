import type { Services } from '@/lib/device/Services';

import { createRepositories } from './createRepositories';
import type { Repositories } from './GroupRepository';

const repositoriesByServices = new WeakMap<Services, Repositories>();

/** Returns the one instance that the views and the background task share. */
export function getRepositories(services: Services): Repositories {
  const repositories = repositoriesByServices.get(services) ?? createRepositories(services);
  repositoriesByServices.set(services, repositories);
  return repositories;
}
