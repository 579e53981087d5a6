import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { ServerTransport } from '@/lib/device/Services';
import { toCalendarDate } from '@/lib/domain/dates';
import type { Group, GroupDetails } from '@/lib/domain/types';
import { createRepositories } from '@/lib/groups/createRepositories';
import type { NewGroup, Repositories } from '@/lib/groups/GroupRepository';

import { createTestServices, type TestServices } from '../createTestServices';

/** Replaces the network between a phone and the server. `forwardRequest` calls the server. */
export type Interceptor = (
  request: Request,
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

export interface TestPhone extends Repositories {
  services: TestServices;
  /** The method and path of each request, with ids replaced: "PUT /participants/{id}/photo". */
  requestLog: string[];
  /** Applies `interceptor` to the routes that match `pattern`. Returns the function that undoes it. */
  intercept(pattern: RegExp, interceptor: Interceptor): () => void;
  /** Returns the phone after a cold start: the same storage, and nothing from memory. */
  restartApp(): TestPhone;
}

const UUID_PATTERN = /[0-9a-f-]{36}/g;

export function createTestPhone(server?: ServerTransport): TestPhone {
  const requestLog: string[] = [];
  const rules = new Set<{ pattern: RegExp; interceptor: Interceptor }>();
  const services = createTestServices(
    server && {
      server: {
        ...server,
        fetch(request) {
          const path = new URL(request.url).pathname.replace(UUID_PATTERN, '{id}');
          const route = `${request.method} ${path}`;
          requestLog.push(route);
          const forwardRequest = () => server.fetch(request);
          const rule = [...rules].find(({ pattern }) => pattern.test(route));
          return rule ? rule.interceptor(request, forwardRequest) : forwardRequest();
        },
      },
    },
  );

  const startApp = (): TestPhone => ({
    ...createRepositories(services),
    services,
    requestLog,
    intercept(pattern, interceptor) {
      const rule = { pattern, interceptor };
      rules.add(rule);
      return () => void rules.delete(rule);
    },
    restartApp: startApp,
  });
  return startApp();
}

export function getDateInDays(dayCount: number): string {
  return toCalendarDate(addDays(new Date(), dayCount));
}

export function advanceClock({ services }: TestPhone, dayCount: number): void {
  services.controls.setNow(addDays(new Date(), dayCount).toISOString());
}

export function createDetails(overrides: Partial<GroupDetails> = {}): GroupDetails {
  return {
    name: 'Book club',
    budgetAmount: 25,
    currency: 'EUR',
    exchangeDate: getDateInDays(10),
    revealStyle: 'golden',
    ...overrides,
  };
}

export function createNewGroup(overrides: Partial<NewGroup> = {}): NewGroup {
  return {
    ...createDetails(),
    id: randomUUID(),
    mode: 'single',
    organizerName: null,
    ...overrides,
  };
}

export async function readGroup({ groups }: Repositories, groupId: string): Promise<Group> {
  const group = await groups.getGroup(groupId);
  if (!group) throw new Error(`Group ${groupId} is not on this phone`);
  return group;
}

export function listNames({ participants }: Group): string[] {
  return participants.map(({ name }) => name);
}

export function getParticipantId({ participants }: Group, name: string): string {
  const participant = participants.find((candidate) => candidate.name === name);
  if (!participant) throw new Error(`No participant is named ${name}`);
  return participant.id;
}

/** Returns the rows of all tables but `device_state`, as JSON. */
export function dumpDatabase({ services }: TestPhone): Promise<string> {
  return services.database.runTransaction(async (connection) => {
    const tables = await connection.runQuery<{ name: string }>(
      `SELECT name FROM sqlite_schema
      WHERE type = 'table' AND name NOT IN ('device_state', 'sqlite_sequence')`,
    );
    const rows = await Promise.all(
      tables.map(({ name }) => connection.runQuery(`SELECT * FROM ${name}`)),
    );
    return JSON.stringify(rows.flat());
  });
}
