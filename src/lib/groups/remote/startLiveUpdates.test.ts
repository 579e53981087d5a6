import { advanceTimers, installFakeTimers } from '../../../../test/fakeTimers';
import { readGroup } from '../../../../test/groups/createTestPhone';
import {
  createMultiModeGroup,
  failRequest,
  getStoredParticipant,
  readSyncedGroup,
} from '../../../../test/groups/multiMode';

installFakeTimers();

async function setUpLiveMember() {
  const group = await createMultiModeGroup();
  const ben = await group.claimName('Ben');
  const stopUpdates = ben.sync.startLiveUpdates();
  await advanceTimers(500);
  const saveWish = () =>
    ben.groups.saveWishList(group.groupId, group.ids.Ben, { items: ['Socks'], draft: '' });
  return { ...group, ben, stopUpdates, saveWish, getGroup: () => readGroup(ben, group.groupId) };
}

it('caches a draw without a manual sync', async () => {
  const { drawNames, getGroup } = await setUpLiveMember();

  const drawId = await drawNames();
  await advanceTimers(500);

  expect(await getGroup()).toMatchObject({ status: 'drawn', drawId });
});

it('reconnects and refetches what it missed', async () => {
  const { server, drawNames, getGroup } = await setUpLiveMember();
  server.openSockets.forEach((socket) => socket.close());

  await drawNames();
  await advanceTimers(1000);

  expect((await getGroup()).status).toBe('drawn');
  expect(server.openSockets.size).toBe(1);
});

it('retries a refetch that failed after an event', async () => {
  const { ben, drawNames, getGroup } = await setUpLiveMember();
  const removeRule = ben.intercept(/GET/, failRequest);
  await drawNames();
  await advanceTimers(10_000);

  removeRule();
  await advanceTimers(20_000);

  expect((await getGroup()).status).toBe('drawn');
});

it('delivers queued edits when connectivity returns', async () => {
  const member = await setUpLiveMember();
  member.ben.services.controls.setOnline(false);
  await member.saveWish();
  await advanceTimers(500);
  expect([member.server.openSockets.size, jest.getTimerCount()]).toEqual([0, 0]);

  member.ben.services.controls.setOnline(true);
  await advanceTimers(500);

  expect(getStoredParticipant(member, 'Ben').wishItems).toEqual(['Socks']);
});

it('retries a failed delivery automatically', async () => {
  const member = await setUpLiveMember();
  const removeRule = member.ben.intercept(/PUT/, failRequest);
  await member.saveWish();
  await advanceTimers(10_000);

  removeRule();
  await advanceTimers(20_000);

  expect(getStoredParticipant(member, 'Ben').wishItems).toEqual(['Socks']);
});

it('detects a release, and then stops connecting', async () => {
  const { organizer, groupId, ids, getGroup } = await setUpLiveMember();

  await organizer.memberships.releaseName(groupId, ids.Ben, 'newPhone');
  await advanceTimers(1000);

  expect((await getGroup()).viewer.membershipStatus).toBe('released');
  expect(jest.getTimerCount()).toBe(0);
});

it('removes a deleted group, and then stops connecting', async () => {
  const { organizer, ben, groupId } = await setUpLiveMember();

  await organizer.groups.deleteGroup(groupId);
  await advanceTimers(1000);

  expect(await ben.groups.listGroups()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

it('polls a pending join request until it is approved, and then connects', async () => {
  const { server, organizer, groupId, requestToJoin } = await createMultiModeGroup();
  const dev = await requestToJoin('Dev');
  dev.sync.startLiveUpdates();
  await advanceTimers(10_000);
  const { joinRequests } = await readSyncedGroup(organizer, groupId);

  await organizer.memberships.answerJoinRequest(groupId, joinRequests[0]!.id, 'approved');
  await advanceTimers(4000);

  expect((await readGroup(dev, groupId)).viewer.membershipStatus).toBe('active');
  expect(server.openSockets.size).toBe(1);
});

it('closes its sockets and timers when stopped', async () => {
  const { server, stopUpdates } = await setUpLiveMember();

  stopUpdates();

  expect([server.openSockets.size, jest.getTimerCount()]).toEqual([0, 0]);
});
