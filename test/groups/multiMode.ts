import type { Repositories } from '@/lib/groups/GroupRepository';

import { createInMemoryServer, type InMemoryServer } from '../../dev/server/createInMemoryServer';
import {
  createNewGroup,
  createTestPhone,
  getParticipantId,
  readGroup,
  type Interceptor,
  type TestPhone,
} from './createTestPhone';

interface MultiModeGroup {
  server: InMemoryServer;
  organizer: TestPhone;
  groupId: string;
  joinCode: string;
  ids: Record<'Ana' | 'Ben' | 'Cleo', string>;
  /** Claims `name` on `phone`, by default a new one, and returns the phone. */
  claimName(name: 'Ana' | 'Ben' | 'Cleo', phone?: TestPhone): Promise<TestPhone>;
  /** Sends "I'm not listed" from `phone`, by default a new one, and returns the phone. */
  requestToJoin(name: string, phone?: TestPhone): Promise<TestPhone>;
  /** Draws or redraws, whether or not everyone has joined, and returns the draw id. */
  drawNames(): Promise<string>;
}

/** Creates a group of Ana, who is the organizer, and the unclaimed Ben and Cleo. */
export async function createMultiModeGroup(
  server = createInMemoryServer(),
): Promise<MultiModeGroup> {
  const organizer = createTestPhone(server);
  const newGroup = createNewGroup({ mode: 'multi', organizerName: 'Ana' });
  const groupId = newGroup.id;
  await organizer.groups.createGroup(newGroup);
  await organizer.groups.addParticipants(groupId, ['Ben', 'Cleo']);
  const group = await readGroup(organizer, groupId);
  const joinCode = group.joinCode!;
  const ids = {
    Ana: getParticipantId(group, 'Ana'),
    Ben: getParticipantId(group, 'Ben'),
    Cleo: getParticipantId(group, 'Cleo'),
  };

  return {
    server,
    organizer,
    groupId,
    joinCode,
    ids,
    async claimName(name, phone = createTestPhone(server)) {
      const preview = await phone.memberships.findGroupByCode(joinCode);
      await phone.memberships.claimName(preview, ids[name]);
      return phone;
    },
    async requestToJoin(name, phone = createTestPhone(server)) {
      const preview = await phone.memberships.findGroupByCode(joinCode);
      await phone.memberships.requestToJoin(preview, name);
      return phone;
    },
    async drawNames() {
      const { drawId: previousDrawId } = await readSyncedGroup(organizer, groupId);
      await organizer.groups.drawNames(groupId, { previousDrawId, allowUnclaimed: true });
      return (await readGroup(organizer, groupId)).drawId!;
    },
  };
}

export async function readSyncedGroup(phone: Repositories, groupId: string) {
  await phone.sync.syncGroups();
  return readGroup(phone, groupId);
}

export function getStoredParticipant({ server, groupId }: MultiModeGroup, name: string) {
  return server.groups.get(groupId)!.participants.find((stored) => stored.name === name)!;
}

export const failRequest: Interceptor = () =>
  Promise.reject(new TypeError('Network request failed'));

/** The server handles the request, and the phone gets a network error. */
export const dropResponse: Interceptor = async (request, forwardRequest) => {
  await forwardRequest();
  return failRequest(request, forwardRequest);
};

/** Delays the response to the next request that matches `pattern` until `resume` is called. */
export function delayNextResponse(phone: TestPhone, pattern: RegExp) {
  let resume!: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const handled = new Promise<void>((resolve) => {
    const removeRule = phone.intercept(pattern, async (_request, forwardRequest) => {
      removeRule();
      const response = await forwardRequest();
      resolve();
      await resumed;
      return response;
    });
  });
  return { handled, resume };
}
