import { createInMemoryServer } from '../../../../dev/server/createInMemoryServer';
import {
  advanceClock,
  createNewGroup,
  createTestPhone,
  dumpDatabase,
  readGroup,
} from '../../../../test/groups/createTestPhone';

const FIRST_DRAW = { previousDrawId: null, allowUnclaimed: false };

async function setUpGroup(phone = createTestPhone(createInMemoryServer())) {
  const newGroup = createNewGroup();
  const { groups } = phone;
  const groupId = newGroup.id;
  await groups.createGroup(newGroup);
  await groups.addParticipants(groupId, ['Ana', 'Ben', 'Cleo']);
  const ids = (await readGroup(phone, groupId)).participants.map(({ id }) => id);
  return { phone, groups, groupId, ids, anaId: ids[0]!, photoStore: phone.services.photoStore };
}

it('gives each giver one other participant, with their photo and wishes', async () => {
  const { groups, groupId, ids } = await setUpGroup();
  for (const id of ids) {
    await groups.saveWishList(groupId, id, { items: [`Wish of ${id}`], draft: 'Unsent' });
    await groups.setPhoto(groupId, id, 'file:///photo.jpg');
  }

  await groups.drawNames(groupId, FIRST_DRAW);

  const matches = await Promise.all(ids.map((id) => groups.getMatch(groupId, id)));
  expect(matches.map(({ receiver }) => receiver.id).sort()).toEqual([...ids].sort());
  matches.forEach(({ receiver }, index) => {
    expect(receiver.id).not.toBe(ids[index]);
    expect(receiver.wishItems).toEqual([`Wish of ${receiver.id}`]);
    expect(receiver.photo).not.toBeNull();
  });
});

it('sends no request', async () => {
  const { phone, groups, groupId, anaId } = await setUpGroup();

  await groups.setPhoto(groupId, anaId, 'file:///photo.jpg');
  await groups.drawNames(groupId, FIRST_DRAW);
  await phone.sync.syncGroups();

  expect(phone.requestLog).toEqual([]);
});

it('refuses a participant of another group', async () => {
  const { phone, groups, groupId } = await setUpGroup();
  const otherGroup = await setUpGroup(phone);

  await expect(groups.getWishList(groupId, otherGroup.anaId)).rejects.toMatchObject({
    code: 'participant_not_found',
  });
});

it('deletes the file of a replaced photo', async () => {
  const { phone, groups, groupId, anaId, photoStore } = await setUpGroup();

  await groups.setPhoto(groupId, anaId, 'file:///first.jpg');
  await groups.setPhoto(groupId, anaId, 'file:///second.jpg');

  const { photo } = (await readGroup(phone, groupId)).participants[0]!;
  expect((await photoStore.listFileNames()).map(photoStore.getPhotoSource)).toEqual([photo]);
});

it('deletes the file of a removed photo and of a deleted participant', async () => {
  const { groups, groupId, ids, anaId, photoStore } = await setUpGroup();
  await groups.setPhoto(groupId, anaId, 'file:///ana.jpg');
  await groups.setPhoto(groupId, ids[1]!, 'file:///ben.jpg');

  await groups.setPhoto(groupId, anaId, null);
  await groups.deleteParticipant(groupId, ids[1]!);

  expect(await photoStore.listFileNames()).toEqual([]);
});

it('keeps the previous photo if the new one cannot be copied', async () => {
  const { groups, groupId, anaId, photoStore } = await setUpGroup();
  await groups.setPhoto(groupId, anaId, 'file:///first.jpg');
  const expectedFileNames = await photoStore.listFileNames();
  jest.spyOn(photoStore, 'savePhoto').mockRejectedValueOnce(new Error('ENOENT'));

  await expect(groups.setPhoto(groupId, anaId, 'file:///missing.jpg')).rejects.toMatchObject({
    code: 'invalid_photo',
  });
  expect(await photoStore.listFileNames()).toEqual(expectedFileNames);
});

it('deletes a file that a crash left without a row', async () => {
  const { groups, groupId, anaId, photoStore } = await setUpGroup();
  await groups.setPhoto(groupId, anaId, 'file:///ana.jpg');
  const expectedFileNames = await photoStore.listFileNames();
  await photoStore.savePhoto('orphan.jpg', 'file:///orphan.jpg');

  await groups.deleteExpiredGroups();

  expect(await photoStore.listFileNames()).toEqual(expectedFileNames);
});

it('keeps the previous draw if a redraw fails partway', async () => {
  const { phone, groups, groupId, anaId } = await setUpGroup();
  await groups.drawNames(groupId, FIRST_DRAW);
  const expectedMatch = await groups.getMatch(groupId, anaId);
  await phone.services.database.runTransaction((connection) =>
    connection.executeScript(
      `CREATE TRIGGER fail_update BEFORE UPDATE ON groups BEGIN SELECT raise(FAIL, 'disk full'); END`,
    ),
  );

  await expect(
    groups.drawNames(groupId, { ...FIRST_DRAW, previousDrawId: expectedMatch.drawId }),
  ).rejects.toThrow('disk full');
  expect(await groups.getMatch(groupId, anaId)).toEqual(expectedMatch);
});

it('acceptance check 10: deletes the rows, photo files and cached images of an expired group', async () => {
  const { phone, groups, groupId, anaId, photoStore } = await setUpGroup();
  await groups.setPhoto(groupId, anaId, 'file:///ana.jpg');
  await groups.saveWishList(groupId, anaId, { items: ['Socks'], draft: '' });
  await groups.drawNames(groupId, FIRST_DRAW);
  advanceClock(phone, 18);

  await groups.deleteExpiredGroups();

  expect(await dumpDatabase(phone)).toBe('[]');
  expect(await photoStore.listFileNames()).toEqual([]);
  expect(photoStore.clearImageCache).toHaveBeenCalled();
});
