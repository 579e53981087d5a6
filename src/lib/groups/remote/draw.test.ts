import { installFakeTimers, runUntilSettled } from '../../../../test/fakeTimers';
import { dumpDatabase, readGroup } from '../../../../test/groups/createTestPhone';
import {
  createMultiModeGroup,
  getStoredParticipant,
  readSyncedGroup,
} from '../../../../test/groups/multiMode';

const FIRST_DRAW = { previousDrawId: null, allowUnclaimed: false };

installFakeTimers();

async function setUpDrawnGroup() {
  const group = await createMultiModeGroup();
  const ben = await group.claimName('Ben');
  await group.drawNames();
  const getMatch = (phone = ben) => phone.groups.getMatch(group.groupId, group.ids.Ben);
  return { ...group, ben, getMatch };
}

it('refuses unclaimed names without allowUnclaimed', async () => {
  const { organizer, groupId } = await createMultiModeGroup();

  await expect(organizer.groups.drawNames(groupId, FIRST_DRAW)).rejects.toMatchObject({
    code: 'unclaimed_participants',
  });
});

it('stores no draw of a group that has changed, and caches the change', async () => {
  const { organizer, groupId, server, ids } = await createMultiModeGroup();
  server.groups.get(groupId)!.exclusions.push({ id: 'new', aId: ids.Ana, bId: ids.Ben });

  await expect(
    organizer.groups.drawNames(groupId, { ...FIRST_DRAW, allowUnclaimed: true }),
  ).rejects.toMatchObject({ code: 'group_changed' });

  expect(await readGroup(organizer, groupId)).toMatchObject({
    status: 'setup',
    exclusions: [{ id: 'new' }],
  });
});

it('refuses to draw offline', async () => {
  const { organizer, groupId } = await createMultiModeGroup();
  organizer.services.controls.setOnline(false);

  await expect(organizer.groups.drawNames(groupId, FIRST_DRAW)).rejects.toMatchObject({
    code: 'offline',
  });
});

it('keeps no assignment on the phone of the organizer', async () => {
  const { organizer, groupId, ids } = await setUpDrawnGroup();

  expect(await dumpDatabase(organizer)).not.toMatch(/giver|receiver/i);
  await expect(organizer.groups.getMatch(groupId, ids.Ben)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('refetches the match for each reveal', async () => {
  const group = await setUpDrawnGroup();
  const { receiver } = await group.getMatch();

  getStoredParticipant(group, receiver.name).wishItems = ['Tea'];

  expect((await group.getMatch()).receiver.wishItems).toEqual(['Tea']);
});

it('reveals the cached match offline after a restart', async () => {
  const { ben, getMatch } = await setUpDrawnGroup();
  const expectedMatch = await getMatch();

  ben.services.controls.setOnline(false);

  expect(await getMatch(ben.restartApp())).toEqual(expectedMatch);
});

it('reveals the cached match after one attempt if the server does not respond', async () => {
  const { ben, getMatch } = await setUpDrawnGroup();
  const expectedMatch = await getMatch();
  const interceptor = jest.fn(() => new Promise<never>(() => {}));
  ben.intercept(/assignment/, interceptor);

  expect(await runUntilSettled(getMatch())).toEqual(expectedMatch);
  expect(interceptor).toHaveBeenCalledTimes(1);
});

it('drops the cached match at a redraw', async () => {
  const { ben, groupId, drawNames, getMatch } = await setUpDrawnGroup();
  await getMatch();

  await drawNames();

  expect((await readSyncedGroup(ben, groupId)).isRedrawn).toBe(true);
  ben.services.controls.setOnline(false);
  await expect(getMatch()).rejects.toMatchObject({ code: 'offline' });
});

it('refetches the group if the match is of a newer draw', async () => {
  const { ben, groupId, drawNames, getMatch } = await setUpDrawnGroup();
  await getMatch();
  const drawId = await drawNames();

  expect(await getMatch()).toMatchObject({ drawId });
  expect(await readGroup(ben, groupId)).toMatchObject({ drawId });
});
