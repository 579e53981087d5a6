import { createInMemoryServer } from '../../../dev/server/createInMemoryServer';
import {
  advanceClock,
  createDetails,
  createNewGroup,
  createTestPhone,
  dumpDatabase,
  getDateInDays,
  getParticipantId,
  listNames,
  readGroup,
} from '../../../test/groups/createTestPhone';

const FIRST_DRAW = { previousDrawId: null, allowUnclaimed: true };

function createNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Person ${index}`);
}

describe.each(['single', 'multi'] as const)('in %s mode', (mode) => {
  async function setUpGroup(otherNames = ['Ben', 'Cleo', 'Dev']) {
    const phone = createTestPhone(createInMemoryServer());
    const newGroup = createNewGroup({ mode, organizerName: mode === 'multi' ? 'Ana' : null });
    const { groups } = phone;
    const groupId = newGroup.id;
    await groups.createGroup(newGroup);
    await groups.addParticipants(groupId, mode === 'multi' ? otherNames : ['Ana', ...otherNames]);
    const group = await readGroup(phone, groupId);
    const getId = (name: string) => getParticipantId(group, name);
    const createPair = (a: string, b: string) => ({ aId: getId(a), bId: getId(b) });
    const getGroup = () => readGroup(phone, groupId);
    return { phone, groups, groupId, newGroup, getId, createPair, getGroup };
  }

  it('lists a created group after a restart', async () => {
    const { phone, groupId } = await setUpGroup();

    const groups = await phone.restartApp().groups.listGroups();

    expect(groups).toMatchObject([{ ...createDetails(), id: groupId, mode, status: 'setup' }]);
    expect(groups.map(listNames)).toEqual([['Ana', 'Ben', 'Cleo', 'Dev']]);
  });

  it('creates one group for a repeated id', async () => {
    const { groups, newGroup } = await setUpGroup();

    await groups.createGroup(newGroup);

    expect(await groups.listGroups()).toHaveLength(1);
  });

  it.each([
    { name: ' ' },
    { name: 'x'.repeat(41) },
    { budgetAmount: 10_000.01 },
    { budgetAmount: NaN },
    { exchangeDate: getDateInDays(-1) },
  ])('refuses the details %j', async (details) => {
    const { groups, groupId } = await setUpGroup();

    await expect(groups.updateGroup(groupId, createDetails(details))).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('moves expiresAt with the exchange date', async () => {
    const { groups, groupId, getGroup } = await setUpGroup();

    await groups.updateGroup(groupId, createDetails({ exchangeDate: getDateInDays(20) }));

    expect((await getGroup()).expiresAt).toBe(`${getDateInDays(27)}T00:00:00.000Z`);
  });

  it('notifies subscribers of a change', async () => {
    const { phone, groups, groupId } = await setUpGroup();
    const listener = jest.fn();
    phone.subscribeToChanges(listener);

    await groups.addParticipants(groupId, ['Eli']);

    expect(listener).toHaveBeenCalledWith(groupId);
  });

  it.each(['JOSÉ', 'Jose\u0301', ' José '])(
    'adds no name of a batch with %j twice',
    async (name) => {
      const { groups, groupId, getGroup } = await setUpGroup(['José']);

      await expect(groups.addParticipants(groupId, ['Eli', name])).rejects.toMatchObject({
        code: 'duplicate_name',
      });
      expect(listNames(await getGroup())).toEqual(['Ana', 'José']);
    },
  );

  it('keeps the order of concurrent additions', async () => {
    const { groups, groupId, getGroup } = await setUpGroup([]);
    const names = ["O'Neil", '李明', '<b>', '"🎁"', '123'];

    await Promise.all(names.map((name) => groups.addParticipants(groupId, [name])));

    expect(listNames(await getGroup())).toEqual(['Ana', ...names]);
  });

  it('renames to another spelling of the same name, but not to that of someone else', async () => {
    const { groups, groupId, getId, getGroup } = await setUpGroup(['Ben']);

    await groups.renameParticipant(groupId, getId('Ben'), 'BEN');

    await expect(groups.renameParticipant(groupId, getId('Ben'), 'ana')).rejects.toMatchObject({
      code: 'duplicate_name',
    });
    expect(listNames(await getGroup())).toEqual(['Ana', 'BEN']);
  });

  it('accepts 300 participants and 10,000 exclusions, and no more', async () => {
    const { groups, groupId, getGroup } = await setUpGroup(createNames(299));
    const ids = (await getGroup()).participants.map(({ id }) => id);
    const pairs = ids.flatMap((aId, index) => ids.slice(index + 1).map((bId) => ({ aId, bId })));

    await groups.addExclusions(groupId, pairs.slice(0, 10_000));

    await expect(groups.addParticipants(groupId, ['Eli'])).rejects.toMatchObject({
      code: 'participant_limit',
    });
    await expect(groups.addExclusions(groupId, pairs.slice(-1))).rejects.toMatchObject({
      code: 'exclusion_limit',
    });
    expect((await getGroup()).exclusions).toHaveLength(10_000);
  }, 30_000);

  it('ignores a pair that is excluded in either order', async () => {
    const { groups, groupId, createPair, getGroup } = await setUpGroup();

    await groups.addExclusions(groupId, [createPair('Ana', 'Ben'), createPair('Ben', 'Ana')]);
    await groups.addExclusions(groupId, [createPair('Ben', 'Ana')]);

    expect((await getGroup()).exclusions).toMatchObject([createPair('Ana', 'Ben')]);
  });

  it('removes an exclusion by id, and with its participant', async () => {
    const { groups, groupId, getId, createPair, getGroup } = await setUpGroup();
    const pairs = [createPair('Ana', 'Ben'), createPair('Ben', 'Cleo'), createPair('Cleo', 'Dev')];
    await groups.addExclusions(groupId, pairs);

    await groups.removeExclusions(groupId, [(await getGroup()).exclusions[0]!.id]);
    await groups.deleteParticipant(groupId, getId('Dev'));

    expect((await getGroup()).exclusions).toMatchObject([createPair('Ben', 'Cleo')]);
  });

  it('refuses to draw two participants', async () => {
    const { groups, groupId } = await setUpGroup(['Ben']);

    await expect(groups.drawNames(groupId, FIRST_DRAW)).rejects.toMatchObject({
      code: 'too_few_participants',
    });
  });

  it('stays in setup if the exclusions make a draw impossible', async () => {
    const { groups, groupId, createPair, getGroup } = await setUpGroup(['Ben', 'Cleo']);
    await groups.addExclusions(groupId, [createPair('Ana', 'Ben'), createPair('Ana', 'Cleo')]);

    await expect(groups.drawNames(groupId, FIRST_DRAW)).rejects.toMatchObject({
      code: 'draw_impossible',
    });
    expect((await getGroup()).status).toBe('setup');
  });

  it('draws once for two concurrent calls', async () => {
    const { groups, groupId, getGroup } = await setUpGroup();

    await Promise.all([
      groups.drawNames(groupId, FIRST_DRAW),
      groups.drawNames(groupId, FIRST_DRAW),
    ]);

    expect(await getGroup()).toMatchObject({ status: 'drawn', isRedrawn: false });
  });

  it('freezes names and exclusions after the draw, but not the details', async () => {
    const { groups, groupId, getId, createPair, getGroup } = await setUpGroup();
    await groups.drawNames(groupId, FIRST_DRAW);

    const results = await Promise.allSettled([
      groups.addParticipants(groupId, ['Eli']),
      groups.renameParticipant(groupId, getId('Ben'), 'Eli'),
      groups.deleteParticipant(groupId, getId('Ben')),
      groups.addExclusions(groupId, [createPair('Ana', 'Ben')]),
      groups.removeExclusions(groupId, []),
    ]);
    await groups.updateGroup(groupId, createDetails({ budgetAmount: 12.5 }));

    expect(results).toMatchObject(Array(5).fill({ reason: { code: 'group_frozen' } }));
    expect((await getGroup()).budgetAmount).toBe(12.5);
  });

  it('has no match before the draw', async () => {
    const { groups, groupId, getId } = await setUpGroup();

    await expect(groups.getMatch(groupId, getId('Ana'))).rejects.toMatchObject({
      code: 'not_drawn',
    });
  });

  it('scopes seen to one drawId', async () => {
    const { groups, groupId, getId, getGroup } = await setUpGroup();
    await groups.drawNames(groupId, FIRST_DRAW);
    const { drawId } = await groups.getMatch(groupId, getId('Ana'));
    await groups.markSeen(groupId, getId('Ana'), drawId);
    expect((await getGroup()).participants[0]).toMatchObject({ seen: true });

    await groups.drawNames(groupId, { previousDrawId: drawId, allowUnclaimed: true });
    await groups.markSeen(groupId, getId('Ana'), drawId);

    expect((await getGroup()).isRedrawn).toBe(true);
    expect((await getGroup()).participants[0]).toMatchObject({ seen: false });
  });

  it('keeps wishes and the draft across a restart', async () => {
    const { phone, groups, groupId, getId } = await setUpGroup();

    await groups.saveWishList(groupId, getId('Ana'), { items: [' Wool  socks'], draft: 'Te ' });

    expect(await phone.restartApp().groups.getWishList(groupId, getId('Ana'))).toMatchObject({
      items: ['Wool socks'],
      draft: 'Te ',
    });
  });

  it.each([
    ['21 wishes', createNames(21)],
    ['a wish of 121 characters', ['x'.repeat(121)]],
  ])('refuses %s', async (_title, items) => {
    const { groups, groupId, getId } = await setUpGroup();

    await expect(
      groups.saveWishList(groupId, getId('Ana'), { items, draft: '' }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('accepts wishes on the exchange date, and not on the next day', async () => {
    const { phone, groups, groupId, getId } = await setUpGroup();
    const saveWish = (wish: string) =>
      groups.saveWishList(groupId, getId('Ana'), { items: [wish], draft: '' });

    advanceClock(phone, 10);
    await saveWish('Socks');
    advanceClock(phone, 11);

    await expect(saveWish('Tea')).rejects.toMatchObject({ code: 'wishlist_closed' });
    expect((await groups.getWishList(groupId, getId('Ana'))).items).toEqual(['Socks']);
  });

  it('hides a group from expiresAt on', async () => {
    const { phone, groups, groupId, getGroup } = await setUpGroup();

    phone.services.controls.setNow((await getGroup()).expiresAt);

    expect(await groups.listGroups()).toEqual([]);
    expect(await groups.getGroup(groupId)).toBeNull();
  });

  it('leaves no row, file, cached image or secret of a deleted group', async () => {
    const { phone, groups, groupId, getId, createPair } = await setUpGroup();
    await groups.addExclusions(groupId, [createPair('Ana', 'Ben')]);
    await groups.setPhoto(groupId, getId('Ana'), 'file:///photo.jpg');
    await groups.drawNames(groupId, FIRST_DRAW);

    await groups.deleteGroup(groupId);

    const { controls, photoStore } = phone.services;
    expect(await dumpDatabase(phone)).toBe('[]');
    expect(await photoStore.listFileNames()).toEqual([]);
    expect(photoStore.clearImageCache).toHaveBeenCalled();
    expect(controls.getState().secrets).toEqual({});
  });
});
