import type { Schemas } from '@/lib/api/types';
import { getLatestExpiry } from '@/lib/domain/expiry';
import type { MembershipStatus, Timestamp } from '@/lib/domain/types';
import type { SqlConnection } from '@/lib/storage/Database';
import { parseJson } from '@/lib/storage/parseJson';

import { assignmentSchema, snapshotSchema, type GroupSnapshot } from './snapshot';

/** This phone's record of one multi-mode group. */
export interface Membership {
  groupId: string;
  /** `provisional`: the server has not confirmed the create, claim or join request. Not listed. */
  status: MembershipStatus | 'provisional';
  /** Incremented by each stored response. A response is stored only if this has not changed. */
  revision: number;
  /** The time of the last create, claim or join request. */
  requestedAt: Timestamp;
  /** The join requests that may exist on the server, newest first. */
  joinRequestIds: string[];
  /** The participant that `wishItems` were typed for. It outlives the claim. */
  lastParticipantId: string | null;
  isRedrawn: boolean;
  assignment: Schemas['Assignment'] | null;
  wishItems: string[];
  wishDraft: string;
  /** Null if the stored JSON is invalid. The next sync replaces it. */
  snapshot: GroupSnapshot | null;
}

export type MembershipSummary = Pick<Membership, 'groupId' | 'status'>;

type EncodedField = 'joinRequestIds' | 'isRedrawn' | 'assignment' | 'wishItems' | 'snapshot';

interface MembershipRow extends Omit<Membership, EncodedField> {
  joinRequestIds: string;
  isRedrawn: number;
  assignment: string | null;
  wishItems: string;
  snapshot: string | null;
}

/** Validating 10,000 exclusions takes tens of milliseconds, and one edit causes several reads. */
const parsedSnapshots = new Map<string, { json: string | null; snapshot: GroupSnapshot | null }>();

function parseSnapshot({ groupId, snapshot: json }: MembershipRow): GroupSnapshot | null {
  const parsed = parsedSnapshots.get(groupId);
  if (parsed?.json === json) return parsed.snapshot;
  const snapshot = parseJson(snapshotSchema, json);
  parsedSnapshots.set(groupId, { json, snapshot });
  return snapshot;
}

/** Returns the memberships: all of them, or only that of `groupId` if it is not null. */
export async function selectMemberships(
  connection: SqlConnection,
  groupId: string | null,
): Promise<Membership[]> {
  const rows = await connection.runQuery<MembershipRow>(
    `SELECT group_id AS groupId, status, revision, requested_at AS requestedAt,
      join_request_ids AS joinRequestIds, last_participant_id AS lastParticipantId,
      is_redrawn AS isRedrawn, assignment, wish_items AS wishItems, wish_draft AS wishDraft,
      snapshot
    FROM memberships LEFT JOIN group_snapshots USING (group_id)
    WHERE group_id = coalesce(?, group_id)`,
    [groupId],
  );
  return rows.map((row) => ({
    ...row,
    joinRequestIds: JSON.parse(row.joinRequestIds) as string[],
    isRedrawn: row.isRedrawn === 1,
    assignment: parseJson(assignmentSchema, row.assignment),
    wishItems: JSON.parse(row.wishItems) as string[],
    snapshot: parseSnapshot(row),
  }));
}

export function selectMembershipSummaries(connection: SqlConnection): Promise<MembershipSummary[]> {
  return connection.runQuery('SELECT group_id AS groupId, status FROM memberships');
}

/** Inserts a provisional membership, or updates `requestedAt` of an existing one. */
export async function upsertMembership(
  connection: SqlConnection,
  groupId: string,
  requestedAt: Timestamp,
): Promise<void> {
  await connection.runQuery(
    `INSERT INTO memberships (group_id, status, requested_at, delete_at)
    VALUES (?, 'provisional', ?, ?)
    ON CONFLICT DO UPDATE SET requested_at = excluded.requested_at`,
    [groupId, requestedAt, getLatestExpiry(requestedAt)],
  );
}

/** Writes the fields of `membership`, with `patch` applied. */
export async function updateMembership(
  connection: SqlConnection,
  membership: Membership,
  patch: Partial<Omit<Membership, 'groupId' | 'requestedAt'>>,
): Promise<void> {
  const updatedMembership = { ...membership, ...patch };
  await connection.runQuery(
    `UPDATE memberships SET status = ?, revision = ?, delete_at = coalesce(?, delete_at),
      join_request_ids = ?, last_participant_id = ?, is_redrawn = ?, assignment = ?,
      wish_items = ?, wish_draft = ?
    WHERE group_id = ?`,
    [
      updatedMembership.status,
      updatedMembership.revision,
      patch.snapshot ? getLatestExpiry(patch.snapshot.createdAt) : null,
      JSON.stringify(updatedMembership.joinRequestIds),
      updatedMembership.lastParticipantId,
      Number(updatedMembership.isRedrawn),
      updatedMembership.assignment && JSON.stringify(updatedMembership.assignment),
      JSON.stringify(updatedMembership.wishItems),
      updatedMembership.wishDraft,
      updatedMembership.groupId,
    ],
  );
  if (!patch.snapshot) return;
  await connection.runQuery('REPLACE INTO group_snapshots (group_id, snapshot) VALUES (?, ?)', [
    updatedMembership.groupId,
    JSON.stringify(patch.snapshot),
  ]);
}

export type MembershipCondition = 'group_id = ?' | 'delete_at <= ?';

/** Deletes the matching memberships with their snapshots and outboxes. Returns their group ids. */
export async function deleteMembershipRows(
  connection: SqlConnection,
  condition: MembershipCondition,
  value: string,
): Promise<string[]> {
  const rows = await connection.runQuery<{ groupId: string }>(
    `DELETE FROM memberships WHERE ${condition} RETURNING group_id AS groupId`,
    [value],
  );
  for (const { groupId } of rows) parsedSnapshots.delete(groupId);
  return rows.map(({ groupId }) => groupId);
}
