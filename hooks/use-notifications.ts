import type { Notification, NotificationType } from '@windrow/domain';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useRuntime, useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import {
  notificationListQuery,
  unreadCountQuery,
  type NotificationItem,
} from '@/services/database/queries/notification-queries';
import { getRecord } from '@/services/database/record-rows';
import type { NotificationPermission } from '@/services/notifications/local-notifier';

import { useAction } from './use-action';
import { useLinks } from './use-app-navigation';
import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';
import { useMutationAction } from './use-mutations';

const ROUTE_NAMES = {
  job_assigned: 'JobDetail',
  late_production_logged: 'JobDetail',
  shipment_assigned: 'ShipmentDetail',
  shipment_delivered: 'ShipmentDetail',
  shipment_conflict_detected: 'ShipmentDetail',
  member_joined: 'MemberDetail',
  panic_raised: 'PanicDetail',
  panic_resolved: 'PanicDetail',
} as const satisfies Record<NotificationType, string>;

export function useNotificationList(): LocalList<NotificationItem> {
  return useLocalList(notificationListQuery, {});
}

export function useUnreadCount(): number {
  return useLocalQuery(unreadCountQuery, null).data ?? 0;
}

export function useNotificationPermission(): NotificationPermission | null {
  return useStore(useRuntime().notifications.store, ({ permission }) => permission);
}

/** `openNotification` marks a notification read and opens its record, or else the feed. */
export function useOpenNotification(): (notification: Notification) => void {
  const getLink = useLinks();
  const runMutation = useMutationAction();
  return ({ id, type, refId, readAt }) => {
    const openRecord = getLink(ROUTE_NAMES[type], { id: refId });
    (openRecord ?? getLink('Notifications'))?.();
    if (!readAt) void runMutation('markNotificationsRead', { ids: [id] });
  };
}

/** Opens the record of each system notification that the user taps. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const { database } = useSession();
  const runAction = useAction();
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent((id: string) =>
    runAction(async () => {
      const notification = await database.runRead((orm) => getRecord(orm, 'notifications', id));
      if (notification) openNotification(notification);
    }),
  );
  useEffect(() => notifier.subscribeToTaps((id) => void handleTap(id)), [notifier]);
}
