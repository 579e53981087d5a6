import { RequestError } from '../../../../dev/server/RequestError';
import { installFakeTimers, runUntilSettled } from '../../../../test/fakeTimers';
import { createTestPhone, readGroup } from '../../../../test/groups/createTestPhone';
import {
  createMultiModeGroup,
  delayNextResponse,
  getStoredParticipant,
  readSyncedGroup,
} from '../../../../test/groups/multiMode';

const NOT_A_JPEG = 'data:image/jpeg;base64,AAAA';

installFakeTimers();

async function setUpMember() {
  const group = await createMultiModeGroup();
  const { groupId, ids } = group;
  const ben = await group.claimName('Ben');
  return {
    ...group,
    ben,
    controls: ben.services.controls,
    photoStore: ben.services.photoStore,
    storedBen: getStoredParticipant(group, 'Ben'),
    saveWishes: (...items: string[]) =>
      ben.groups.saveWishList(groupId, ids.Ben, { items, draft: '' }),
    setPhoto: (uri: string | null = 'file:///ben.jpg') =>
      ben.groups.setPhoto(groupId, ids.Ben, uri),
    getWishList: () => ben.groups.getWishList(groupId, ids.Ben),
    getBen: async () => (await readGroup(ben, groupId)).participants[1]!,
  };
}

it('shows offline edits as queued, with the photo from its local file', async () => {
  const { controls, saveWishes, setPhoto, getWishList, getBen } = await setUpMember();
  controls.setOnline(false);

  await saveWishes('Socks');
  await setPhoto();

  expect(await getWishList()).toMatchObject({ items: ['Socks'], delivery: { status: 'queued' } });
  expect(await getBen()).toMatchObject({
    photo: { uri: expect.stringMatching(/^file:/) },
    photoDelivery: { status: 'queued' },
  });
});

it('delivers queued edits in order after a restart', async () => {
  const member = await setUpMember();
  const { ben, controls, storedBen, groupId, ids } = member;
  const drawId = await member.drawNames();
  await ben.sync.syncGroups();
  controls.setOnline(false);
  await member.setPhoto();
  await ben.groups.markSeen(groupId, ids.Ben, drawId);
  await ben.memberships.savePushToken(groupId, 'token');
  await member.saveWishes('Socks');
  await member.saveWishes('Socks', 'Tea');
  await ben.groups.deleteExpiredGroups();
  await ben.sync.syncGroups();

  controls.setOnline(true);
  await ben.restartApp().sync.syncGroups();

  expect(ben.requestLog.filter((route) => route.startsWith('PUT'))).toEqual(
    ['photo', 'seen', 'push-token', 'wishlist'].map((name) => `PUT /participants/{id}/${name}`),
  );
  expect(storedBen).toMatchObject({ wishItems: ['Socks', 'Tea'], seen: true, pushToken: 'token' });
  expect((await member.getWishList()).delivery).toEqual({ status: 'saved' });
});

it('replaces the local file with the authorized URL after the upload', async () => {
  const { ben, server, storedBen, photoStore, setPhoto, getBen } = await setUpMember();

  await setPhoto();
  await ben.sync.syncGroups();

  const { uri, headers } = (await getBen()).photo!;
  expect(uri).toBe(`${server.baseUrl}/photos/${storedBen.photo?.id}`);
  expect((await server.fetch(new Request(uri, { headers }))).status).toBe(200);
  expect(await photoStore.listFileNames()).toEqual([]);
});

it('removes a photo on the phone at once and on the server later', async () => {
  const { ben, controls, storedBen, setPhoto, getBen } = await setUpMember();
  await setPhoto();
  await ben.sync.syncGroups();
  controls.setOnline(false);

  await setPhoto(null);
  expect((await getBen()).photo).toBeNull();

  controls.setOnline(true);
  await ben.sync.syncGroups();
  expect(storedBen.photo).toBeNull();
});

it('sends an edit that is saved while the previous one is in flight', async () => {
  const { ben, storedBen, saveWishes } = await setUpMember();
  const firstResponse = delayNextResponse(ben, /PUT/);
  await saveWishes('Socks');
  await firstResponse.handled;

  await saveWishes('Socks', 'Tea');
  firstResponse.resume();
  await ben.sync.syncGroups();

  expect(storedBen.wishItems).toEqual(['Socks', 'Tea']);
});

