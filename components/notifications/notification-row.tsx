import type { NotificationType } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow, StatusBadge, type IconName } from '@/components/design-system';
import type { Tone } from '@/constants/palettes';
import { useFormatter } from '@/contexts/session-context';
import { useOpenNotification } from '@/hooks/use-notifications';
import type { NotificationItem } from '@/services/database/queries/notification-queries';
import { describeNotification } from '@/services/notifications/notification-text';

const APPEARANCES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  job_assigned: { icon: 'clipboard-outline', tone: 'brand' },
  late_production_logged: { icon: 'time-outline', tone: 'warning' },
  shipment_assigned: { icon: 'truck-outline', tone: 'info' },
  shipment_delivered: { icon: 'truck', tone: 'success' },
  shipment_conflict_detected: { icon: 'alert-circle-outline', tone: 'warning' },
  member_joined: { icon: 'person-add-outline', tone: 'brand' },
  panic_raised: { icon: 'warning', tone: 'danger' },
  panic_resolved: { icon: 'shield-checkmark-outline', tone: 'success' },
};

export function NotificationRow({ item }: { item: NotificationItem }): ReactElement {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const { title, body } = describeNotification(item, t, useFormatter());
  return (
    <RecordRow
      {...APPEARANCES[item.type]}
      title={title}
      details={[body]}
      trailing={!item.readAt && <StatusBadge tone="accent" label={t('crew.notifications.new')} />}
      onPress={() => openNotification(item)}
    />
  );
}
