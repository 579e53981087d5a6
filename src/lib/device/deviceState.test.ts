import type { Database } from '@/lib/storage/Database';

import { createTestServices } from '../../../test/createTestServices';
import { getDeviceStateStore, type DeviceState } from './deviceState';

/** Reads through a new store, as after a restart. */
function readStoredState(database: Database): Promise<DeviceState> {
  return getDeviceStateStore({ ...database }).loadState();
}

it('has the documented defaults on a fresh install', async () => {
  expect(await readStoredState(createTestServices().database)).toMatchObject({
    defaultRevealStyle: 'starryNight',
    reminderEnabled: true,
    reminderTime: '18:00',
    lastReminderDate: null,
  });
});

it('keeps changes across a restart', async () => {
  const { database } = createTestServices();
  const changes = { defaultRevealStyle: 'frost', reminderTime: '07:05' } as const;
  await getDeviceStateStore(database).updateState(changes);
  expect(await readStoredState(database)).toMatchObject(changes);
});

it('replaces only the invalid rows with their defaults', async () => {
  const { database } = createTestServices();
  await database.runTransaction((connection) =>
    connection.runQuery(
      `INSERT INTO device_state VALUES
        ('reminderTime', '"25:00"'), ('defaultRevealStyle', '{'), ('reminderEnabled', 'false')`,
    ),
  );
  expect(await readStoredState(database)).toMatchObject({
    reminderTime: '18:00',
    defaultRevealStyle: 'starryNight',
    reminderEnabled: false,
  });
});

it('reverts a change that cannot be stored', async () => {
  const { database, controls } = createTestServices();
  const store = getDeviceStateStore(database);
  controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
  await expect(store.updateState({ reminderEnabled: false })).rejects.toThrow('Injected');
  expect(store.getState().reminderEnabled).toBe(true);
});

it('keeps both of two changes made before the first load', async () => {
  const store = getDeviceStateStore(createTestServices().database);
  const changes = { reminderEnabled: false, reminderTime: '07:05' };
  await Promise.all([
    store.updateState({ reminderEnabled: changes.reminderEnabled }),
    store.updateState({ reminderTime: changes.reminderTime }),
  ]);
  expect(store.getState()).toMatchObject(changes);
});
