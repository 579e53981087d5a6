import { getBackoffDelay } from '@/lib/api/backoff';
import { openEventStream } from '@/lib/api/openEventStream';
import { createCoalescedTask } from '@/lib/storage/createTaskQueue';

import type { Subscribe } from '../createEmitter';
import type { SyncEngine } from './createSyncEngine';
import type { RemoteContext } from './RemoteContext';

/** A phone with a pending join request has no access to the group's events. */
const JOIN_REQUEST_POLL_INTERVAL_MS = 3000;

/**
 * While the phone is online, keeps an event stream open for each active group, polls pending join
 * requests and retries failed syncs. Returns the function that stops all of it.
 */
export function startLiveUpdates(
  { connectivity, credentials, server }: RemoteContext,
  engine: SyncEngine,
  subscribeToChanges: Subscribe<string>,
): () => void {
  const streamClosers = new Map<string, () => void>();
  const syncTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isStopped = false;

  const isRunning = (): boolean => !isStopped && connectivity.isOnline();

  async function syncGroup(groupId: string): Promise<void> {
    if (!(await engine.syncGroup(groupId))) return;
    failureCounts.delete(groupId);
    reconcileStreams();
  }

  function scheduleSync(groupId: string, delayMs: number): void {
    if (!isRunning() || syncTimers.has(groupId)) return;
    const timer = setTimeout(() => {
      syncTimers.delete(groupId);
      void syncGroup(groupId);
    }, delayMs);
    syncTimers.set(groupId, timer);
  }

  function scheduleRetry(groupId: string): void {
    const failureCount = (failureCounts.get(groupId) ?? 0) + 1;
    failureCounts.set(groupId, failureCount);
    scheduleSync(groupId, getBackoffDelay(failureCount));
  }

  function closeStreams(keptGroupIds: readonly string[]): void {
    for (const [groupId, closeStream] of streamClosers) {
      if (keptGroupIds.includes(groupId)) continue;
      closeStream();
      streamClosers.delete(groupId);
    }
  }

  function stopActivity(): void {
    closeStreams([]);
    syncTimers.forEach((timer) => clearTimeout(timer));
    syncTimers.clear();
    failureCounts.clear();
  }

  const updateStreams = createCoalescedTask(async () => {
    const memberships = await engine.listMemberships();
    const activeMemberships = memberships.filter(({ status }) => status === 'active');
    closeStreams(activeMemberships.map(({ groupId }) => groupId));
    for (const { groupId, status } of memberships) {
      if (status === 'requestPending') scheduleSync(groupId, JOIN_REQUEST_POLL_INTERVAL_MS);
    }
    for (const { groupId } of activeMemberships) {
      const secret = await credentials.getSecret(groupId);
      if (secret === null || !isRunning() || streamClosers.has(groupId)) continue;
      const onInvalidate = (): void => void syncGroup(groupId);
      streamClosers.set(groupId, openEventStream({ server, groupId, secret, onInvalidate }));
    }
  });

  function reconcileStreams(): void {
    if (!isRunning()) return;
    updateStreams().catch((error: unknown) => console.warn('updateStreams failed', error));
  }

  const unsubscribeFunctions = [
    subscribeToChanges(reconcileStreams),
    engine.subscribeToFailures(scheduleRetry),
    connectivity.subscribe((isOnline) => {
      if (!isOnline) return stopActivity();
      reconcileStreams();
      void engine.syncGroups();
    }),
  ];
  reconcileStreams();

  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    stopActivity();
  };
}
