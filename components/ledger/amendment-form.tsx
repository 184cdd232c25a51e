import type { Money } from '@windrow/domain';
import type { ReactElement } from 'react';

import { Notice } from '@/components/design-system';
import type { Party } from '@/services/database/queries/ledger-queries';

import { BalancePreview } from './balance-views';
import { PartyHeading } from './party-heading';
import { ReasonForm, type ReasonFormProps } from './reason-form';

interface AmendmentFormProps extends Omit<ReasonFormProps, 'header' | 'preview'> {
  party: Party;
  explanation: string;
  balanceChange: Money;
}

/** Confirms a posting whose amount is already known, and asks for its reason. */
export function AmendmentForm({
  party,
  explanation,
  balanceChange,
  ...formProps
}: AmendmentFormProps): ReactElement {
  return (
    <ReasonForm
      {...formProps}
      header={
        <>
          <PartyHeading party={party} />
          <Notice tone="info" text={explanation} />
        </>
      }
      preview={<BalancePreview balance={party.balance} balanceChange={balanceChange} />}
    />
  );
}
