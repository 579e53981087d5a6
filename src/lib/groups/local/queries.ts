import type { PhotoStore, Services } from '@/lib/device/Services';
import type { Exclusion, Group, GroupDetails, Timestamp, WishList } from '@/lib/domain/types';
import type { SqlConnection } from '@/lib/storage/Database';

import { requireParticipant } from '../rules';

interface GroupRow extends GroupDetails {
  id: string;
  createdAt: Timestamp;
  expiresAt: Timestamp;
  drawId: string | null;
  drawCount: number;
  participantsJson: string;
  exclusionsJson: string;
}

type ParticipantTuple = [id: string, name: string, photoFileName: string | null, seen: 0 | 1];

/** Child rows are aggregated to JSON: one string crosses the native bridge, not 10,000 rows. */
const SELECT_GROUPS = `
  SELECT id, name, budget_amount AS budgetAmount, currency, exchange_date AS exchangeDate,
    reveal_style AS revealStyle, created_at AS createdAt, expires_at AS expiresAt,
    draw_id AS drawId, draw_count AS drawCount,
    (SELECT json_group_array(
        json_array(p.id, p.name, p.photo_file_name, coalesce(p.seen_draw_id = g.draw_id, 0))
        ORDER BY p.position)
      FROM participants p WHERE p.group_id = g.id) AS participantsJson,
    (SELECT json_group_array(
        json_object('id', CAST(e.id AS TEXT), 'aId', e.a_id, 'bId', e.b_id) ORDER BY e.id)
      FROM exclusions e WHERE e.group_id = g.id) AS exclusionsJson
  FROM groups g
  WHERE expires_at > ? AND id = coalesce(?, id)`;

function toGroup(row: GroupRow, photoStore: PhotoStore): Group {
  const { drawCount, participantsJson, exclusionsJson, ...columns } = row;
  const participantTuples = JSON.parse(participantsJson) as ParticipantTuple[];
  return {
    ...columns,
    mode: 'single',
    status: row.drawId === null ? 'setup' : 'drawn',
    joinCode: null,
    isRedrawn: drawCount > 1,
    participants: participantTuples.map(([id, name, photoFileName, seen]) => ({
      id,
      name,
      photo: photoFileName === null ? null : photoStore.getPhotoSource(photoFileName),
      photoDelivery: { status: 'saved' },
      isClaimed: false,
      seen: seen === 1,
    })),
    exclusions: JSON.parse(exclusionsJson) as Exclusion[],
    joinRequests: [],
    viewer: { membershipStatus: 'active', isOrganizer: true, participantId: null },
  };
}

/** Returns the unexpired single-mode groups: all of them, or only `groupId` if it is not null. */
export async function selectLocalGroups(
  connection: SqlConnection,
  { clock, photoStore }: Services,
  groupId: string | null,
): Promise<Group[]> {
  const rows = await connection.runQuery<GroupRow>(SELECT_GROUPS, [
    clock.getNow().toISOString(),
    groupId,
  ]);
  return rows.map((row) => toGroup(row, photoStore));
}

export async function selectWishList(
  connection: SqlConnection,
  group: Group,
  participantId: string,
): Promise<WishList> {
  requireParticipant(group, participantId);
  const [row] = await connection.runQuery<{ itemsJson: string; draft: string }>(
    'SELECT wish_items AS itemsJson, wish_draft AS draft FROM participants WHERE id = ?',
    [participantId],
  );
  const items = JSON.parse(row?.itemsJson ?? '[]') as string[];
  return { items, draft: row?.draft ?? '', delivery: { status: 'saved' } };
}
