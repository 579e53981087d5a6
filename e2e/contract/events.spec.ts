import type { ServerTransport } from '@/lib/device/Services';

import { createCaller, describeContract, expect, getData, test, type Caller } from './fixtures';

/** Returns a list that receives the type of each event, and the close code with its reason. */
function recordEvents(server: ServerTransport, groupId: string, { secret }: Caller): string[] {
  const events: string[] = [];
  const socket = server.openWebSocket(
    `${server.baseUrl.replace(/^http/, 'ws')}/groups/${groupId}/events`,
  );
  socket.onopen = () => socket.send(secret);
  socket.onmessage = ({ data }) => events.push(JSON.parse(data).type);
  socket.onclose = ({ code, reason }) => events.push(`${code} ${reason}`);
  return events;
}

async function subscribeToEvents(...recordArguments: Parameters<typeof recordEvents>) {
  const events = recordEvents(...recordArguments);
  await expect.poll(() => events[0]).toBe('ready');
  return events;
}

describeContract(() => {
  test('reports a claim to the organizer', async ({ server, group }) => {
    const events = await subscribeToEvents(server, group.id, group.ana);

    await getData(group.claimName(createCaller(server), group.ids.cleo));

    await expect.poll(() => events).toContain('changed');
  });

  test('reports a draw to a member', async ({ server, group }) => {
    const events = await subscribeToEvents(server, group.id, group.ben);

    await getData(group.submitDraw());

    await expect.poll(() => events).toContain('drawn');
  });

  test('closes the socket of an outsider', async ({ server, group }) => {
    const events = recordEvents(server, group.id, createCaller(server));

    await expect.poll(() => events).toEqual(['4401 unauthorized']);
  });

  test('closes the socket of a released phone', async ({ server, group }) => {
    const events = await subscribeToEvents(server, group.id, group.ben);

    await getData(group.releaseName(group.ana, group.ids.ben, 'newPhone'));

    await expect.poll(() => events.slice(-2)).toEqual(['changed', '4403 claim_revoked']);
  });

  test('closes the sockets of a deleted group', async ({ server, group }) => {
    const events = await subscribeToEvents(server, group.id, group.ben);

    await getData(group.ana.DELETE('/groups/{id}', { params: group.params }));

    await expect.poll(() => events.slice(-2)).toEqual(['changed', '4404 group_not_found']);
  });
});
