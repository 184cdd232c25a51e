import type { TFunction } from 'i18next';

import { joinDetails, type Formatter } from '@/lib/formatter';

import type { NotificationItem } from '../database/queries/notification-queries';

/** The body has the time of the event, which can be long before its delivery. */
export function describeNotification(
  { type, actorName, recordLabel, createdAt }: NotificationItem,
  t: TFunction,
  formatter: Formatter,
): { title: string; body: string } {
  return {
    title: t(`crew.notifications.types.${type}`, { name: actorName ?? t('common.formerMember') }),
    body: joinDetails(recordLabel, formatter.formatDateTime(createdAt)),
  };
}
