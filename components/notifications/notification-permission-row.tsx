import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow } from '@/components/design-system';
import { useRuntime } from '@/contexts/services-context';
import { useAction } from '@/hooks/use-action';
import { useNotificationPermission } from '@/hooks/use-notifications';

/** Explains notifications before the system prompt, and links to Settings after a denial. */
export function NotificationPermissionRow({
  isHiddenAfterDenial,
}: {
  isHiddenAfterDenial?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, services } = useRuntime();
  const runAction = useAction();
  const permission = useNotificationPermission();
  const isDenied = permission === 'denied';
  if (!permission || permission === 'granted' || (isDenied && isHiddenAfterDenial)) return null;

  return (
    <RecordRow
      icon="notifications-off-outline"
      tone="warning"
      title={t(isDenied ? 'crew.notifications.enableInSettings' : 'crew.notifications.enable')}
      details={[t('crew.notifications.enableReason')]}
      onPress={() =>
        void runAction(() =>
          isDenied ? services.openSettings() : notifications.requestPermission(),
        )
      }
    />
  );
}
