import { addDays } from 'date-fns/addDays';

import type { Services } from '@/lib/device/Services';
import { toCalendarDate } from '@/lib/domain/dates';
import type { Group, GroupDetails, GroupMode } from '@/lib/domain/types';
import { getRepositories } from '@/lib/groups/getRepositories';

export interface GroupSeed extends Partial<Omit<GroupDetails, 'exchangeDate'>> {
  mode?: GroupMode;
  daysUntilExchange?: number;
  /** Multi mode: claimed by this phone and added before `names`. */
  organizerName?: string;
  names?: readonly string[];
  /** Every pair of names within a household is excluded. */
  households?: readonly (readonly string[])[];
  wishes?: Record<string, string[]>;
  isDrawn?: boolean;
  seenNames?: readonly string[];
}

/** Stores a sample group through the repositories, and returns it. */
export async function seedGroup(services: Services, seed: GroupSeed): Promise<Group> {
  const { groups } = getRepositories(services);
  const id = services.random.createUuid();

  async function loadGroup(): Promise<Group> {
    const group = await groups.getGroup(id);
    if (!group) throw new Error(`Seeded group ${id} is missing`);
    return group;
  }

  await groups.createGroup({
    id,
    name: seed.name ?? 'Cousins',
    budgetAmount: seed.budgetAmount ?? 25,
    currency: seed.currency ?? 'EUR',
    exchangeDate: toCalendarDate(addDays(services.clock.getNow(), seed.daysUntilExchange ?? 12)),
    revealStyle: seed.revealStyle ?? 'starryNight',
    mode: seed.mode ?? 'single',
    organizerName: seed.organizerName ?? null,
  });
  if (seed.names?.length) await groups.addParticipants(id, seed.names);

  const { participants } = await loadGroup();
  const idsByName = new Map(participants.map((participant) => [participant.name, participant.id]));
  function getId(name: string): string {
    const participantId = idsByName.get(name);
    if (participantId === undefined) throw new Error(`Seed has no participant named "${name}"`);
    return participantId;
  }

  const pairs = (seed.households ?? []).flatMap((names) =>
    names.flatMap((name, index) =>
      names.slice(index + 1).map((otherName) => ({ aId: getId(name), bId: getId(otherName) })),
    ),
  );
  if (pairs.length > 0) await groups.addExclusions(id, pairs);
  for (const [name, items] of Object.entries(seed.wishes ?? {})) {
    await groups.saveWishList(id, getId(name), { items, draft: '' });
  }
  if (seed.isDrawn) {
    await groups.drawNames(id, { previousDrawId: null, allowUnclaimed: true });
    const { drawId } = await loadGroup();
    for (const name of seed.seenNames ?? []) await groups.markSeen(id, getId(name), drawId ?? '');
  }
  return loadGroup();
}
