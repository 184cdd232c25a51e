import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  MenuRow,
  QueryView,
  RowGroup,
  RefreshableScreen,
} from '@/components/design-system';
import {
  BalanceTotals,
  ChequeTotals,
  LargestBalances,
} from '@/components/ledger/account-summary-views';
import { TabHeader } from '@/components/navigation/tab-header';
import { useLinks } from '@/hooks/use-app-navigation';
import { useAccountSummary } from '@/hooks/use-ledger';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const result = useAccountSummary();
  return (
    <Column isFlexible>
      <TabHeader icon="wallet-outline" title={t('ledger.accounts')} />
      <RefreshableScreen>
        <QueryView result={result}>{(summary) => <BalanceTotals summary={summary} />}</QueryView>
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
          <MenuRow
            icon="calendar-outline"
            title={t('ledger.cheques.title')}
            details={[t('ledger.cheques.hint')]}
            onPress={getLink('Cheques')}
          />
          <MenuRow
            icon="receipt-outline"
            title={t('ledger.expenses.title')}
            details={[t('ledger.expenses.hint')]}
            onPress={getLink('Expenses')}
          />
          <MenuRow
            icon="bar-chart-outline"
            title={t('reports.title')}
            details={[t('reports.hint')]}
            onPress={getLink('Reports')}
          />
        </RowGroup>
        {result.isSuccess && (
          <>
            <ChequeTotals summary={result.data} />
            <LargestBalances summary={result.data} />
          </>
        )}
      </RefreshableScreen>
    </Column>
  );
}
