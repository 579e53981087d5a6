import { randomUUID } from 'node:crypto';

import { createCycle, describeContract, expect, getData, getOutcome, test } from './fixtures';

describeContract(() => {
  test('returns only the match of the caller, with its wishes', async ({ group }) => {
    const { ana, ben, ids, params } = group;
    const fetchMatch = (caller = ana) => caller.GET('/groups/{id}/assignment', { params });
    const body = { wishItems: ['Socks'] };
    await getData(
      ben.PUT('/participants/{id}/wishlist', { params: { path: { id: ids.ben } }, body }),
    );
    expect(await getOutcome(fetchMatch())).toBe('409 not_drawn');

    const { drawId } = await getData(group.submitDraw());

    expect([await getData(fetchMatch(ana)), await getData(fetchMatch(ben))]).toEqual([
      { drawId, receiver: { id: ids.ben, name: 'Ben', photoId: null, wishItems: ['Socks'] } },
      { drawId, receiver: { id: ids.cleo, name: 'Cleo', photoId: null, wishItems: [] } },
    ]);
  });

  test('ignores a repeated drawId and refuses a stale previousDrawId', async ({ group }) => {
    const { ana, ids, params, submitDraw } = group;
    const drawId = randomUUID();
    const assignments = createCycle([ids.ana, ids.cleo, ids.ben]);
    await getData(submitDraw({ drawId }));

    expect(await getOutcome(submitDraw({ drawId, assignments }))).toBe('200');
    expect(await getOutcome(submitDraw({ assignments }))).toBe('409 stale_draw');
    expect((await getData(ana.GET('/groups/{id}/assignment', { params }))).receiver.name).toBe(
      'Ben',
    );
  });

  test('refuses a batch that is not a valid draw of the group', async ({ group }) => {
    const { ana, ids, params, submitDraw } = group;
    const submitCycles = (...cycles: string[][]) =>
      getOutcome(submitDraw({ assignments: cycles.flatMap(createCycle) }));
    const exclusions = [{ id: randomUUID(), aId: ids.ben, bId: ids.ana }];

    expect(await submitCycles([ids.ana, ids.ben], [ids.cleo])).toBe('422 invalid_draw');
    expect(await submitCycles([ids.ana, ids.ben])).toBe('422 invalid_draw');
    expect(await submitCycles([ids.ana, ids.ben, randomUUID()])).toBe('409 group_changed');
    expect(await getOutcome(submitDraw({ allowUnclaimed: false }))).toBe(
      '409 unclaimed_participants',
    );
    await getData(ana.POST('/groups/{id}/exclusions', { params, body: { exclusions } }));
    expect(await getOutcome(submitDraw())).toBe('409 group_changed');
    expect((await getData(group.fetchGroup())).status).toBe('setup');
  });

  test('freezes participants and exclusions', async ({ group }) => {
    const { ana, id, ids, params } = group;
    await getData(group.submitDraw());

    const outcomes = await Promise.all([
      getOutcome(group.addParticipants([{ id: randomUUID(), name: 'Dev' }])),
      getOutcome(ana.POST('/groups/{id}/exclusions', { params, body: { exclusions: [] } })),
      getOutcome(
        ana.DELETE('/groups/{id}/participants/{participantId}', {
          params: { path: { id, participantId: ids.cleo } },
        }),
      ),
    ]);

    expect(outcomes).toEqual(Array(3).fill('409 group_frozen'));
  });

  test('scopes seen to one drawId', async ({ group }) => {
    const drawId = randomUUID();
    const params = { path: { id: group.ids.ben } };
    async function markSeen(): Promise<boolean | undefined> {
      await getData(group.ben.PUT('/participants/{id}/seen', { params, body: { drawId } }));
      return (await getData(group.fetchGroup())).participants[1]?.seen;
    }
    await getData(group.submitDraw({ drawId }));
    expect(await markSeen()).toBe(true);

    await getData(group.submitDraw({ previousDrawId: drawId }));

    expect(await markSeen()).toBe(false);
  });
});
