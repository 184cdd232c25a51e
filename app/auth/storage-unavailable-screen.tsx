import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from '@/components/navigation/failure-screen';
import { useRuntime } from '@/contexts/services-context';

export function StorageUnavailableScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <FailureScreen
      title={t('auth.storageUnavailable.title')}
      message={t('auth.storageUnavailable.message')}
      action={{ label: t('common.tryAgain'), onPress: () => runtime.restoreState() }}
    />
  );
}
