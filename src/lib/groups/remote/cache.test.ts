import { createInMemoryServer } from '../../../../dev/server/createInMemoryServer';
import {
  advanceClock,
  createDetails,
  dumpDatabase,
  getDateInDays,
  listNames,
  readGroup,
} from '../../../../test/groups/createTestPhone';
import {
  createMultiModeGroup,
  delayNextResponse,
  readSyncedGroup,
} from '../../../../test/groups/multiMode';

it('opens a cached group offline after a cold start, and refuses changes', async () => {
  const { organizer, groupId } = await createMultiModeGroup();
  organizer.services.controls.setOnline(false);
  const phone = organizer.restartApp();

  expect(listNames(await readSyncedGroup(phone, groupId))).toEqual(['Ana', 'Ben', 'Cleo']);
  await expect(phone.groups.addParticipants(groupId, ['Dev'])).rejects.toMatchObject({
    code: 'offline',
  });
});

it('does not overwrite a change with a delayed older response', async () => {
  const { organizer, groupId } = await createMultiModeGroup();
  const olderResponse = delayNextResponse(organizer, /^GET \/groups\/{id}$/);
  const sync = organizer.sync.syncGroups();
  await olderResponse.handled;
  await organizer.groups.addParticipants(groupId, ['Dev']);
  organizer.intercept(/^GET/, async () => new Response('', { status: 404 }));

  olderResponse.resume();
  await sync;

  expect(listNames(await readGroup(organizer, groupId))).toContain('Dev');
});

it('does not overwrite a refetch with the delayed response to a change', async () => {
  const { organizer, groupId, claimName } = await createMultiModeGroup();
  const olderResponse = delayNextResponse(organizer, /^POST/);
  const change = organizer.groups.addParticipants(groupId, ['Dev']);
  await olderResponse.handled;
  await claimName('Ben');
  await organizer.sync.syncGroups();

  olderResponse.resume();
  await change;

  expect((await readGroup(organizer, groupId)).participants[1]?.isClaimed).toBe(true);
});

it('notifies nobody of a refetch that changes nothing', async () => {
  const { organizer } = await createMultiModeGroup();
  await organizer.sync.syncGroups();
  const listener = jest.fn();
  organizer.subscribeToChanges(listener);

  await organizer.sync.syncGroups();

  expect(listener).not.toHaveBeenCalled();
});

it.each(['{"name":', '{"name":1}'])('refetches the invalid snapshot %s', async (snapshot) => {
  const { organizer, groupId, ids } = await createMultiModeGroup();
  await organizer.groups.saveWishList(groupId, ids.Ana, { items: ['Socks'], draft: '' });
  await organizer.services.database.runTransaction((connection) =>
    connection.runQuery('UPDATE group_snapshots SET snapshot = ?', [snapshot]),
  );
  expect(await organizer.groups.listGroups()).toEqual([]);

  expect((await readSyncedGroup(organizer, groupId)).name).toBe('Book club');
  expect((await organizer.groups.getWishList(groupId, ids.Ana)).items).toEqual(['Socks']);
});

it.each([
  ['a bare 404', () => new Response('<h1>Not Found</h1>', { status: 404 })],
  ['a 404 of another API', () => new Response('{"code":"not_found"}', { status: 404 })],
  ['a bare 401', () => new Response('', { status: 401 })],
  ['a 200 that is not a group', () => new Response('{"login":"required"}')],
])('changes nothing on %s', async (_title, createResponse) => {
  const { organizer, groupId } = await createMultiModeGroup();
  const expectedGroup = await readSyncedGroup(organizer, groupId);
  organizer.intercept(/./, async () => createResponse());

  expect(await readSyncedGroup(organizer, groupId)).toEqual(expectedGroup);
});

it('deletes all local data of a group on group_not_found', async () => {
  const { organizer, groupId, ids, claimName } = await createMultiModeGroup();
  const ben = await claimName('Ben');
  const { controls, photoStore } = ben.services;
  controls.setOnline(false);
  await ben.groups.setPhoto(groupId, ids.Ben, 'file:///ben.jpg');
  await organizer.groups.deleteGroup(groupId);

  controls.setOnline(true);
  await ben.sync.syncGroups();

  expect(await dumpDatabase(ben)).toBe('[]');
  expect(await photoStore.listFileNames()).toEqual([]);
  expect(photoStore.clearImageCache).toHaveBeenCalled();
  expect(controls.getState().secrets).toEqual({});
});

it.each(['active', 'released'])(
  'only hides a group past its cached expiresAt from a phone that is %s',
  async (membershipStatus) => {
    const { organizer, groupId, ids, claimName } = await createMultiModeGroup();
    const ben = await claimName('Ben');
    if (membershipStatus === 'released')
      await ben.memberships.releaseName(groupId, ids.Ben, 'leave');
    await organizer.groups.updateGroup(groupId, createDetails({ exchangeDate: getDateInDays(40) }));

    advanceClock(ben, 30);
    await ben.groups.deleteExpiredGroups();
    expect(await ben.groups.listGroups()).toEqual([]);

    expect((await readSyncedGroup(ben, groupId)).viewer).toMatchObject({ membershipStatus });
  },
);

it('deletes a group that has expired on the server', async () => {
  let serverTime = new Date();
  const server = createInMemoryServer({ getNow: () => serverTime });
  const { organizer, groupId } = await createMultiModeGroup(server);

  serverTime = new Date((await readGroup(organizer, groupId)).expiresAt);
  await organizer.sync.syncGroups();

  expect(await dumpDatabase(organizer)).toBe('[]');
});

it('deletes a group offline 90 days after its creation', async () => {
  const { organizer } = await createMultiModeGroup();
  organizer.services.controls.setOnline(false);

  advanceClock(organizer, 89);
  await organizer.groups.deleteExpiredGroups();
  expect(await dumpDatabase(organizer)).toContain('Book club');

  advanceClock(organizer, 91);
  await organizer.groups.deleteExpiredGroups();
  expect(await dumpDatabase(organizer)).toBe('[]');
});
