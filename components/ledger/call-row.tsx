import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/design-system';
import { useToast } from '@/contexts/feedback-context';
import { useServices } from '@/contexts/services-context';

export function CallRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const showToast = useToast();

  function openDialer(): void {
    openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(t('ledger.callFailed'), 'danger'),
    );
  }

  return (
    <MenuRow icon="call-outline" title={t('ledger.call')} details={[phone]} onPress={openDialer} />
  );
}
