import { listNames, readGroup } from '../../../../test/groups/createTestPhone';
import { createMultiModeGroup, readSyncedGroup } from '../../../../test/groups/multiMode';

async function setUpRequest() {
  const group = await createMultiModeGroup();
  const { organizer, groupId } = group;
  const dev = await group.requestToJoin('Dev');
  const { joinRequests } = await readSyncedGroup(organizer, groupId);
  const answerRequest = (decision: 'approved' | 'declined') =>
    organizer.memberships.answerJoinRequest(groupId, joinRequests[0]!.id, decision);
  const getStatus = async () => (await readSyncedGroup(dev, groupId)).viewer.membershipStatus;
  return { ...group, dev, joinRequests, answerRequest, getStatus };
}

it('shows the request to the organizer, and no participant to the phone that asked', async () => {
  const { dev, groupId, joinRequests } = await setUpRequest();

  expect(joinRequests).toMatchObject([{ name: 'Dev' }]);
  expect(await readGroup(dev, groupId)).toMatchObject({
    name: 'Book club',
    participants: [],
    viewer: { membershipStatus: 'requestPending' },
  });
});

it('adds an approved name, claimed by the phone that asked', async () => {
  const { dev, groupId, answerRequest } = await setUpRequest();

  await answerRequest('approved');

  const { participants, viewer } = await readSyncedGroup(dev, groupId);
  expect(participants[3]).toMatchObject({ id: viewer.participantId, name: 'Dev', isClaimed: true });
});

it('reports a declined request, after which the phone can ask again', async () => {
  const { dev, answerRequest, requestToJoin, getStatus } = await setUpRequest();

  await answerRequest('declined');
  expect(await getStatus()).toBe('requestDeclined');

  await requestToJoin('Devi', dev);
  expect(await getStatus()).toBe('requestPending');
});

it('keeps the pending request if a second one is refused', async () => {
  const { dev, requestToJoin, getStatus } = await setUpRequest();

  await expect(requestToJoin('ben', dev)).rejects.toMatchObject({ code: 'duplicate_name' });

  expect(await getStatus()).toBe('requestPending');
});

it('declines pending requests at the draw, and refuses later ones', async () => {
  const { dev, groupId, drawNames, requestToJoin } = await setUpRequest();

  await drawNames();

  expect(await readSyncedGroup(dev, groupId)).toMatchObject({
    status: 'drawn',
    viewer: { membershipStatus: 'requestDeclined' },
  });
  await expect(requestToJoin('Eli')).rejects.toMatchObject({ code: 'group_frozen' });
});

it('withdraws the request on leaving', async () => {
  const { organizer, dev, groupId } = await setUpRequest();

  await dev.memberships.leaveGroup(groupId);

  expect(await dev.groups.listGroups()).toEqual([]);
  expect((await readSyncedGroup(organizer, groupId)).joinRequests).toEqual([]);
});

it('releases the name on leaving if the approval came first', async () => {
  const { organizer, dev, groupId, answerRequest } = await setUpRequest();
  await answerRequest('approved');

  await dev.memberships.leaveGroup(groupId);

  expect((await readSyncedGroup(organizer, groupId)).participants[3]?.isClaimed).toBe(false);
});

it('keeps an organizer who asks to join the organizer', async () => {
  const { organizer, groupId, ids, requestToJoin } = await createMultiModeGroup();
  await organizer.groups.deleteParticipant(groupId, ids.Ana);

  await requestToJoin('Olga', organizer);

  const group = await readSyncedGroup(organizer, groupId);
  expect(group.viewer).toMatchObject({ membershipStatus: 'active', isOrganizer: true });
  expect(listNames(group)).toEqual(['Ben', 'Cleo']);
});

it('removes a deleted group from the phone that asked', async () => {
  const { organizer, dev, groupId } = await setUpRequest();

  await organizer.groups.deleteGroup(groupId);
  await dev.sync.syncGroups();

  expect(await dev.groups.listGroups()).toEqual([]);
});
