import { randomUUID } from 'node:crypto';

import { getExpiresAt } from '@/lib/domain/expiry';

import {
  createCaller,
  createGroupRequest,
  describeContract,
  DETAILS,
  expect,
  getData,
  getOutcome,
  test,
} from './fixtures';

const createEntry = (name: string) => ({ id: randomUUID(), name });
const createEntries = (count: number) =>
  Array.from({ length: count }, (_, index) => createEntry(`Person ${index}`));

describeContract(() => {
  test('returns the whole group to a member', async ({ group }) => {
    const { id, joinCode, ids } = group;

    const data = await getData(group.fetchGroup(group.ben));

    expect(data).toEqual({
      ...DETAILS,
      id,
      joinCode,
      status: 'setup',
      createdAt: expect.any(String),
      expiresAt: expect.any(String),
      drawId: null,
      drawnAt: null,
      participants: [
        { id: ids.ana, name: 'Ana', isClaimed: true, photoId: null, seen: false },
        { id: ids.ben, name: 'Ben', isClaimed: true, photoId: null, seen: false },
        { id: ids.cleo, name: 'Cleo', isClaimed: false, photoId: null, seen: false },
      ],
      exclusions: [],
      joinRequests: [],
      viewer: { isOrganizer: false, participantId: ids.ben },
    });
    expect(new Date(data.expiresAt).toISOString()).toBe(
      getExpiresAt(DETAILS.exchangeDate, data.createdAt),
    );
  });

  test('returns only a summary for the join code', async ({ server, group }) => {
    const params = { path: { code: group.joinCode } };

    expect(await getData(createCaller(server).GET('/groups/by-code/{code}', { params }))).toEqual({
      ...DETAILS,
      id: group.id,
      status: 'setup',
      createdAt: expect.any(String),
      expiresAt: expect.any(String),
      participantCount: 3,
      unclaimedParticipants: [{ id: group.ids.cleo, name: 'Cleo' }],
    });
  });

  test('returns the first group for a repeated create', async ({ server }) => {
    const caller = createCaller(server);
    const body = createGroupRequest(caller.deviceId);
    const expectedGroup = await getData(caller.POST('/groups', { body }));

    const repeatedBody = { ...createGroupRequest(caller.deviceId), id: body.id, name: 'Other' };

    expect(await getData(caller.POST('/groups', { body: repeatedBody }))).toEqual(expectedGroup);
    expect(await getOutcome(createCaller(server).POST('/groups', { body }))).toBe(
      '401 unauthorized',
    );
  });

  test('refuses a join code that is taken', async ({ server, group }) => {
    const body = { ...createGroupRequest(randomUUID()), joinCode: group.joinCode };

    expect(await getOutcome(createCaller(server).POST('/groups', { body }))).toBe(
      '409 join_code_taken',
    );
  });

  test('refuses invalid details and names the field', async ({ group: { ana, params } }) => {
    const invalidFields = { name: ' ', budgetAmount: 10_001, exchangeDate: '2020-12-24' };

    for (const [field, value] of Object.entries(invalidFields)) {
      const body = { ...DETAILS, [field]: value };
      const { error } = await ana.PATCH('/groups/{id}', { params, body });
      expect(error).toMatchObject({ code: 'invalid_request', field });
    }
  });

  test('expires a group 90 days after its creation at the latest', async ({ group }) => {
    const body = { ...DETAILS, exchangeDate: '2999-12-24' };

    const data = await getData(group.ana.PATCH('/groups/{id}', { params: group.params, body }));

    expect(new Date(data.expiresAt).toISOString()).toBe(
      getExpiresAt(body.exchangeDate, data.createdAt),
    );
  });

  test('refuses the changes of a member and the reads of an outsider', async ({
    server,
    group,
  }) => {
    const { ben, params } = group;

    const outcomes = await Promise.all([
      getOutcome(ben.PATCH('/groups/{id}', { params, body: DETAILS })),
      getOutcome(ben.DELETE('/groups/{id}', { params })),
      getOutcome(group.addParticipants([createEntry('Dev')], ben)),
      getOutcome(group.submitDraw({}, ben)),
    ]);

    expect(outcomes).toEqual(Array(4).fill('403 forbidden'));
    expect(await getOutcome(group.fetchGroup(createCaller(server)))).toBe('401 unauthorized');
  });

  for (const cause of ['deleted', 'expired']) {
    test(`does not find a group that is ${cause}`, async ({ server, group }) => {
      const { ana, ben, params, joinCode } = group;

      if (cause === 'deleted') await getData(ana.DELETE('/groups/{id}', { params }));
      else await server.expireGroup(group.id);

      const lookup = ben.GET('/groups/by-code/{code}', { params: { path: { code: joinCode } } });
      expect(await getOutcome(lookup)).toBe('404 group_not_found');
      expect(await getOutcome(group.fetchGroup(ben))).toBe('404 group_not_found');
    });
  }

  test('normalizes names, and ignores a repeated batch', async ({ group }) => {
    const batch = [createEntry('  Jose\u0301   Luis '), createEntry('🎁'.repeat(30))];
    await getData(group.addParticipants(batch));

    const { participants } = await getData(group.addParticipants(batch));

    expect(participants.slice(3).map(({ name }) => name)).toEqual(['José Luis', '🎁'.repeat(30)]);
  });

  test('refuses a whole batch for one duplicate name', async ({ group }) => {
    for (const names of [
      ['Dev', 'BEN'],
      ['José', 'JOSE\u0301'],
      ['Straße', 'STRASSE'],
    ]) {
      expect(await getOutcome(group.addParticipants(names.map(createEntry)))).toBe(
        '409 duplicate_name',
      );
    }
    expect((await getData(group.fetchGroup())).participants).toHaveLength(3);
  });

  test('accepts 300 participants and 10,000 exclusions, and no more', async ({ group }) => {
    const { ana, params } = group;
    const { participants } = await getData(group.addParticipants(createEntries(297)));
    const pairs = participants.flatMap(({ id: aId }, index) =>
      participants.slice(index + 1).map(({ id: bId }) => ({ id: randomUUID(), aId, bId })),
    );
    const addExclusions = (exclusions: typeof pairs) =>
      ana.POST('/groups/{id}/exclusions', { params, body: { exclusions } });

    expect(await getOutcome(addExclusions(pairs.slice(0, 10_000)))).toBe('200');
    expect([
      (await group.addParticipants([createEntry('Dev')])).error,
      (await addExclusions(pairs.slice(-1))).error,
    ]).toMatchObject([
      { code: 'limit_exceeded', field: 'participants' },
      { code: 'limit_exceeded', field: 'exclusions' },
    ]);
  });

  test('renames a participant unless the name is taken', async ({ group: { ana, id, ids } }) => {
    const renameBen = (name: string) =>
      ana.PATCH('/groups/{id}/participants/{participantId}', {
        params: { path: { id, participantId: ids.ben } },
        body: { name },
      });

    expect(await getOutcome(renameBen('cleo'))).toBe('409 duplicate_name');
    expect((await getData(renameBen('BEN'))).participants[1]?.name).toBe('BEN');
  });

  test('stores a pair once, and removes it by id', async ({ group: { ana, params, ids } }) => {
    const exclusion = { id: randomUUID(), aId: ids.ana, bId: ids.ben };
    const exclusions = [exclusion, { id: randomUUID(), aId: ids.ben, bId: ids.ana }];
    const exclusionIds = [exclusion.id, randomUUID()];

    const added = await getData(
      ana.POST('/groups/{id}/exclusions', { params, body: { exclusions } }),
    );
    const removed = await getData(
      ana.POST('/groups/{id}/exclusions/remove', { params, body: { exclusionIds } }),
    );

    expect([added.exclusions, removed.exclusions]).toEqual([[exclusion], []]);
  });

  test('deletes a participant with their exclusions and their claim', async ({ group }) => {
    const { ana, ben, id, ids, params } = group;
    const exclusions = [{ id: randomUUID(), aId: ids.cleo, bId: ids.ben }];
    await getData(ana.POST('/groups/{id}/exclusions', { params, body: { exclusions } }));

    const data = await getData(
      ana.DELETE('/groups/{id}/participants/{participantId}', {
        params: { path: { id, participantId: ids.ben } },
      }),
    );

    expect(data).toMatchObject({
      participants: [{ name: 'Ana' }, { name: 'Cleo' }],
      exclusions: [],
    });
    const wishlist = ben.GET('/participants/{id}/wishlist', { params: { path: { id: ids.ben } } });
    expect(await getOutcome(wishlist)).toBe('403 claim_revoked');
  });
});
