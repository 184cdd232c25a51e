import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, RecordList, ScreenFooter } from '@/components/design-system';
import { EXPENSE_ICONS } from '@/components/expenses/expense-icons';
import { ExpenseSummaryView } from '@/components/expenses/expense-summary-view';
import { AmountRow } from '@/components/ledger/amount-row';
import { MachineFilterStrip, SeasonFilterStrip } from '@/components/ledger/record-filter-strips';
import { useFormatter } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useExpenseList, useExpenseSummary } from '@/hooks/use-expenses';
import { joinDetails } from '@/lib/formatter';

export function ExpenseListScreen({ route }: ScreenProps<'Expenses'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const [seasonId, setSeasonId] = useState(route.params?.seasonId);
  const [machineId, setMachineId] = useState<string>();
  const filter = { seasonId, machineId };
  const { data: summary } = useExpenseSummary(filter);
  const addExpense = getLink('ExpenseForm', filter);
  return (
    <Column isFlexible>
      <SeasonFilterStrip value={seasonId} onChange={setSeasonId} />
      <MachineFilterStrip value={machineId} onChange={setMachineId} />
      <RecordList
        list={useExpenseList(filter)}
        header={
          summary && summary.categories.length > 0 && <ExpenseSummaryView summary={summary} />
        }
        renderItem={(expense) => (
          <AmountRow
            icon={EXPENSE_ICONS[expense.category]}
            title={t(`ledger.expenses.categories.${expense.category}`)}
            amountText={formatter.formatMoney(expense.amount)}
            details={[joinDetails(expense.note, expense.machineName)]}
            dateText={formatter.formatDate(expense.date)}
            caption={joinDetails(expense.productName, expense.seasonName)}
            onPress={getLink('ExpenseForm', { id: expense.id })}
          />
        )}
        isFiltered={Boolean(seasonId ?? machineId)}
        emptyState={{
          icon: 'receipt-outline',
          title: t(addExpense ? 'ledger.expenses.empty' : 'records.emptyReadOnly'),
        }}
      />
      {addExpense && (
        <ScreenFooter>
          <Button size="large" icon="add" label={t('ledger.expenses.add')} onPress={addExpense} />
        </ScreenFooter>
      )}
    </Column>
  );
}