it('sends no request for a draft', async () => {
  const { ben, groupId, ids } = await setUpMember();

  await ben.groups.saveWishList(groupId, ids.Ben, { items: [], draft: 'Soc' });
  await ben.sync.syncGroups();

  expect(ben.requestLog).not.toContain('PUT /participants/{id}/wishlist');
});

it.each([
  ['a 503', () => new RequestError('service_unavailable').toResponse()],
  ['a 429', () => new RequestError('rate_limited').toResponse()],
  ['a bare 404', () => new Response('Not Found', { status: 404 })],
  ['a login page', () => new Response('<html>Log in</html>')],
  ['an empty 200', () => new Response('')],
])('keeps an edit queued after %s', async (_title, createResponse) => {
  const { ben, storedBen, saveWishes, getWishList } = await setUpMember();
  const removeRule = ben.intercept(/PUT/, async () => createResponse());
  await saveWishes('Socks');
  await runUntilSettled(ben.sync.syncGroups());
  expect((await getWishList()).delivery).toEqual({ status: 'queued' });

  removeRule();
  await ben.sync.syncGroups();

  expect(storedBen.wishItems).toEqual(['Socks']);
});

it('reports why wishes were refused, and keeps their text', async () => {
  const { ben, server, groupId, saveWishes, getWishList } = await setUpMember();
  ben.intercept(/PUT/, (_request, forwardRequest) => {
    server.groups.get(groupId)!.details.exchangeDate = '2020-12-24';
    return forwardRequest();
  });

  await saveWishes('Socks');
  await ben.sync.syncGroups();

  expect(await getWishList()).toMatchObject({
    items: ['Socks'],
    delivery: { status: 'refused', errorCode: 'wishlist_closed' },
  });
});

it('reports a refused photo, and delivers the subsequent edits', async () => {
  const { ben, storedBen, photoStore, saveWishes, setPhoto, getBen } = await setUpMember();

  await setPhoto(NOT_A_JPEG);
  await saveWishes('Socks');
  await ben.sync.syncGroups();

  expect(await getBen()).toMatchObject({
    photo: null,
    photoDelivery: { status: 'refused', errorCode: 'invalid_photo' },
  });
  expect(storedBen.wishItems).toEqual(['Socks']);
  expect(await photoStore.listFileNames()).toEqual([]);
});

it('reports a queued photo whose file is missing', async () => {
  const { ben, controls, photoStore, setPhoto, getBen } = await setUpMember();
  controls.setOnline(false);
  await setPhoto();
  await photoStore.deletePhoto((await photoStore.listFileNames())[0]!);

  controls.setOnline(true);
  await ben.sync.syncGroups();

  expect((await getBen()).photoDelivery).toEqual({ status: 'refused', errorCode: 'invalid_photo' });
});

it('lets the organizer set the photo of an unclaimed name only', async () => {
  const { organizer, groupId, ids } = await setUpMember();
  await organizer.sync.syncGroups();

  await organizer.groups.setPhoto(groupId, ids.Cleo, 'file:///cleo.jpg');

  expect((await readSyncedGroup(organizer, groupId)).participants[2]?.photo?.uri).toMatch(/^http/);
  await expect(organizer.groups.setPhoto(groupId, ids.Ben, null)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('does not overwrite the stored wishes of a name before it has read them', async () => {
  const group = await createMultiModeGroup();
  const storedBen = getStoredParticipant(group, 'Ben');
  storedBen.wishItems = ['Socks'];
  const ben = createTestPhone(group.server);
  const removeRule = ben.intercept(/GET.*wishlist/, async () => new Response('', { status: 404 }));
  await group.claimName('Ben', ben);
  await ben.groups.saveWishList(group.groupId, group.ids.Ben, { items: ['Tea'], draft: '' });

  removeRule();
  await ben.sync.syncGroups();

  expect(storedBen.wishItems).toEqual(['Socks', 'Tea']);
});
