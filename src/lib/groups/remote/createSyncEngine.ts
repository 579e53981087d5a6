import { isTransientError } from '@/lib/api/errors';
import { assertOnline, type ApiCall } from '@/lib/api/sendRequest';
import type { Schemas } from '@/lib/api/types';
import { createCoalescedTask, createTaskQueue } from '@/lib/storage/createTaskQueue';

import { createEmitter, type Subscribe } from '../createEmitter';
import { storeServerState } from './cache';
import { deliverOutbox } from './deliverOutbox';
import {
  selectMembershipSummaries,
  upsertMembership,
  type MembershipSummary,
} from './membershipTable';
import { refetchGroup } from './refetchGroup';
import { getMembership, sendGroupRequest, type RemoteContext } from './RemoteContext';

/** Schedules the requests of each group. */
export interface SyncEngine {
  listMemberships(): Promise<MembershipSummary[]>;
  /** Refetches the group, then delivers its queued edits. Resolves to false if that failed. */
  syncGroup(groupId: string): Promise<boolean>;
  /** Never rejects. */
  syncGroups(): Promise<void>;
  /** Resolves to false if edits remain queued. */
  deliverEdits(groupId: string): Promise<boolean>;
  /** Stores a secret and a membership, so that a sync recovers the result of a lost response. */
  prepareRegistration(groupId: string): Promise<void>;
  /** Sends a change after the group's earlier ones. A failure also triggers a sync. */
  sendChange<Data>(groupId: string, call: ApiCall<Data>): Promise<Data>;
  /** Like `sendChange`, and caches the group that the server returns. */
  changeGroup(groupId: string, call: ApiCall<Schemas['Group']>): Promise<Schemas['Group']>;
  /** Reports each group whose refetch or delivery failed and should be retried. */
  subscribeToFailures: Subscribe<string>;
}

interface GroupTasks {
  refetchCache(): Promise<void>;
  deliverEdits(): Promise<void>;
  enqueueChange: ReturnType<typeof createTaskQueue>;
}

export function createSyncEngine(context: RemoteContext): SyncEngine {
  const { clock, connectivity, credentials, database } = context;
  const tasksByGroupId = new Map<string, GroupTasks>();
  const failures = createEmitter<string>();

  function getTasks(groupId: string): GroupTasks {
    let tasks = tasksByGroupId.get(groupId);
    if (!tasks) {
      const refetchCache = createCoalescedTask(() => refetchGroup(context, groupId));
      const deliverEdits = createCoalescedTask(() => deliverOutbox(context, groupId, refetchCache));
      tasks = { refetchCache, deliverEdits, enqueueChange: createTaskQueue() };
      tasksByGroupId.set(groupId, tasks);
    }
    return tasks;
  }

  async function runTask(
    groupId: string,
    taskName: 'refetchCache' | 'deliverEdits',
  ): Promise<boolean> {
    try {
      await getTasks(groupId)[taskName]();
      return true;
    } catch (error) {
      if (isTransientError(error)) failures.emit(groupId);
      return false;
    }
  }

  async function syncGroup(groupId: string): Promise<boolean> {
    return (await runTask(groupId, 'refetchCache')) && runTask(groupId, 'deliverEdits');
  }

  async function sendOrSync<Data>(groupId: string, call: ApiCall<Data>): Promise<Data> {
    try {
      return await sendGroupRequest(context, groupId, call);
    } catch (error) {
      // A refusal is shown beside the current state. An unreachable server is not awaited twice.
      if (isTransientError(error)) failures.emit(groupId);
      else await syncGroup(groupId);
      throw error;
    }
  }

  const listMemberships = (): Promise<MembershipSummary[]> =>
    database.runTransaction(selectMembershipSummaries);

  return {
    listMemberships,
    syncGroup,
    subscribeToFailures: failures.subscribe,

    async syncGroups() {
      const memberships = await listMemberships().catch(() => []);
      await Promise.all(memberships.map(({ groupId }) => syncGroup(groupId)));
    },

    deliverEdits: (groupId) => runTask(groupId, 'deliverEdits'),

    prepareRegistration: (groupId) =>
      getTasks(groupId).enqueueChange(async () => {
        assertOnline(connectivity);
        await database.runTransaction((connection) =>
          upsertMembership(connection, groupId, clock.getNow().toISOString()),
        );
        await credentials.ensureSecret(groupId);
      }),

    sendChange: (groupId, call) => getTasks(groupId).enqueueChange(() => sendOrSync(groupId, call)),

    changeGroup: (groupId, call) =>
      getTasks(groupId).enqueueChange(async () => {
        const membership = await getMembership(context, groupId);
        const snapshot = await sendOrSync(groupId, call);
        const isStored = await storeServerState(context, membership, {
          status: 'active',
          snapshot,
        });
        if (!isStored) await runTask(groupId, 'refetchCache');
        return snapshot;
      }),
  };
}
