import { calculateChargeDifference } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/design-system';
import { AmendmentForm } from '@/components/ledger/amendment-form';
import { useFormatter } from '@/contexts/session-context';
import { useAgreementDetail } from '@/hooks/use-agreements';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { joinDetails } from '@/lib/formatter';
import type { AgreementDetail } from '@/services/database/queries/agreement-queries';

function SettlementForm({ agreement }: { agreement: AgreementDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const markedM2 = agreement.variance?.markedM2 ?? agreement.contractedM2;
  const changes = { id: agreement.id, contractedM2: markedM2 };
  return (
    <AmendmentForm
      party={agreement.farmer}
      explanation={t('agreements.settlement.explanation', {
        contractedArea: formatter.formatArea(agreement.contractedM2),
        markedArea: formatter.formatArea(markedM2),
      })}
      balanceChange={calculateChargeDifference(agreement, { ...agreement, ...changes })}
      defaultReason={t('agreements.settlement.reason')}
      submitLabel={t('agreements.settlement.confirm')}
      onSubmit={(reason) =>
        queue.submitMutation('updateAgreement', { ...changes, reason, isSettlement: true })
      }
    />
  );
}

export function SettleAgreementScreen({ route }: ScreenProps<'SettleAgreement'>): ReactElement {
  return (
    <QueryView result={useAgreementDetail(route.params.id)}>
      {(agreement) => <SettlementForm agreement={agreement} />}
    </QueryView>
  );
}

export function CancelAgreementScreen({ route }: ScreenProps<'CancelAgreement'>): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { id } = route.params;
  return (
    <QueryView result={useAgreementDetail(id)}>
      {(agreement) => (
        <AmendmentForm
          party={agreement.farmer}
          explanation={t('agreements.cancellation.explanation', {
            name: joinDetails(agreement.productName, agreement.seasonName),
          })}
          balanceChange={calculateChargeDifference(agreement, null)}
          submitLabel={t('agreements.cancellation.confirm')}
          onSubmit={(reason) => queue.submitMutation('cancelAgreement', { id, reason })}
        />
      )}
    </QueryView>
  );
}
