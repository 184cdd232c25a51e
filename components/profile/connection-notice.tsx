import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { useSyncStatus } from '@/hooks/use-sync';
import { selectIsOffline } from '@/stores/sync-status-store';

/** Rendered only while offline, on a screen whose actions cannot be queued. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useSyncStatus(selectIsOffline);
  return isOffline ? <Notice tone="warning" text={t('profile.connectionRequired')} /> : null;
}
