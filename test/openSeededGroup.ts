import { getRepositories } from '@/lib/groups/getRepositories';

import { type GroupSeed, seedGroup } from '../dev/seedGroup';
import { createInMemoryServer } from '../dev/server/createInMemoryServer';
import { createTestServices } from './createTestServices';
import { renderApp, tapButton } from './renderApp';

const DEFAULT_SEED = { name: 'Cousins', names: ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif', 'Farid'] };

async function createOrganizerPhone(seed: GroupSeed) {
  const server = createInMemoryServer();
  const services = createTestServices({ server });
  const group = await seedGroup(services, { ...DEFAULT_SEED, ...seed });
  const { groups } = getRepositories(services);
  return {
    server,
    services,
    group,
    groups,
    loadGroup: async () => (await groups.getGroup(group.id))!,
    /** Returns another phone on the same server, with the result of entering the join code. */
    async createMemberPhone() {
      const memberServices = createTestServices({ server });
      const { memberships } = getRepositories(memberServices);
      const preview = await memberships.findGroupByCode(group.joinCode!);
      return { services: memberServices, memberships, preview };
    },
  };
}

/** Renders the organizer's phone with one group and opens that group. */
export async function openSeededGroup(seed: GroupSeed = {}) {
  const phone = await createOrganizerPhone(seed);
  await renderApp(phone.services);
  await tapButton(/^Cousins, /);
  return phone;
}

/** Renders a phone that has claimed `name` in a multi-mode group and opens that group. */
export async function openGroupAsMember(seed: GroupSeed, name: string) {
  const { group, createMemberPhone } = await createOrganizerPhone({ ...seed, mode: 'multi' });
  const { services, memberships, preview } = await createMemberPhone();
  await memberships.claimName(preview, group.participants.find((entry) => entry.name === name)!.id);
  await renderApp(services);
  await tapButton(/^Cousins, /);
}
