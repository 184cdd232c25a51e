import { getMoneySign, type Money } from '@windrow/domain';
import type { ReactElement } from 'react';

import { Card, Column, Typography } from '@/components/design-system';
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
