import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/design-system';
import type { Tone } from '@/constants/palettes';
import { useSyncStatus, useSyncSummary } from '@/hooks/use-sync';

interface SyncOverview {
  icon: IconName;
  tone: Tone;
  title: string;
  count: number;
}

/** Describes the sync state, by priority: rejected mutations, pending mutations, then a failure. */
export function useSyncOverview(): SyncOverview {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const failure = useSyncStatus((status) =>
    status.isNetworkConnected ? status.failure : 'connection',
  );

  if (!summary) {
    return { icon: 'cloud-outline', tone: 'neutral', title: t('common.loading'), count: 0 };
  }
  if (summary.rejectedMutationCount > 0) {
    const count = summary.rejectedMutationCount;
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: t('sync.rejectedCount', { count }),
      count,
    };
  }
  if (summary.pendingMutationCount > 0) {
    const count = summary.pendingMutationCount;
    return {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      title: t('sync.pendingCount', { count }),
      count,
    };
  }
  if (failure) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: t(`sync.failures.${failure}.title`),
      count: 0,
    };
  }
  return { icon: 'cloud-done-outline', tone: 'success', title: t('sync.upToDate'), count: 0 };
}
