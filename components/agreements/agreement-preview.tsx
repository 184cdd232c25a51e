import { calculateAgreementAmount, calculateAreaVariances, type Agreement } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ComputedValue } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useFarmerLand } from '@/hooks/use-parcels';

import { VarianceSummary } from './variance-summary';

type AgreementDraft = Partial<
  Pick<Agreement, 'farmerId' | 'seasonId' | 'parcelIds' | 'contractedM2' | 'pricePerM2'>
>;

/** The amount and variance that the agreement `id` would have with the values of `draft`. */
export function AgreementPreview({
  id,
  draft,
}: {
  id: string;
  draft: AgreementDraft;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { farmerId = '', seasonId = '', parcelIds = [], contractedM2, pricePerM2 } = draft;
  const { data: land } = useFarmerLand(farmerId);
  if (!land || !contractedM2) return null;

  const otherAgreements = land.agreements.filter((agreement) => agreement.id !== id);
  const variance = calculateAreaVariances(
    [...otherAgreements, { id, seasonId, parcelIds, contractedM2, cancelledAt: null }],
    new Map(land.parcels.map((parcel) => [parcel.id, parcel.areaM2])),
  ).get(id);
  return (
    <>
      {pricePerM2 ? (
        <ComputedValue
          label={t('fields.amount')}
          value={formatter.formatMoney(calculateAgreementAmount(contractedM2, pricePerM2))}
        />
      ) : null}
      {variance && (
        <Card>
          <VarianceSummary variance={variance} />
        </Card>
      )}
    </>
  );
}
