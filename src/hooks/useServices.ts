import { createContext, use } from 'react';

import type { Services } from '@/lib/device/Services';
import type { Repositories } from '@/lib/groups/GroupRepository';

interface Dependencies {
  services: Services;
  repositories: Repositories;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('DependenciesContext has no provider above this component');
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useRepositories(): Repositories {
  return useDependencies().repositories;
}
