import {
  createTestPhone,
  dumpDatabase,
  listNames,
  readGroup,
} from '../../../../test/groups/createTestPhone';
import {
  createMultiModeGroup,
  getStoredParticipant,
  readSyncedGroup,
} from '../../../../test/groups/multiMode';

/** Ben has claimed his name and stored a wish and a photo. */
async function setUpMember() {
  const group = await createMultiModeGroup();
  const ben = await group.claimName('Ben');
  await ben.groups.saveWishList(group.groupId, group.ids.Ben, { items: ['Socks'], draft: 'Te' });
  await ben.groups.setPhoto(group.groupId, group.ids.Ben, 'file:///ben.jpg');
  await ben.sync.syncGroups();
  return { ...group, ben, storedBen: getStoredParticipant(group, 'Ben') };
}

describe('findGroupByCode', () => {
  it('returns the unclaimed names for a code in any letter case', async () => {
    const { server, joinCode, ids } = await setUpMember();

    const preview = await createTestPhone(server).memberships.findGroupByCode(
      joinCode.toLowerCase(),
    );

    expect(preview).toMatchObject({
      joinCode,
      participantCount: 3,
      unclaimedParticipants: [{ id: ids.Cleo, name: 'Cleo' }],
    });
  });

  it.each(['ZZZZZZ', '../OIL'])('rejects %j with group_not_found', async (joinCode) => {
    const { ben } = await setUpMember();

    await expect(ben.memberships.findGroupByCode(joinCode)).rejects.toMatchObject({
      code: 'group_not_found',
    });
  });
});

describe('claimName', () => {
  it('gives the name to the first of two phones, and lists no group on the second', async () => {
    const { server, claimName, groupId, ids } = await createMultiModeGroup();
    const first = await claimName('Ben');
    const second = createTestPhone(server);

    await expect(claimName('Ben', second)).rejects.toMatchObject({ code: 'already_claimed' });

    expect((await readGroup(first, groupId)).viewer).toEqual({
      membershipStatus: 'active',
      isOrganizer: false,
      participantId: ids.Ben,
    });
    expect(await second.groups.listGroups()).toEqual([]);
  });

  it('allows one name a phone', async () => {
    const { ben, claimName } = await setUpMember();

    await expect(claimName('Cleo', ben)).rejects.toMatchObject({ code: 'phone_already_has_claim' });
  });

  it('allows an unclaimed name after the draw', async () => {
    const { claimName, drawNames, groupId, ids } = await createMultiModeGroup();
    const drawId = await drawNames();

    const cleo = await claimName('Cleo');

    expect(await cleo.groups.getMatch(groupId, ids.Cleo)).toMatchObject({ drawId });
  });

  it('refuses the phone of the organizer after the draw', async () => {
    const { organizer, claimName, drawNames, groupId, ids } = await createMultiModeGroup();
    await organizer.memberships.releaseName(groupId, ids.Ana, 'leave');
    await drawNames();

    await expect(claimName('Ben', organizer)).rejects.toMatchObject({ code: 'forbidden' });
    expect((await readGroup(organizer, groupId)).viewer.isOrganizer).toBe(true);
  });

  it('keeps the secret out of SQLite', async () => {
    const { ben } = await setUpMember();

    const secrets = Object.values(ben.services.controls.getState().secrets);

    expect(secrets).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/)]);
    expect(await dumpDatabase(ben)).not.toContain(secrets[0]);
  });
});

describe('releaseName', () => {
  it('clears the wishes and photo when a member releases their own name', async () => {
    const { ben, storedBen, groupId, ids } = await setUpMember();

    await ben.memberships.releaseName(groupId, ids.Ben, 'leave');

    expect(storedBen).toMatchObject({ wishItems: [], photo: null });
    expect((await readGroup(ben, groupId)).viewer.membershipStatus).toBe('released');
  });

  it('refuses a member their own release after the draw', async () => {
    const { ben, drawNames, groupId, ids } = await setUpMember();
    await drawNames();

    await expect(ben.memberships.releaseName(groupId, ids.Ben, 'leave')).rejects.toMatchObject({
      code: 'group_frozen',
    });
  });

  it('transfers the wishes and photo to the next phone for newPhone', async () => {
    const { organizer, claimName, drawNames, groupId, ids } = await setUpMember();
    await drawNames();

    await organizer.memberships.releaseName(groupId, ids.Ben, 'newPhone');
    const newPhone = await claimName('Ben');

    expect((await newPhone.groups.getWishList(groupId, ids.Ben)).items).toEqual(['Socks']);
    expect((await readGroup(newPhone, groupId)).participants[1]?.photo).not.toBeNull();
  });

  it('clears the wishes and photo for wrongPerson', async () => {
    const { organizer, storedBen, groupId, ids } = await setUpMember();

    await organizer.memberships.releaseName(groupId, ids.Ben, 'wrongPerson');

    expect(storedBen).toMatchObject({ wishItems: [], photo: null });
    expect((await readGroup(organizer, groupId)).participants[1]?.isClaimed).toBe(false);
  });

  it('keeps an organizer the organizer when their participant is deleted', async () => {
    const { organizer, groupId, ids } = await createMultiModeGroup();

    await organizer.groups.deleteParticipant(groupId, ids.Ana);

    expect((await readSyncedGroup(organizer, groupId)).viewer).toEqual({
      membershipStatus: 'active',
      isOrganizer: true,
      participantId: null,
    });
  });
});

