import { negateMoney } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/design-system';
import { AmendmentForm } from '@/components/ledger/amendment-form';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useLedgerEntry } from '@/hooks/use-ledger';
import { useMutationQueue } from '@/hooks/use-mutations';

export function ReversalFormScreen({ route }: ScreenProps<'ReversalForm'>): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { id, isBounced } = route.params;
  return (
    <QueryView result={useLedgerEntry(id)}>
      {({ party, amount }) => (
        <AmendmentForm
          party={party}
          explanation={t('ledger.reversal.explanation')}
          balanceChange={negateMoney(amount)}
          defaultReason={isBounced ? t('ledger.cheques.bounced') : undefined}
          submitLabel={t('ledger.reversal.confirm')}
          onSubmit={(reason) => queue.submitMutation('reverseLedgerEntry', { id, reason })}
        />
      )}
    </QueryView>
  );
}
