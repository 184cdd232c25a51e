import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList, Section } from '@/components/design-system';
import { NotificationPermissionRow } from '@/components/notifications/notification-permission-row';
import { NotificationRow } from '@/components/notifications/notification-row';
import { useSession } from '@/contexts/session-context';
import { useAction } from '@/hooks/use-action';
import { useNotificationList, useUnreadCount } from '@/hooks/use-notifications';
import { markAllNotificationsRead } from '@/services/notifications/mark-all-read';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const runAction = useAction();
  const count = useUnreadCount();
  return (
    <RecordList
      list={useNotificationList()}
      renderItem={(item) => <NotificationRow item={item} />}
      emptyState={{
        icon: 'notifications-outline',
        title: t('crew.notifications.empty'),
        message: t('crew.notifications.emptyHint'),
      }}
      header={
        <>
          <NotificationPermissionRow />
          {count > 0 && (
            <Section
              title={t('crew.notifications.unreadCount', { count })}
              action={{
                label: t('crew.notifications.markAllRead'),
                onPress: () => runAction(() => markAllNotificationsRead(session)),
              }}
            />
          )}
        </>
      }
    />
  );
}
