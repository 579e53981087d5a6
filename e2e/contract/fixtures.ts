import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import createClient, { type Client } from 'openapi-fetch';
import { WebSocket as NodeWebSocket } from 'ws';

import type { paths } from '@/lib/api/schema';
import { createAuthorizationHeaders } from '@/lib/api/sendRequest';
import type { Schemas } from '@/lib/api/types';
import type { ServerTransport } from '@/lib/device/Services';
import { toCalendarDate } from '@/lib/domain/dates';
import { generateJoinCode } from '@/lib/domain/joinCode';

import { createInMemoryServer } from '../../dev/server/createInMemoryServer';
import { provideServer, SERVER_FIXTURE_OPTIONS, type TestServer } from '../support/serverProcess';

export { expect };

/** One implementation of the API, and the stored state that no route can set. */
interface Implementation extends ServerTransport {
  expireGroup(groupId: string): Promise<void>;
  setExchangeDate(groupId: string, exchangeDate: string): Promise<void>;
}

/** One phone's client, with its secret for one group. */
export interface Caller extends Client<paths> {
  secret: string;
  deviceId: string;
}

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['ErrorBody'];
  response: Response;
}

export const DETAILS = {
  name: 'Cousins',
  budgetAmount: 12.5,
  currency: 'EUR',
  exchangeDate: toCalendarDate(addDays(new Date(), 10)),
  revealStyle: 'northernLights',
} as const;

function createRustImplementation(server: TestServer): Implementation {
  return {
    baseUrl: server.url,
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    expireGroup: server.expireGroup,
    async setExchangeDate(groupId, exchangeDate) {
      const sql = 'UPDATE groups SET exchange_date = $2 WHERE id = $1';
      await server.runQuery(sql, [groupId, exchangeDate]);
    },
  };
}

function createInMemoryImplementation(): Implementation {
  const server = createInMemoryServer();
  return {
    ...server,
    async expireGroup(groupId) {
      server.groups.get(groupId)!.expiresAt = new Date(0).toISOString();
    },
    async setExchangeDate(groupId, exchangeDate) {
      server.groups.get(groupId)!.details.exchangeDate = exchangeDate;
    },
  };
}

export function createCaller(server: ServerTransport, deviceId: string = randomUUID()): Caller {
  const secret = randomBytes(32).toString('hex');
  const { baseUrl, fetch } = server;
  const client = createClient<paths>({
    baseUrl,
    fetch,
    headers: createAuthorizationHeaders(secret),
  });
  return { ...client, secret, deviceId };
}

/** Returns the body of a successful response. */
export async function getData<Data>(result: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error } = await result;
  expect(error).toBeUndefined();
  return data as Data;
}

/** Returns "200", "204", or the status and the code of an error: "409 already_claimed". */
export async function getOutcome(result: Promise<ApiResult<unknown>>): Promise<string> {
  const { error, response } = await result;
  return error ? `${response.status} ${error.code}` : String(response.status);
}

export function createGroupRequest(deviceId: string): Schemas['CreateGroupRequest'] {
  const joinCode = generateJoinCode((exclusiveMax) => randomInt(exclusiveMax));
  const organizerParticipant = { id: randomUUID(), name: 'Ana' };
  return { ...DETAILS, id: randomUUID(), joinCode, deviceId, organizerParticipant };
}

/** Returns a draw in which each of `ids` gives to the next one. */
export function createCycle(ids: readonly string[]): Schemas['NewAssignment'][] {
  return ids.map((giverId, index) => ({
    id: randomUUID(),
    giverId,
    receiverId: ids[(index + 1) % ids.length]!,
  }));
}

/** Creates a group of Ana (the organizer), Ben (claimed) and Cleo (unclaimed). */
async function createGroup(server: ServerTransport) {
  const [ana, ben] = [createCaller(server), createCaller(server)];
  const body = createGroupRequest(ana.deviceId);
  const { id, joinCode } = body;
  const params = { path: { id } };
  const ids = { ana: body.organizerParticipant!.id, ben: randomUUID(), cleo: randomUUID() };

  const addParticipants = (participants: Schemas['NewParticipant'][], caller = ana) =>
    caller.POST('/groups/{id}/participants', { params, body: { participants } });
  const claimName = (caller: Caller, participantId: string) =>
    caller.POST('/groups/{id}/claim', {
      params,
      body: { joinCode, participantId, deviceId: caller.deviceId },
    });
  const releaseName = (caller: Caller, participantId: string, reason: Schemas['ReleaseReason']) =>
    caller.DELETE('/participants/{id}/claim', {
      params: { path: { id: participantId }, query: { reason } },
    });
  /** By default Ana gives to Ben, Ben to Cleo and Cleo to Ana. */
  const submitDraw = (overrides: Partial<Schemas['SubmitDrawRequest']> = {}, caller = ana) =>
    caller.POST('/groups/{id}/draw', {
      params,
      body: {
        drawId: randomUUID(),
        previousDrawId: null,
        allowUnclaimed: true,
        assignments: createCycle(Object.values(ids)),
        ...overrides,
      },
    });
  const fetchGroup = (caller = ana) => caller.GET('/groups/{id}', { params });

  await getData(ana.POST('/groups', { body }));
  await getData(
    addParticipants([
      { id: ids.ben, name: 'Ben' },
      { id: ids.cleo, name: 'Cleo' },
    ]),
  );
  await getData(claimName(ben, ids.ben));
  const operations = { addParticipants, claimName, releaseName, submitDraw, fetchGroup };
  return { id, joinCode, params, ids, ana, ben, ...operations };
}

interface Fixtures {
  implementationName: 'Rust server' | 'in-memory server';
  server: Implementation;
  group: Awaited<ReturnType<typeof createGroup>>;
}

export const test = baseTest.extend<Fixtures, { rustServer: TestServer }>({
  rustServer: [provideServer, SERVER_FIXTURE_OPTIONS],
  implementationName: ['Rust server', { option: true }],
  server: ({ implementationName, rustServer }, provide) =>
    provide(
      implementationName === 'Rust server'
        ? createRustImplementation(rustServer)
        : createInMemoryImplementation(),
    ),
  group: async ({ server }, provide) => provide(await createGroup(server)),
});

/** Declares the tests of `declareTests` once for each implementation. */
export function describeContract(declareTests: () => void): void {
  for (const implementationName of ['Rust server', 'in-memory server'] as const) {
    test.describe(implementationName, () => {
      test.use({ implementationName });
      declareTests();
    });
  }
}
