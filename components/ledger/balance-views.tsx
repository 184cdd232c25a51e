import { getMoneySign, sumMoney, type Money } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ComputedValue, Typography } from '@/components/design-system';
import type { Tone } from '@/constants/palettes';
import { useFormatter } from '@/contexts/session-context';

const TONES_BY_SIGN: Record<-1 | 0 | 1, Tone> = { [-1]: 'accent', 0: 'neutral', 1: 'success' };

export function BalanceCard({ balance }: { balance: Money }): ReactElement {
  const formatter = useFormatter();
  const { label, amount } = formatter.describeBalance(balance);
  const tone = TONES_BY_SIGN[getMoneySign(balance)];
  return (
    <Card tone={tone}>
      <Column accessible aria-label={formatter.formatBalance(balance)}>
        <Typography variant="smallStrong" tone={tone}>
          {label}
        </Typography>
        <Typography variant="figure" tone={tone}>
          {amount}
        </Typography>
      </Column>
    </Card>
  );
}

/** The trailing content of a party's row. */
export function BalanceSummary({ balance }: { balance: Money }): ReactElement {
  const { label, amount } = useFormatter().describeBalance(balance);
  return (
    <>
      <Typography variant="bodyStrong" tone={TONES_BY_SIGN[getMoneySign(balance)]}>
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
