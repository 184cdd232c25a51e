import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, MenuRow, RowGroup, ScrollScreen } from '@/components/design-system';
import { TabHeader } from '@/components/navigation/tab-header';
import { useLinks } from '@/hooks/use-app-navigation';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <Column isFlexible>
      <TabHeader icon="wallet-outline" title={t('ledger.accounts')} />
      <ScrollScreen>
        <RowGroup>
          <MenuRow
            icon="storefront-outline"
            title={t('ledger.customers')}
            details={[t('ledger.customersHint')]}
            onPress={getLink('Customers')}
          />
          <MenuRow
            icon="people-outline"
            title={t('ledger.farmers')}
            details={[t('ledger.farmersHint')]}
            onPress={getLink('Farmers')}
          />
        </RowGroup>
      </ScrollScreen>
    </Column>
  );
}