describe('a released phone', () => {
  it('drops its cached match and the participants', async () => {
    const { organizer, ben, drawNames, groupId, ids } = await setUpMember();
    await drawNames();
    const { receiver } = await ben.groups.getMatch(groupId, ids.Ben);

    await organizer.memberships.releaseName(groupId, ids.Ben, 'wrongPerson');

    expect(await readSyncedGroup(ben, groupId)).toMatchObject({
      participants: [],
      viewer: { membershipStatus: 'released', participantId: null },
    });
    expect(await dumpDatabase(ben)).not.toContain(receiver.id);
  });

  it('does not fall back on the cached match when the server refuses it', async () => {
    const { organizer, ben, drawNames, groupId, ids } = await setUpMember();
    await drawNames();
    await ben.groups.getMatch(groupId, ids.Ben);
    await organizer.memberships.releaseName(groupId, ids.Ben, 'wrongPerson');

    await expect(ben.groups.getMatch(groupId, ids.Ben)).rejects.toMatchObject({
      code: 'claim_revoked',
    });
  });

  it('keeps its wishes when its participant is deleted', async () => {
    const { organizer, ben, groupId, ids } = await setUpMember();

    await organizer.groups.deleteParticipant(groupId, ids.Ben);
    await ben.sync.syncGroups();

    expect(await ben.groups.getWishList(groupId, ids.Ben)).toEqual({
      items: ['Socks'],
      draft: 'Te',
      delivery: { status: 'refused', errorCode: 'claim_revoked' },
    });
  });

  it('delivers its wishes to the name that it claims next', async () => {
    const group = await setUpMember();
    const { organizer, ben, groupId, ids } = group;
    await organizer.memberships.releaseName(groupId, ids.Ben, 'wrongPerson');
    await ben.sync.syncGroups();

    await group.claimName('Cleo', ben);

    expect(getStoredParticipant(group, 'Cleo').wishItems).toEqual(['Socks']);
    expect(await ben.groups.getWishList(groupId, ids.Cleo)).toMatchObject({
      items: ['Socks'],
      delivery: { status: 'saved' },
    });
  });

  it('keeps a merged list that exceeds the limit, and delivers it once shortened', async () => {
    const group = await setUpMember();
    const { organizer, ben, groupId, ids } = group;
    const serverItems = Array.from({ length: 20 }, (_, index) => `Wish ${index}`);
    getStoredParticipant(group, 'Cleo').wishItems = serverItems;
    await organizer.memberships.releaseName(groupId, ids.Ben, 'wrongPerson');
    await group.claimName('Cleo', ben);
    const { items, delivery } = await ben.groups.getWishList(groupId, ids.Cleo);
    expect([items, delivery.status]).toEqual([[...serverItems, 'Socks'], 'refused']);

    await ben.groups.saveWishList(groupId, ids.Cleo, { items: items.slice(1), draft: '' });
    await ben.sync.syncGroups();

    expect(getStoredParticipant(group, 'Cleo').wishItems).toEqual(items.slice(1));
  });

  it('counts as released if the keychain has lost its secret', async () => {
    const { ben, groupId } = await setUpMember();
    ben.services.controls.setState({ secrets: {} });

    const group = await readSyncedGroup(ben.restartApp(), groupId);

    expect(group.viewer.membershipStatus).toBe('released');
  });
});

describe('leaveGroup', () => {
  it('releases the name before the draw', async () => {
    const { organizer, ben, groupId } = await setUpMember();

    await ben.memberships.leaveGroup(groupId);

    expect(await dumpDatabase(ben)).toBe('[]');
    expect((await readSyncedGroup(organizer, groupId)).participants[1]?.isClaimed).toBe(false);
  });

  it('keeps the group if the name cannot be released offline', async () => {
    const { ben, groupId } = await setUpMember();
    ben.services.controls.setOnline(false);

    await expect(ben.memberships.leaveGroup(groupId)).rejects.toMatchObject({ code: 'offline' });
    expect(listNames(await readGroup(ben, groupId))).toContain('Ben');
  });

  it('only removes the group from the phone after the draw', async () => {
    const { organizer, ben, storedBen, drawNames, groupId } = await setUpMember();
    await drawNames();
    await ben.sync.syncGroups();

    await ben.memberships.leaveGroup(groupId);

    expect(await dumpDatabase(ben)).toBe('[]');
    expect(storedBen.wishItems).toEqual(['Socks']);
    expect((await readSyncedGroup(organizer, groupId)).participants[1]?.isClaimed).toBe(true);
  });

  it('keeps the group if names were drawn since the last sync', async () => {
    const { ben, drawNames, groupId } = await setUpMember();
    await drawNames();

    await expect(ben.memberships.leaveGroup(groupId)).rejects.toMatchObject({
      code: 'group_frozen',
    });
    expect((await readGroup(ben, groupId)).status).toBe('drawn');
  });

  it('refuses the organizer, who would lose control of the group', async () => {
    const { organizer, groupId } = await createMultiModeGroup();

    await expect(organizer.memberships.leaveGroup(groupId)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
