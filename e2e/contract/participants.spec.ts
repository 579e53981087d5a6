import { createPortrait } from '../support/photos';
import {
  createCaller,
  describeContract,
  expect,
  getData,
  getOutcome,
  test,
  type Caller,
} from './fixtures';

const createJpeg = () => createPortrait(64, 48).jpeg().toBuffer();

function uploadPhoto(caller: Caller, id: string, bytes: Buffer) {
  const formData = new FormData();
  formData.append('photo', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }));
  return caller.PUT('/participants/{id}/photo', {
    params: { path: { id } },
    body: { photo: 'photo.jpg' },
    bodySerializer: () => formData,
  });
}

function fetchPhoto(caller: Caller, id: string) {
  return caller.GET('/photos/{id}', { params: { path: { id } }, parseAs: 'arrayBuffer' });
}

function saveWishes(caller: Caller, id: string, wishItems: string[]) {
  return caller.PUT('/participants/{id}/wishlist', {
    params: { path: { id } },
    body: { wishItems },
  });
}

describeContract(() => {
  test('lets only its owner read and write a wish list', async ({ group: { ana, ben, ids } }) => {
    const params = { path: { id: ids.ben } };

    await getData(saveWishes(ben, ids.ben, [' Wool  socks']));

    expect(await getData(ben.GET('/participants/{id}/wishlist', { params }))).toEqual({
      wishItems: ['Wool socks'],
    });
    expect(await getOutcome(ana.GET('/participants/{id}/wishlist', { params }))).toBe(
      '403 forbidden',
    );
    expect(await getOutcome(saveWishes(ana, ids.ben, []))).toBe('403 forbidden');
  });

  test('refuses wishes past a limit or the exchange date', async ({ server, group }) => {
    const saveBenWishes = (items: string[]) =>
      getOutcome(saveWishes(group.ben, group.ids.ben, items));

    expect(await saveBenWishes(Array(20).fill('🎁'.repeat(120)))).toBe('200');
    expect(await saveBenWishes(Array(21).fill('Tea'))).toBe('422 limit_exceeded');
    expect(await saveBenWishes(['x'.repeat(121)])).toBe('400 invalid_request');
    await server.setExchangeDate(group.id, '2020-12-24');
    expect(await saveBenWishes(['Tea'])).toBe('409 wishlist_closed');
  });

  test('accepts a push token from its owner only', async ({ group: { ana, ben, ids } }) => {
    const request = { params: { path: { id: ids.ben } }, body: { pushToken: 'token' } };

    expect(await getOutcome(ben.PUT('/participants/{id}/push-token', request))).toBe('204');
    expect(await getOutcome(ana.PUT('/participants/{id}/push-token', request))).toBe(
      '403 forbidden',
    );
  });

  test('serves a photo to the group only', async ({ server, group }) => {
    const { photoId } = await getData(uploadPhoto(group.ben, group.ids.ben, await createJpeg()));

    const bytes = await getData(fetchPhoto(group.ana, photoId));

    expect(Buffer.from(bytes)).toEqual(await createJpeg());
    expect((await getData(group.fetchGroup())).participants[1]?.photoId).toBe(photoId);
    expect(await getOutcome(fetchPhoto(createCaller(server), photoId))).toBe('401 unauthorized');
  });

  test('does not find a photo that is replaced, deleted or expired', async ({ server, group }) => {
    const { ben, ids } = group;
    const uploadJpeg = async () =>
      (await getData(uploadPhoto(ben, ids.ben, await createJpeg()))).photoId;

    const [replacedId, deletedId] = [await uploadJpeg(), await uploadJpeg()];
    expect(await getOutcome(fetchPhoto(ben, replacedId))).toBe('404 photo_not_found');

    await getData(ben.DELETE('/participants/{id}/photo', { params: { path: { id: ids.ben } } }));
    expect(await getOutcome(fetchPhoto(ben, deletedId))).toBe('404 photo_not_found');

    const expiredId = await uploadJpeg();
    await server.expireGroup(group.id);
    expect(await getOutcome(fetchPhoto(ben, expiredId))).toBe('404 photo_not_found');
  });

  test('lets the organizer set the photo of an unclaimed name only', async ({ group }) => {
    const { ana, ben, ids } = group;
    const jpeg = await createJpeg();

    expect(await getOutcome(uploadPhoto(ana, ids.cleo, jpeg))).toBe('200');
    expect(await getOutcome(uploadPhoto(ana, ids.ben, jpeg))).toBe('403 forbidden');
    expect(await getOutcome(uploadPhoto(ben, ids.cleo, jpeg))).toBe('403 forbidden');
  });

  test('refuses a photo that is not a JPEG or is too large', async ({ group: { ben, ids } }) => {
    const png = await createPortrait(64, 48).png().toBuffer();
    const oversizedJpeg = Buffer.concat([await createJpeg(), Buffer.alloc(150 * 1024)]);

    expect(await getOutcome(uploadPhoto(ben, ids.ben, png))).toBe('422 invalid_photo');
    expect((await uploadPhoto(ben, ids.ben, oversizedJpeg)).error).toMatchObject({
      code: 'payload_too_large',
      field: 'photo',
    });
  });
});
