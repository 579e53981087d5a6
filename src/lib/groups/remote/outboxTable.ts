import type { AppErrorCode } from '@/lib/domain/errors';
import type { DeliveryState } from '@/lib/domain/types';
import type { SqlConnection } from '@/lib/storage/Database';

/**
 * An edit that the server has not accepted yet. By `kind`, the `payload` is:
 * - `wishMerge`, `wishes`: null, because they act on the membership's current `wishItems`
 * - `photo`: the file name, or null to remove the photo
 * - `seen`: the draw id
 * - `pushToken`: the token, or null to clear it
 */
export interface OutboxEntry {
  id: number;
  groupId: string;
  participantId: string;
  kind: 'wishMerge' | 'wishes' | 'photo' | 'seen' | 'pushToken';
  payload: string | null;
  /** Set once the server has refused the edit. A refused edit is not sent again. */
  errorCode: AppErrorCode | null;
}

type NewOutboxEntry = Omit<OutboxEntry, 'id' | 'errorCode'>;

/** Returns the entries of `groupId` in delivery order. */
export function selectOutbox(connection: SqlConnection, groupId: string): Promise<OutboxEntry[]> {
  return connection.runQuery(
    `SELECT id, group_id AS groupId, participant_id AS participantId, kind, payload,
      error_code AS errorCode
    FROM outbox WHERE group_id = ? ORDER BY id`,
    [groupId],
  );
}

/** Appends `entry`. It supersedes an earlier entry of the same participant and kind. */
export async function enqueueEdit(connection: SqlConnection, entry: NewOutboxEntry): Promise<void> {
  await connection.runQuery(
    'REPLACE INTO outbox (group_id, participant_id, kind, payload) VALUES (?, ?, ?, ?)',
    [entry.groupId, entry.participantId, entry.kind, entry.payload],
  );
}

export async function deleteEntry(connection: SqlConnection, entryId: number): Promise<void> {
  await connection.runQuery('DELETE FROM outbox WHERE id = ?', [entryId]);
}

export async function deleteParticipantEntries(
  connection: SqlConnection,
  groupId: string,
  participantId: string,
): Promise<void> {
  await connection.runQuery('DELETE FROM outbox WHERE group_id = ? AND participant_id = ?', [
    groupId,
    participantId,
  ]);
}

export async function markEntryRefused(
  connection: SqlConnection,
  entryId: number,
  errorCode: AppErrorCode,
): Promise<void> {
  await connection.runQuery('UPDATE outbox SET error_code = ?, payload = NULL WHERE id = ?', [
    errorCode,
    entryId,
  ]);
}

export function findEntry(
  outbox: readonly OutboxEntry[],
  participantId: string,
  kind: OutboxEntry['kind'],
): OutboxEntry | undefined {
  return outbox.find((entry) => entry.participantId === participantId && entry.kind === kind);
}

export function getDeliveryState(entry: OutboxEntry | undefined): DeliveryState {
  if (!entry) return { status: 'saved' };
  if (entry.errorCode === null) return { status: 'queued' };
  return { status: 'refused', errorCode: entry.errorCode };
}
