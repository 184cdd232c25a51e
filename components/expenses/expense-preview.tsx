import { negateMoney, sumMoney, type Expense, type Money } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ComputedValue } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useExpenseSummary } from '@/hooks/use-expenses';

/** The parsed `amount`, and the total of `seasonId` once it replaces the amount of `record`. */
export function ExpensePreview({
  amount,
  seasonId,
  record,
}: {
  amount: Money;
  seasonId?: string;
  record?: Expense;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: summary } = useExpenseSummary({ seasonId });
  const replacedAmount =
    record && (!seasonId || record.seasonId === seasonId) ? record.amount : '0';
  return (
    <Column gap="xs">
      <ComputedValue label={t('fields.amount')} value={formatter.formatMoney(amount)} />
      {summary && (
        <ComputedValue
          label={t(seasonId ? 'ledger.expenses.newSeasonTotal' : 'ledger.expenses.newTotal')}
          value={formatter.formatMoney(
            sumMoney([summary.total, amount, negateMoney(replacedAmount)]),
          )}
        />
      )}
    </Column>
  );
}
