import * as fc from 'fast-check';

import { advanceTimers, installFakeTimers, runUntilSettled } from '../../../../test/fakeTimers';
import { readGroup, type Interceptor } from '../../../../test/groups/createTestPhone';
import {
  createMultiModeGroup,
  dropResponse,
  failRequest,
  getStoredParticipant,
} from '../../../../test/groups/multiMode';

const NETWORKS = {
  healthy: (_request, forwardRequest) => forwardRequest(),
  failing: failRequest,
  lossy: dropResponse,
  slow: async (_request, forwardRequest) => {
    const response = await forwardRequest();
    await new Promise((resolve) => setTimeout(resolve, 700));
    return response;
  },
} satisfies Record<string, Interceptor>;

const STEP_NAMES = [
  'addWish',
  'togglePhoto',
  'toggleOnline',
  'addParticipant',
  'closeSockets',
  'advanceTime',
] as const;

const stepsArbitrary = fc.array(
  fc.record({
    stepName: fc.constantFrom(...STEP_NAMES),
    network: fc.constantFrom(...Object.values<Interceptor>(NETWORKS)),
  }),
  { minLength: 5, maxLength: 25 },
);

installFakeTimers();

it('converges without a manual sync after any sequence of edits and network faults', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const group = await createMultiModeGroup();
    const { server, organizer, groupId, ids } = group;
    const ben = await group.claimName('Ben');
    const { connectivity, controls, photoStore } = ben.services;
    const items: string[] = [];
    let hasPhoto = false;
    let network: Interceptor = NETWORKS.healthy;
    ben.intercept(/./, (request, forwardRequest) => network(request, forwardRequest));
    const stopUpdates = ben.sync.startLiveUpdates();
    const actions: Record<(typeof STEP_NAMES)[number], (index: number) => unknown> = {
      addWish(index) {
        items.push(`Wish ${index}`);
        return ben.groups.saveWishList(groupId, ids.Ben, { items, draft: '' });
      },
      togglePhoto() {
        hasPhoto = !hasPhoto;
        return ben.groups.setPhoto(groupId, ids.Ben, hasPhoto ? 'file:///ben.jpg' : null);
      },
      toggleOnline: () => controls.setOnline(!connectivity.isOnline()),
      addParticipant: (index) => organizer.groups.addParticipants(groupId, [`Person ${index}`]),
      closeSockets: () => server.openSockets.forEach((socket) => socket.close()),
      advanceTime: () => advanceTimers(1000),
    };

    for (const [index, step] of steps.entries()) {
      network = step.network;
      await runUntilSettled(Promise.resolve(actions[step.stepName](index)));
    }
    network = NETWORKS.healthy;
    if (!connectivity.isOnline()) controls.setOnline(true);
    await advanceTimers(20_000);
    stopUpdates();

    const { wishItems, photo } = getStoredParticipant(group, 'Ben');
    const { participants } = await readGroup(ben, groupId);
    expect([wishItems, photo !== null]).toEqual([items, hasPhoto]);
    expect(participants).toHaveLength(server.groups.get(groupId)!.participants.length);
    expect(participants[1]?.photo?.uri).toBe(
      photo ? `${server.baseUrl}/photos/${photo.id}` : undefined,
    );
    expect(await photoStore.listFileNames()).toEqual([]);
  });

  await fc.assert(property, { numRuns: 50 });
}, 60_000);
