import { sumMoney, type Money } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ComputedValue, Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { getBalanceTone } from '@/lib/balance-tone';

import { NetResultCard } from './net-result-card';

export function BalanceCard({ balance }: { balance: Money }): ReactElement {
  const formatter = useFormatter();
  const { label, amount } = formatter.describeBalance(balance);
  return (
    <NetResultCard
      label={label}
      value={amount}
      tone={getBalanceTone(balance)}
      accessibilityLabel={formatter.formatBalance(balance)}
    />
  );
}

/** The trailing content of a party's row. */
export function BalanceSummary({ balance }: { balance: Money }): ReactElement {
  const { label, amount } = useFormatter().describeBalance(balance);
  return (
    <>
      <Typography variant="bodyStrong" tone={getBalanceTone(balance)}>
        {amount}
      </Typography>
      <Typography variant="caption" tone="muted">
        {label}
      </Typography>
    </>
  );
}

interface BalancePreviewProps {
  balance: Money;
  /** The signed amount that saving posts. */
  balanceChange: Money;
  /** Defaults to the magnitude of `balanceChange`. */
  amount?: Money;
}

/** The parsed amount of a money form and the balance that saving it results in. */
export function BalancePreview({
  balance,
  balanceChange,
  amount = balanceChange,
}: BalancePreviewProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Column gap="xs">
      <ComputedValue label={t('fields.amount')} value={formatter.describeBalance(amount).amount} />
      <ComputedValue
        label={t('ledger.newBalance')}
        value={formatter.formatBalance(sumMoney([balance, balanceChange]))}
      />
    </Column>
  );
}
