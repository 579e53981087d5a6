import type { Services } from '@/lib/device/Services';
import { AppError } from '@/lib/domain/errors';
import { getExpiresAt } from '@/lib/domain/expiry';
import type { Group, NamedEntry } from '@/lib/domain/types';
import type { SqlConnection } from '@/lib/storage/Database';

import type { GroupRepository } from '../GroupRepository';
import { deleteUnreferencedPhotos, purgePhotos, savePhotoFile } from '../photoFiles';
import {
  assertNotDrawn,
  computeAssignments,
  parseChangedWishItems,
  parseDetails,
  parseNewNames,
  requireGroup,
  requireParticipant,
  selectNewExclusions,
} from '../rules';
import { selectLocalGroups, selectWishList } from './queries';

type GroupOperation<Result> = (connection: SqlConnection, group: Group) => Promise<Result>;

/** The single-mode groups. Each method checks its rules and writes in one transaction. */
export function createLocalRepository(
  services: Services,
  notifyChange: (groupId: string) => void,
): GroupRepository {
  const { database, clock, random } = services;

  function readGroup<Result>(groupId: string, operation: GroupOperation<Result>): Promise<Result> {
    return database.runTransaction(async (connection) => {
      const [group] = await selectLocalGroups(connection, services, groupId);
      return operation(connection, requireGroup(group, groupId));
    });
  }

  async function changeGroup(groupId: string, operation: GroupOperation<unknown>): Promise<void> {
    await readGroup(groupId, operation);
    notifyChange(groupId);
  }

  function changeUndrawnGroup(groupId: string, operation: GroupOperation<unknown>): Promise<void> {
    return changeGroup(groupId, (connection, group) => {
      assertNotDrawn(group);
      return operation(connection, group);
    });
  }

  async function deleteGroups(
    condition: 'id = ?' | 'expires_at <= ?',
    value: string,
  ): Promise<void> {
    const rows = await database.runTransaction((connection) =>
      connection.runQuery<{ id: string }>(`DELETE FROM groups WHERE ${condition} RETURNING id`, [
        value,
      ]),
    );
    for (const { id } of rows) notifyChange(id);
    await (rows.length > 0 ? purgePhotos(services) : deleteUnreferencedPhotos(services));
  }

  return {
    listGroups: () =>
      database.runTransaction((connection) => selectLocalGroups(connection, services, null)),

    getGroup: (groupId) =>
      database.runTransaction(
        async (connection) => (await selectLocalGroups(connection, services, groupId))[0] ?? null,
      ),

    async createGroup(newGroup) {
      const now = clock.getNow();
      const { name, budgetAmount, currency, exchangeDate, revealStyle } = parseDetails(
        newGroup,
        now,
      );
      const createdAt = now.toISOString();
      const expiresAt = getExpiresAt(exchangeDate, createdAt);
      await database.runTransaction((connection) =>
        connection.runQuery(
          `INSERT INTO groups (id, name, budget_amount, currency, exchange_date, reveal_style,
            created_at, expires_at)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
          [
            newGroup.id,
            name,
            budgetAmount,
            currency,
            exchangeDate,
            revealStyle,
            createdAt,
            expiresAt,
          ],
        ),
      );
      notifyChange(newGroup.id);
    },

    updateGroup: (groupId, details) =>
      changeGroup(groupId, (connection, group) => {
        const { name, budgetAmount, currency, exchangeDate, revealStyle } = parseDetails(
          details,
          clock.getNow(),
          group.exchangeDate,
        );
        const expiresAt = getExpiresAt(exchangeDate, group.createdAt);
        return connection.runQuery(
          `UPDATE groups SET name = ?, budget_amount = ?, currency = ?, exchange_date = ?,
            reveal_style = ?, expires_at = ?
          WHERE id = ?`,
          [name, budgetAmount, currency, exchangeDate, revealStyle, expiresAt, groupId],
        );
      }),

    deleteGroup: (groupId) => deleteGroups('id = ?', groupId),

    deleteExpiredGroups: () => deleteGroups('expires_at <= ?', clock.getNow().toISOString()),

    addParticipants: (groupId, names) =>
      changeUndrawnGroup(groupId, (connection, group) => {
        const entries: NamedEntry[] = parseNewNames(names, group.participants).map((name) => ({
          id: random.createUuid(),
          name,
        }));
        return connection.runQuery(
          `INSERT INTO participants (id, group_id, name)
          SELECT value ->> 'id', ?, value ->> 'name' FROM json_each(?) ORDER BY key`,
          [groupId, JSON.stringify(entries)],
        );
      }),

    renameParticipant: (groupId, participantId, name) =>
      changeUndrawnGroup(groupId, (connection, group) => {
        const participant = requireParticipant(group, participantId);
        const otherParticipants = group.participants.filter((other) => other !== participant);
        return connection.runQuery('UPDATE participants SET name = ? WHERE id = ?', [
          ...parseNewNames([name], otherParticipants),
          participantId,
        ]);
      }),

    async deleteParticipant(groupId, participantId) {
      await changeUndrawnGroup(groupId, (connection) =>
        connection.runQuery('DELETE FROM participants WHERE group_id = ? AND id = ?', [
          groupId,
          participantId,
        ]),
      );
      await purgePhotos(services);
    },

    async setPhoto(groupId, participantId, imageUri) {
      await changeGroup(groupId, async (connection, group) => {
        requireParticipant(group, participantId);
        const fileName = imageUri === null ? null : await savePhotoFile(services, imageUri);
        await connection.runQuery('UPDATE participants SET photo_file_name = ? WHERE id = ?', [
          fileName,
          participantId,
        ]);
      }).finally(() => deleteUnreferencedPhotos(services));
    },

    addExclusions: (groupId, pairs) =>
      changeUndrawnGroup(groupId, (connection, group) =>
        connection.runQuery(
          `INSERT INTO exclusions (group_id, a_id, b_id)
          SELECT ?, value ->> 'aId', value ->> 'bId' FROM json_each(?) ORDER BY key`,
          [groupId, JSON.stringify(selectNewExclusions(group, pairs))],
        ),
      ),

    removeExclusions: (groupId, exclusionIds) =>
      changeUndrawnGroup(groupId, (connection) =>
        connection.runQuery(
          `DELETE FROM exclusions
          WHERE group_id = ? AND id IN (SELECT CAST(value AS INTEGER) FROM json_each(?))`,
          [groupId, JSON.stringify(exclusionIds)],
        ),
      ),

    drawNames: (groupId, { previousDrawId, allowUnclaimed }) =>
      changeGroup(groupId, async (connection, group) => {
        if (previousDrawId !== group.drawId) return;
        const assignments = computeAssignments(group, allowUnclaimed, random);
        await connection.runQuery('DELETE FROM assignments WHERE group_id = ?', [groupId]);
        await connection.runQuery(
          `INSERT INTO assignments (id, group_id, giver_id, receiver_id)
          SELECT value ->> 'id', ?, value ->> 'giverId', value ->> 'receiverId' FROM json_each(?)`,
          [groupId, JSON.stringify(assignments)],
        );
        await connection.runQuery(
          'UPDATE groups SET draw_id = ?, drawn_at = ?, draw_count = draw_count + 1 WHERE id = ?',
          [random.createUuid(), clock.getNow().toISOString(), groupId],
        );
      }),

    getMatch: (groupId, giverId) =>
      readGroup(groupId, async (connection, group) => {
        requireParticipant(group, giverId);
        const [row] = await connection.runQuery<{ receiverId: string }>(
          'SELECT receiver_id AS receiverId FROM assignments WHERE giver_id = ?',
          [giverId],
        );
        if (!row || group.drawId === null) {
          throw new AppError('not_drawn', `Group ${groupId} is not drawn`);
        }
        const { id, name, photo } = requireParticipant(group, row.receiverId);
        const { items } = await selectWishList(connection, group, id);
        return { drawId: group.drawId, receiver: { id, name, photo, wishItems: items } };
      }),

    markSeen: (groupId, participantId, drawId) =>
      changeGroup(groupId, async (connection, group) => {
        if (drawId !== group.drawId) return;
        await connection.runQuery(
          'UPDATE participants SET seen_draw_id = ? WHERE group_id = ? AND id = ?',
          [drawId, groupId, participantId],
        );
      }),

    getWishList: (groupId, participantId) =>
      readGroup(groupId, (connection, group) => selectWishList(connection, group, participantId)),

    saveWishList: (groupId, participantId, { items, draft }) =>
      changeGroup(groupId, async (connection, group) => {
        const storedWishList = await selectWishList(connection, group, participantId);
        const newItems = parseChangedWishItems(
          items,
          storedWishList.items,
          group.exchangeDate,
          clock.getNow(),
        );
        await connection.runQuery(
          'UPDATE participants SET wish_items = ?, wish_draft = ? WHERE id = ?',
          [JSON.stringify(newItems ?? storedWishList.items), draft, participantId],
        );
      }),
  };
}
