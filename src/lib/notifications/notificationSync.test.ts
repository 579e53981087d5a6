import { getDeviceStateStore } from '@/lib/device/deviceState';
import type { Group, Viewer } from '@/lib/domain/types';
import { getRepositories } from '@/lib/groups/getRepositories';

import { createTestServices } from '../../../test/createTestServices';
import { getBannerGroups } from './announceDraws';
import { checkForDraws, getNotificationSync } from './notificationSync';

const MEMBER: Viewer = { membershipStatus: 'active', isOrganizer: false, participantId: 'ben' };
const ORGANIZER: Viewer = { ...MEMBER, isOrganizer: true };
const DRAWN = { status: 'drawn', drawId: 'first' } as const;

function createGroup(changes: Partial<Group> & { seen?: boolean } = {}): Group {
  const { seen = false, ...groupChanges } = changes;
  return {
    id: 'cousins',
    name: 'Cousins',
    budgetAmount: 25,
    currency: 'EUR',
    exchangeDate: '2027-12-24',
    revealStyle: 'frost',
    mode: 'multi',
    status: 'setup',
    joinCode: 'K7M4XP',
    createdAt: '2027-11-30T00:00:00.000Z',
    expiresAt: '2027-12-31T00:00:00.000Z',
    drawId: null,
    isRedrawn: false,
    participants: [
      {
        id: 'ben',
        name: 'Ben',
        photo: null,
        photoDelivery: { status: 'saved' },
        isClaimed: true,
        seen,
      },
    ],
    exclusions: [],
    joinRequests: [],
    viewer: MEMBER,
    ...groupChanges,
  };
}

/** A phone whose stored groups the test supplies. */
function createPhone(permissionAnswer: 'granted' | 'denied' = 'granted') {
  const services = createTestServices();
  const { controls } = services;
  controls.setNow('2027-12-01T08:00');
  controls.setState({ permissionAnswers: { camera: 'denied', notifications: permissionAnswer } });
  const repositories = getRepositories(services);
  const listGroups = jest.spyOn(repositories.groups, 'listGroups');
  const savePushToken = jest.spyOn(repositories.memberships, 'savePushToken').mockResolvedValue();
  const store = getDeviceStateStore(services.database);
  const sync = getNotificationSync(services);

  async function syncWith(...groups: Group[]): Promise<void> {
    listGroups.mockResolvedValue(groups);
    await Promise.all([sync.syncNotifications(), sync.requestPermissions()]);
  }

  function hasBanner(group: Group): boolean {
    return getBannerGroups([group], store.getState().knownDraws).length > 0;
  }

  return {
    services,
    controls,
    repositories,
    listGroups,
    savePushToken,
    store,
    syncWith,
    hasBanner,
  };
}

describe('the daily reminder', () => {
  const ownedGroup = createGroup({ viewer: ORGANIZER });

  it('requests permission once, for the first owned group', async () => {
    const { services, syncWith } = createPhone('denied');
    const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
    await syncWith();
    expect(requestPermission).not.toHaveBeenCalled();

    await syncWith(ownedGroup);
    await syncWith(ownedGroup, { ...ownedGroup, id: 'office' });
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not fire again when the time is moved later after it has fired', async () => {
    const { controls, store, syncWith } = createPhone();
    await syncWith(ownedGroup);
    controls.setNow('2027-12-01T18:30');
    for (const reminderTime of ['20:00', '21:00']) {
      await store.updateState({ reminderTime });
      await syncWith(ownedGroup);
    }
    controls.setNow('2027-12-01T23:59');
    expect(controls.getState().shownNotifications).toHaveLength(1);

    controls.setNow('2027-12-02T21:01');
    expect(controls.getState().shownNotifications).toHaveLength(2);
  });

  it('names two waiting groups in one notification', async () => {
    const { controls, syncWith } = createPhone();
    await syncWith(ownedGroup, { ...ownedGroup, id: 'office', name: 'Office' });
    controls.setNow('2027-12-01T23:59');
    expect(controls.getState().shownNotifications).toMatchObject([
      {
        title: 'Cousins and Office',
        body: 'Your groups are waiting: invite friends or draw names.',
      },
    ]);
  });

  it('ends at expiry although the app is never opened again', async () => {
    const { controls, syncWith } = createPhone();
    await syncWith({ ...ownedGroup, expiresAt: new Date('2027-12-03T12:00').toISOString() });
    controls.setNow('2028-03-01T00:00');
    expect(controls.getState().shownNotifications.map(({ id }) => id)).toEqual([
      'reminder-2027-12-01',
      'reminder-2027-12-02',
    ]);
  });

  it('is canceled when the last group is deleted, even if the database is read-only', async () => {
    const { controls, syncWith } = createPhone();
    await syncWith(ownedGroup);
    controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
    await expect(syncWith()).rejects.toThrow('Injected');
    expect(controls.getState().scheduledNotifications).toEqual([]);
  });
});

