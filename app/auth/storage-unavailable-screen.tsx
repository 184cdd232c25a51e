import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessageView } from '@/components/design-system';
import { useRuntime } from '@/contexts/services-context';

export function StorageUnavailableScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <SafeAreaView>
      <MessageView
        icon="alert-circle-outline"
        tone="danger"
        title={t('auth.storageUnavailable.title')}
        message={t('auth.storageUnavailable.message')}
        action={{ label: t('common.tryAgain'), onPress: () => runtime.restoreState() }}
      />
    </SafeAreaView>
  );
}
