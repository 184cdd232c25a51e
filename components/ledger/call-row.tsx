import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/design-system';
import { useExternalApps } from '@/hooks/use-external-apps';

export function CallRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { callNumber } = useExternalApps();
  return (
    <MenuRow
      icon="call-outline"
      title={t('ledger.call')}
      details={[phone]}
      onPress={() => callNumber(phone)}
    />
  );
}
