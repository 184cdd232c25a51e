import {
  calculateAgreementAmount,
  calculateAreaVariances,
  calculateChargeDifference,
  type Agreement,
} from '@windrow/domain';
import type { ReactElement } from 'react';

import { Card } from '@/components/design-system';
import { BalancePreview } from '@/components/ledger/balance-views';
import { useParty } from '@/hooks/use-ledger';
import { useFarmerLand } from '@/hooks/use-parcels';

import { VarianceSummary } from './variance-summary';

type AgreementDraft = Partial<
  Pick<
    Agreement,
    'farmerId' | 'seasonId' | 'parcelIds' | 'contractedM2' | 'pricePerM2' | 'paymentDirection'
  >
>;

/** The amount, balance and variance that result from saving `draft` as the agreement `id`. */
export function AgreementPreview({
  id,
  draft,
}: {
  id: string;
  draft: AgreementDraft;
}): ReactElement | null {
  const { farmerId = '', seasonId = '', parcelIds = [] } = draft;
  const { contractedM2, pricePerM2, paymentDirection } = draft;
  const { data: land } = useFarmerLand(farmerId);
  const { data: farmer } = useParty({ partyType: 'farmer', partyId: farmerId });
  if (!land || !farmer || !contractedM2) return null;

  const savedAgreement = land.agreements.find((agreement) => agreement.id === id) ?? null;
  const otherAgreements = land.agreements.filter((agreement) => agreement.id !== id);
  const variance = calculateAreaVariances(
    [...otherAgreements, { id, seasonId, parcelIds, contractedM2, cancelledAt: null }],
    new Map(land.parcels.map((parcel) => [parcel.id, parcel.areaM2])),
  ).get(id);
  return (
    <>
      {pricePerM2 && paymentDirection ? (
        <BalancePreview
          balance={farmer.balance}
          amount={calculateAgreementAmount(contractedM2, pricePerM2)}
          balanceChange={calculateChargeDifference(savedAgreement, {
            contractedM2,
            pricePerM2,
            paymentDirection,
          })}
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
