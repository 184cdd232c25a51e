import type { Member, Notification } from '@windrow/domain';
import { and, eq, getTableColumns, gt, inArray, isNull } from 'drizzle-orm';

import { members, notifications, positions } from '../database/schema';
import type { GroupTransaction } from './group-transaction';
import { selectRecords } from './record-tables';

/** What the server publishes after a write commits. */
export interface WriteEvents {
  version: number;
  isGroupDeleted: boolean;
  removedMemberIds: string[];
  erasedPositions: { memberId: string }[];
  notifications: Notification[];
}

async function selectChangedMembers(
  { executor, groupId, databaseStore }: GroupTransaction,
  baseVersion: number,
): Promise<Member[]> {
  if (!databaseStore.savedCollections.has('members')) return [];
  return selectRecords(executor, groupId, 'members', {
    condition: gt(members.version, baseVersion),
  });
}

async function erasePositions(
  { executor, groupId }: GroupTransaction,
  memberIds: string[],
): Promise<WriteEvents['erasedPositions']> {
  if (memberIds.length === 0) return [];
  return executor
    .delete(positions)
    .where(and(eq(positions.groupId, groupId), inArray(positions.memberId, memberIds)))
    .returning({ memberId: positions.memberId });
}

/** A notification changes only when it is read, so an unread one above `baseVersion` is new. */
async function selectNewNotifications(
  { executor, groupId, databaseStore }: GroupTransaction,
  baseVersion: number,
): Promise<Notification[]> {
  if (!databaseStore.savedCollections.has('notifications')) return [];
  return executor
    .select(getTableColumns(notifications))
    .from(notifications)
    .innerJoin(members, and(eq(members.groupId, groupId), eq(members.id, notifications.memberId)))
    .where(
      and(
        eq(notifications.groupId, groupId),
        gt(notifications.version, baseVersion),
        isNull(notifications.readAt),
        eq(members.status, 'active'),
      ),
    )
    .orderBy(notifications.version);
}

/**
 * Erases the positions of members who stopped sharing after `baseVersion`, and returns the events of
 * the write. It reads the stored rows, so it covers every route and omits rolled-back mutations.
 */
export async function finalizeWrite(
  transaction: GroupTransaction,
  baseVersion: number,
): Promise<WriteEvents> {
  const changedMembers = await selectChangedMembers(transaction, baseVersion);
  const removedMembers = changedMembers.filter(({ status }) => status === 'removed');
  const nonSharingMembers = changedMembers.filter(({ sharingLocation }) => !sharingLocation);
  return {
    version: transaction.version,
    isGroupDeleted: transaction.isGroupDeleted,
    removedMemberIds: removedMembers.map(({ id }) => id),
    erasedPositions: await erasePositions(
      transaction,
      nonSharingMembers.map(({ id }) => id),
    ),
    notifications: await selectNewNotifications(transaction, baseVersion),
  };
}
