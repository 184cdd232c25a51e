import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountButton } from '@/components/design-system';
import { useLinks } from '@/hooks/use-app-navigation';
import { useNotificationPermission, useUnreadCount } from '@/hooks/use-notifications';

export function NotificationsButton({ kind }: { kind: 'plain' | 'floating' }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const count = useUnreadCount();
  const isDenied = useNotificationPermission() === 'denied';
  return (
    <CountButton
      kind={kind}
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      tone="accent"
      count={count}
      label={`${t('crew.notifications.title')}: ${t('crew.notifications.unreadCount', { count })}`}
      onPress={getLink('Notifications')}
    />
  );
}
