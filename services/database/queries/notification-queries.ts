import type { Notification } from '@windrow/domain';
import { and, desc, gt, isNull, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { NO_LIMIT } from '../record-rows';
import { notifications } from '../schema';
import { extractField } from '../schema/record-columns';

export interface NotificationItem extends Notification {
  actorName: string | null;
  /** The parcel of a job, or the plate of a shipment. */
  recordLabel: string | null;
}

const IS_UNREAD = isNull(notifications.readAt);

async function selectItems(
  orm: LocalOrm,
  condition: SQL | undefined,
  limit: number,
): Promise<NotificationItem[]> {
  const rows = await orm
    .select({
      data: notifications.data,
      actorName: sql<string | null>`(
        SELECT members.data ->> 'displayName' FROM members
        WHERE members.id = notifications.data ->> 'actorId')`,
      recordLabel: sql<string | null>`coalesce(
        (SELECT shipments.data ->> 'plate' FROM shipments
         WHERE shipments.id = notifications.data ->> 'refId'),
        (SELECT parcels.name FROM jobs JOIN parcels ON parcels.id = jobs.parcel_id
         WHERE jobs.id = notifications.data ->> 'refId'))`,
    })
    .from(notifications)
    .where(condition)
    .orderBy(desc(notifications.createdAt))
    .limit(limit);
  return rows.map(({ data, ...labels }) => ({ ...data, ...labels }));
}

/** Oldest first. Only marking it read changes a notification, so `version` is that of its creation. */
export async function listUnreadAfterVersion(
  orm: LocalOrm,
  version: number,
): Promise<NotificationItem[]> {
  const condition = and(IS_UNREAD, gt(extractField('version'), version));
  return (await selectItems(orm, condition, NO_LIMIT)).reverse();
}

export async function listUnreadIds(orm: LocalOrm): Promise<string[]> {
  const rows = await orm.select({ id: notifications.id }).from(notifications).where(IS_UNREAD);
  return rows.map(({ id }) => id);
}

export const notificationListQuery: LocalListQuery<object, NotificationItem> = {
  name: 'notificationList',
  tables: ['notifications', 'members', 'shipments', 'jobs', 'parcels'],
  readResult: (orm, { limit }) => selectItems(orm, undefined, limit),
};

export const unreadCountQuery: LocalQuery<null, number> = {
  name: 'unreadNotificationCount',
  tables: ['notifications'],
  readResult: async (orm) => orm.$count(notifications, IS_UNREAD),
};
