import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { REVEAL_STYLE_IDS } from '@/lib/domain/types';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import type { Database } from '@/lib/storage/Database';
import { parseJson } from '@/lib/storage/parseJson';

/** Each field is one JSON row of `device_state`. A missing or invalid row reads as its default. */
const deviceStateSchema = z.object({
  defaultRevealStyle: z.enum(REVEAL_STYLE_IDS).catch('starryNight'),
  reminderEnabled: z.boolean().catch(true),
  /** `HH:mm` on the phone's clock. */
  reminderTime: z.string().time().length('HH:mm'.length).catch('18:00'),
  lastReminderDate: z.string().date().nullable().catch(null),
  /** The OS does not report a fired reminder, so it is inferred from these timestamps. */
  scheduledReminderTimes: z.array(z.string().datetime()).catch([]),
  hasRequestedReminderPermission: z.boolean().catch(false),
  lastReviewRequestAt: z.string().datetime().nullable().catch(null),
  /** By group id: the last draw that this phone has handled. */
  knownDraws: z
    .record(z.object({ drawId: z.string().nullable(), hasBanner: z.boolean() }))
    .catch({}),
  /** By group id: the claim for which the result of `PushGateway.register` was sent. */
  pushRegistrations: z
    .record(z.object({ participantId: z.string(), hasToken: z.boolean() }))
    .catch({}),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export interface DeviceStateStore extends Omit<StoreApi<DeviceState>, 'setState'> {
  /** Returns the state, which has its defaults until the first call succeeds. */
  loadState(): Promise<DeviceState>;
  /** Applies `changes` at once, and reverts them and rejects if they cannot be stored. */
  updateState(changes: Partial<DeviceState>): Promise<void>;
}

async function readState(database: Database): Promise<DeviceState> {
  const rows = await database.runTransaction((connection) =>
    connection.runQuery<{ key: string; value: string }>('SELECT key, value FROM device_state'),
  );
  return deviceStateSchema.parse(
    Object.fromEntries(rows.map(({ key, value }) => [key, parseJson(z.unknown(), value)])),
  );
}

function writeEntries(database: Database, entries: [string, unknown][]): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const [key, value] of entries) {
      await connection.runQuery('INSERT OR REPLACE INTO device_state (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    }
  });
}

function createDeviceStateStore(database: Database): DeviceStateStore {
  const { setState, ...store } = createStore(() => deviceStateSchema.parse({}));
  let isLoaded = false;

  async function loadState(): Promise<DeviceState> {
    if (isLoaded) return store.getState();
    const storedState = await readState(database);
    // A concurrent call may have loaded the state, and its caller may have changed it since.
    if (!isLoaded) setState(storedState);
    isLoaded = true;
    return store.getState();
  }

  async function updateState(changes: Partial<DeviceState>): Promise<void> {
    if (!isLoaded) await loadState();
    const previousState: Record<string, unknown> = store.getState();
    const entries = Object.entries(changes).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(previousState[key]),
    );
    if (entries.length === 0) return;
    setState(Object.fromEntries(entries));
    try {
      await writeEntries(database, entries);
    } catch (error) {
      setState(Object.fromEntries(entries.map(([key]) => [key, previousState[key]])));
      throw error;
    }
  }

  return { ...store, loadState, updateState };
}

/** Returns the one store that mirrors the `device_state` table of `database`. */
export const getDeviceStateStore = memoizeByIdentity(createDeviceStateStore);
