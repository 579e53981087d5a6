import type { Page } from '@playwright/test';

import type {} from '../../dev/devApi';
import type { GroupSeed } from '../../dev/seedGroup';
import { openApp, openGroup } from './phone';

export const SIX_NAMES = ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif', 'Farid'];

/** Stores a group on the phone of `page`, where the app must be open, and returns it. */
export function seedGroup(page: Page, seed: GroupSeed) {
  return page.evaluate((pageSeed) => giftwinkDev.seedGroup(pageSeed), seed);
}

/** Launches the app with one group, opens that group and returns it. */
export async function openSeededGroup(page: Page, seed: GroupSeed, serverUrl?: string) {
  await openApp(page, serverUrl);
  const group = await seedGroup(page, { names: SIX_NAMES, ...seed });
  await openGroup(page, group.name);
  return group;
}

/** Claims `name` for the phone of `page` without going through the screens. */
export function claimName(page: Page, joinCode: string | null, name: string) {
  return page.evaluate(
    async (claim) => {
      const { memberships } = giftwinkDev.repositories;
      const preview = await memberships.findGroupByCode(claim.joinCode ?? '');
      const participant = preview.unclaimedParticipants.find((entry) => entry.name === claim.name);
      await memberships.claimName(preview, participant?.id ?? '');
    },
    { joinCode, name },
  );
}

/** Draws or redraws on the organizer's phone without going through the screens. */
export function drawNames(page: Page, groupId: string) {
  return page.evaluate(async (id) => {
    const { groups, sync } = giftwinkDev.repositories;
    await sync.syncGroups();
    const previousDrawId = (await groups.getGroup(id))?.drawId ?? null;
    await groups.drawNames(id, { previousDrawId, allowUnclaimed: true });
  }, groupId);
}
