import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { Button, Notice, ProgressTrack } from '@/components/design-system';
import { useSignOut } from '@/hooks/use-sign-out';
import { useManualSync, useSyncStatus } from '@/hooks/use-sync';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { failure, receivedVersion, latestVersion } = useSyncStatus((status) => status);
  const { isSyncing, runSync } = useManualSync();
  return (
    <AuthLayout
      title={t('sync.first.title')}
      subtitle={t('sync.first.subtitle')}
      footerAction={{ label: t('auth.signOut'), onPress: signOut }}
    >
      <ProgressTrack
        label={t('sync.first.title')}
        fraction={latestVersion && receivedVersion / latestVersion}
      />
      {failure && (
        <>
          <Notice tone="warning" text={t(`sync.failures.${failure}.message`)} />
          <Button
            kind="outline"
            label={t('common.tryAgain')}
            isBusy={isSyncing}
            onPress={runSync}
          />
        </>
      )}
    </AuthLayout>
  );
}
