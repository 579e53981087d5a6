import { createInMemoryServer } from '../../../../dev/server/createInMemoryServer';
import { RequestError } from '../../../../dev/server/RequestError';
import { installFakeTimers, runUntilSettled } from '../../../../test/fakeTimers';
import {
  advanceClock,
  createNewGroup,
  createTestPhone,
  dumpDatabase,
  listNames,
  readGroup,
} from '../../../../test/groups/createTestPhone';
import {
  createMultiModeGroup,
  dropResponse,
  failRequest,
  readSyncedGroup,
} from '../../../../test/groups/multiMode';

const FIRST_DRAW = { previousDrawId: null, allowUnclaimed: true };

installFakeTimers();

async function expectUnavailable(promise: Promise<unknown>) {
  await expect(runUntilSettled(promise)).rejects.toMatchObject({ code: 'server_unavailable' });
}

describe('createGroup', () => {
  function setUpPhone() {
    const server = createInMemoryServer();
    const newGroup = createNewGroup({ mode: 'multi', organizerName: 'Ana' });
    return { server, newGroup, phone: createTestPhone(server) };
  }

  it('sends nothing if the secret cannot be stored', async () => {
    const { phone, newGroup } = setUpPhone();
    jest.spyOn(phone.services.secretStore, 'setSecret').mockRejectedValue(new Error('Keychain'));

    await expect(phone.groups.createGroup(newGroup)).rejects.toThrow('Keychain');
    expect(phone.requestLog).toEqual([]);
  });

  it('picks another join code if the first is taken', async () => {
    const { phone, newGroup } = setUpPhone();
    let takenCode: string | undefined;
    const removeRule = phone.intercept(/POST/, async (request) => {
      removeRule();
      takenCode = (await request.json()).joinCode;
      return new RequestError('join_code_taken').toResponse();
    });

    await phone.groups.createGroup(newGroup);

    expect(takenCode).toHaveLength(6);
    expect((await readGroup(phone, newGroup.id)).joinCode).not.toBe(takenCode);
  });

  it('creates one group, with the latest details, if repeated after a lost response', async () => {
    const { server, phone, newGroup } = setUpPhone();
    const removeRule = phone.intercept(/POST/, dropResponse);
    await expectUnavailable(phone.groups.createGroup(newGroup));
    removeRule();

    await phone.groups.createGroup({ ...newGroup, name: 'Choir' });

    expect(server.groups.size).toBe(1);
    expect(await phone.groups.listGroups()).toMatchObject([
      { name: 'Choir', participants: [{ name: 'Ana' }] },
    ]);
  });

  it('recovers the group after a lost response and a restart', async () => {
    const { phone, newGroup } = setUpPhone();
    phone.intercept(/POST/, dropResponse);
    await expectUnavailable(phone.groups.createGroup(newGroup));

    const group = await readSyncedGroup(phone.restartApp(), newGroup.id);

    expect(group.viewer.isOrganizer).toBe(true);
  });

  it('keeps the secret of an unconfirmed group only while the request may still arrive', async () => {
    const { phone, newGroup } = setUpPhone();
    const countSecrets = () => Object.keys(phone.services.controls.getState().secrets).length;
    phone.intercept(/POST/, failRequest);
    await expectUnavailable(phone.groups.createGroup(newGroup));

    await phone.sync.syncGroups();
    expect([countSecrets(), await phone.groups.listGroups()]).toEqual([1, []]);

    advanceClock(phone, 1);
    await phone.sync.syncGroups();
    expect([countSecrets(), await dumpDatabase(phone)]).toEqual([0, '[]']);
  });

  it('creates a single-mode group under the id of a failed attempt', async () => {
    const { phone, newGroup } = setUpPhone();
    phone.intercept(/POST/, dropResponse);
    await expectUnavailable(phone.groups.createGroup(newGroup));

    await phone.groups.createGroup({ ...newGroup, mode: 'single' });
    await phone.sync.syncGroups();

    expect(await phone.groups.listGroups()).toMatchObject([{ mode: 'single' }]);
  });
});

it('recovers a claim after a lost response and a restart', async () => {
  const { server, claimName, groupId, ids } = await createMultiModeGroup();
  const phone = createTestPhone(server);
  phone.intercept(/POST/, dropResponse);
  await expectUnavailable(claimName('Ben', phone));

  const group = await readSyncedGroup(phone.restartApp(), groupId);

  expect(group.viewer.participantId).toBe(ids.Ben);
});

it('recovers a join request after a lost response and a restart', async () => {
  const { server, requestToJoin, groupId } = await createMultiModeGroup();
  const phone = createTestPhone(server);
  phone.intercept(/POST/, dropResponse);
  await expectUnavailable(requestToJoin('Dev', phone));

  const group = await readSyncedGroup(phone.restartApp(), groupId);

  expect(group.viewer.membershipStatus).toBe('requestPending');
});

it('adds names once if repeated after a lost response', async () => {
  const { organizer, groupId } = await createMultiModeGroup();
  const removeRule = organizer.intercept(/POST/, dropResponse);
  await expectUnavailable(organizer.groups.addParticipants(groupId, ['Dev', 'Eli']));
  removeRule();

  await organizer.groups.addParticipants(groupId, ['Dev', 'Eli']);

  expect(listNames(await readGroup(organizer, groupId))).toEqual([
    'Ana',
    'Ben',
    'Cleo',
    'Dev',
    'Eli',
  ]);
});

it('keeps the first draw if repeated after a lost response', async () => {
  const { server, organizer, groupId } = await createMultiModeGroup();
  const removeRule = organizer.intercept(/POST/, dropResponse);
  await expectUnavailable(organizer.groups.drawNames(groupId, FIRST_DRAW));
  removeRule();
  const { drawId } = server.groups.get(groupId)!;

  await organizer.groups.drawNames(groupId, FIRST_DRAW);

  expect(await readGroup(organizer, groupId)).toMatchObject({ status: 'drawn', drawId });
});

it('removes a group whose delete is repeated after a lost response', async () => {
  const { organizer, groupId } = await createMultiModeGroup();
  const removeRule = organizer.intercept(/DELETE/, (request, forwardRequest) => {
    removeRule();
    return dropResponse(request, forwardRequest);
  });

  await runUntilSettled(organizer.groups.deleteGroup(groupId));

  expect(await dumpDatabase(organizer)).toBe('[]');
});