describe('push registration', () => {
  it('sends one token for a claim', async () => {
    const { savePushToken, syncWith } = createPhone();
    await syncWith(createGroup());
    await syncWith(createGroup());
    expect(savePushToken.mock.calls).toEqual([['cousins', expect.any(String)]]);
  });

  it('waits until a join request is approved', async () => {
    const { savePushToken, syncWith } = createPhone();
    const viewer: Viewer = { ...MEMBER, membershipStatus: 'requestPending', participantId: null };
    await syncWith(createGroup({ viewer }));
    expect(savePushToken).not.toHaveBeenCalled();

    await syncWith(createGroup());
    expect(savePushToken).toHaveBeenCalledTimes(1);
  });

  it('sends null while permission is denied, and a token once it is granted', async () => {
    const { controls, savePushToken, syncWith } = createPhone('denied');
    await syncWith(createGroup());
    await syncWith(createGroup());
    controls.setState({ permissions: { camera: 'denied', notifications: 'granted' } });
    await syncWith(createGroup());
    expect(savePushToken.mock.calls.map(([, token]) => token)).toEqual([null, expect.any(String)]);
  });

  it('retries in the next sync if the token cannot be queued', async () => {
    const { savePushToken, syncWith } = createPhone();
    savePushToken.mockRejectedValueOnce(new Error('Disk full'));
    await expect(syncWith(createGroup())).rejects.toThrow('Disk full');
    await syncWith(createGroup());
    expect(savePushToken).toHaveBeenCalledTimes(2);
  });
});

describe('draw announcements', () => {
  it('notifies once for a draw and once for a redraw', async () => {
    const { controls, syncWith, hasBanner } = createPhone();
    const redrawnGroup = createGroup({ ...DRAWN, drawId: 'second', isRedrawn: true });
    for (const group of [createGroup(), createGroup(DRAWN), createGroup(DRAWN), redrawnGroup]) {
      await syncWith(group);
    }
    expect(controls.getState().shownNotifications).toMatchObject([
      { title: 'Names have been drawn', groupId: 'cousins' },
      { title: 'Names have been drawn again', groupId: 'cousins' },
    ]);
    expect(hasBanner(redrawnGroup)).toBe(false);
  });

  it.each<[string, Viewer]>([
    ['the organizer', ORGANIZER],
    ['a released member', { ...MEMBER, membershipStatus: 'released', participantId: null }],
  ])('announces nothing to %s', async (_description, viewer) => {
    const { controls, syncWith, hasBanner } = createPhone();
    await syncWith(createGroup());
    await syncWith(createGroup({ ...DRAWN, viewer }));
    expect(controls.getState().notifiedGroupIds).toEqual([]);
    expect(hasBanner(createGroup({ ...DRAWN, viewer }))).toBe(false);
  });

  it('shows the banner until the match is seen if permission is denied', async () => {
    const { controls, syncWith, hasBanner } = createPhone('denied');
    await syncWith(createGroup());
    await syncWith(createGroup(DRAWN));
    expect(controls.getState().notifiedGroupIds).toEqual([]);
    expect(hasBanner(createGroup(DRAWN))).toBe(true);
    expect(hasBanner(createGroup({ ...DRAWN, seen: true }))).toBe(false);
  });

  it('shows the banner if the notification fails', async () => {
    const { services, syncWith, hasBanner } = createPhone();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(services.pushGateway, 'notifyDrawn').mockRejectedValue(new Error('Rejected'));
    await syncWith(createGroup());
    await syncWith(createGroup(DRAWN));
    expect(hasBanner(createGroup(DRAWN))).toBe(true);
  });

  it('shows only the banner for a claim made after the draw', async () => {
    const { controls, syncWith, hasBanner } = createPhone();
    controls.setState({ permissions: { camera: 'denied', notifications: 'granted' } });
    await syncWith(createGroup(DRAWN));
    expect(controls.getState().notifiedGroupIds).toEqual([]);
    expect(hasBanner(createGroup(DRAWN))).toBe(true);
  });
});

describe('the background task', () => {
  it('is enabled only while this phone is a member of a group', async () => {
    const { controls, syncWith } = createPhone();
    await syncWith(createGroup());
    expect(controls.getState().isBackgroundTaskEnabled).toBe(true);

    await syncWith(createGroup({ viewer: ORGANIZER }));
    expect(controls.getState().isBackgroundTaskEnabled).toBe(false);
  });

  it('notifies once when it finds the same draw as the live connection', async () => {
    const { services, controls, repositories, listGroups, syncWith } = createPhone();
    await syncWith(createGroup());
    jest.spyOn(repositories.sync, 'syncGroups').mockImplementation(async () => {
      listGroups.mockResolvedValue([createGroup(DRAWN)]);
    });
    await Promise.all([checkForDraws(services), syncWith(createGroup(DRAWN))]);
    expect(controls.getState().notifiedGroupIds).toEqual(['cousins']);
  });
});
