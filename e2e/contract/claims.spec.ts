import { randomUUID } from 'node:crypto';

import {
  createCaller,
  describeContract,
  expect,
  getData,
  getOutcome,
  test,
  type Caller,
} from './fixtures';

interface JoinableGroup {
  id: string;
  joinCode: string;
  ana: Caller;
}

function createJoinRequest({ id, joinCode, ana }: JoinableGroup, caller: Caller, name = 'Dev') {
  const requestId = randomUUID();
  const path = '/groups/{id}/join-requests/{requestId}';
  const params = { path: { id, requestId } };
  const body = { id: requestId, joinCode, deviceId: caller.deviceId, name };
  return {
    requestId,
    send: () => caller.POST('/groups/{id}/join-requests', { params: { path: { id } }, body }),
    read: (reader = caller) => reader.GET(path, { params }),
    decide: (decision: 'approved' | 'declined') => ana.PUT(path, { params, body: { decision } }),
    withdraw: () => caller.DELETE(path, { params }),
  };
}

describeContract(() => {
  test('gives a name to one of several simultaneous claims', async ({ server, group }) => {
    const callers = Array.from({ length: 4 }, () => createCaller(server));

    const outcomes = await Promise.all(
      callers.map((caller) => getOutcome(group.claimName(caller, group.ids.cleo))),
    );

    expect(outcomes.sort()).toEqual(['200', ...Array(3).fill('409 already_claimed')]);
  });

  test('accepts a repeated claim, and no second name from that phone', async ({
    server,
    group,
  }) => {
    const { ben, ids, claimName } = group;
    const otherSecret = createCaller(server, ben.deviceId);

    expect(await getOutcome(claimName(ben, ids.ben))).toBe('200');
    expect(await getOutcome(claimName(ben, ids.cleo))).toBe('409 phone_already_has_claim');
    expect(await getOutcome(claimName(otherSecret, ids.cleo))).toBe('409 phone_already_has_claim');
  });

  test('registers no secret for a refused claim', async ({ server, group }) => {
    const caller = createCaller(server);

    await group.claimName(caller, group.ids.ben);

    expect(await getOutcome(group.fetchGroup(caller))).toBe('401 unauthorized');
  });

  test('refuses a claim with a wrong join code', async ({ server, group: { params, ids } }) => {
    const body = { joinCode: 'ZZZZZZ', participantId: ids.cleo, deviceId: randomUUID() };

    const claim = createCaller(server).POST('/groups/{id}/claim', { params, body });

    expect(await getOutcome(claim)).toBe('403 forbidden');
  });

  test('accepts a claim after the draw, but not from the organizer', async ({ server, group }) => {
    const { ana, ids, claimName } = group;
    await getData(group.releaseName(ana, ids.ana, 'leave'));
    await getData(group.submitDraw());

    expect(await getOutcome(claimName(ana, ids.cleo))).toBe('403 forbidden');
    expect(await getOutcome(claimName(createCaller(server), ids.cleo))).toBe('200');
  });

  for (const [reason, wishItems] of [
    ['newPhone', ['Socks']],
    ['wrongPerson', []],
    ['leave', []],
  ] as const) {
    test(`revokes a claim for ${reason} and keeps ${wishItems.length} wishes`, async ({
      group,
    }) => {
      const { ana, ben, ids } = group;
      const params = { path: { id: ids.ben } };
      const releaseBen = () => group.releaseName(reason === 'leave' ? ben : ana, ids.ben, reason);
      await getData(
        ben.PUT('/participants/{id}/wishlist', { params, body: { wishItems: ['Socks'] } }),
      );

      expect([await getOutcome(releaseBen()), await getOutcome(releaseBen())]).toEqual([
        '204',
        '204',
      ]);

      expect(await getOutcome(group.fetchGroup(ben))).toBe('403 claim_revoked');
      await getData(group.claimName(ben, ids.ben));
      expect(await getData(ben.GET('/participants/{id}/wishlist', { params }))).toEqual({
        wishItems,
      });
    });
  }

  test('refuses a release that the caller may not make', async ({ group }) => {
    const { ana, ben, ids, releaseName } = group;
    await getData(group.submitDraw());

    expect(await getOutcome(releaseName(ben, ids.ana, 'wrongPerson'))).toBe('403 forbidden');
    expect(await getOutcome(releaseName(ana, ids.ana, 'newPhone'))).toBe('403 forbidden');
    expect(await getOutcome(releaseName(ben, ids.ben, 'leave'))).toBe('409 group_frozen');
  });

  test('shows a pending request to the organizer and its sender only', async ({
    server,
    group,
  }) => {
    const dev = createCaller(server);
    const { requestId: id, send, read } = createJoinRequest(group, dev);
    await getData(send());

    expect(await getData(send())).toEqual({ id, name: 'Dev', status: 'pending' });
    expect((await getData(group.fetchGroup())).joinRequests).toEqual([{ id, name: 'Dev' }]);
    expect((await getData(group.fetchGroup(group.ben))).joinRequests).toEqual([]);
    expect(await getOutcome(read(group.ben))).toBe('403 forbidden');
    expect(await getOutcome(group.fetchGroup(dev))).toBe('403 forbidden');
  });

  test('makes the sender of an approved request a member permanently', async ({
    server,
    group,
  }) => {
    const dev = createCaller(server);
    const { send, read, decide, withdraw } = createJoinRequest(group, dev);
    await getData(send());

    await getData(decide('approved'));
    await getData(decide('approved'));

    const { participants, viewer } = await getData(group.fetchGroup(dev));
    expect(participants.slice(3)).toMatchObject([{ id: viewer.participantId, name: 'Dev' }]);
    expect((await getData(read())).status).toBe('approved');
    expect(await getOutcome(decide('declined'))).toBe('409 group_changed');
    expect(await getOutcome(withdraw())).toBe('409 phone_already_has_claim');
  });

  test('deletes a request that is replaced or withdrawn', async ({ server, group }) => {
    const dev = createCaller(server);
    const requests = [createJoinRequest(group, dev), createJoinRequest(group, dev, 'Devi')];
    for (const { send } of requests) await getData(send());

    await getData(requests[1]!.withdraw());

    for (const { read } of requests)
      expect(await getOutcome(read())).toBe('404 join_request_not_found');
  });

  test('refuses a request for a listed name or from a member', async ({ server, group }) => {
    const listedName = createJoinRequest(group, createCaller(server), 'cleo');
    const fromMember = createJoinRequest(group, group.ben);

    expect(await getOutcome(listedName.send())).toBe('409 duplicate_name');
    expect(await getOutcome(fromMember.send())).toBe('409 phone_already_has_claim');
  });

  test('declines pending requests at the draw, and refuses later ones', async ({
    server,
    group,
  }) => {
    const earlyRequest = createJoinRequest(group, createCaller(server));
    const lateRequest = createJoinRequest(group, createCaller(server));
    await getData(earlyRequest.send());

    await getData(group.submitDraw());

    expect((await getData(earlyRequest.read())).status).toBe('declined');
    expect(await getOutcome(lateRequest.send())).toBe('409 group_frozen');
  });
});
