import Big from 'big.js';

import type { PaymentDirection } from '../records/enums';
import type { Agreement, Money } from '../records/record-types';
import { negateMoney, roundMoney, sumMoney, sumQuantities } from '../values/decimals';

export const VARIANCE_TOLERANCE_PERCENT = 5;

export type AgreementArea = Pick<
  Agreement,
  'id' | 'seasonId' | 'parcelIds' | 'contractedM2' | 'cancelledAt'
>;

export interface AreaVariance {
  /** More than one when agreements of a season share a parcel. */
  agreementIds: string[];
  contractedM2: number;
  markedM2: number;
  /** Rounded to 0.1. */
  percent: number;
  isBeyondTolerance: boolean;
}

export function calculateAgreementAmount(contractedM2: number, pricePerM2: Money): Money {
  return roundMoney(new Big(pricePerM2).times(contractedM2));
}

/** Returns the change that an agreement of `amount` makes to the farmer's balance. */
export function getAgreementCharge(amount: Money, paymentDirection: PaymentDirection): Money {
  return paymentDirection === 'farmer_pays' ? amount : negateMoney(amount);
}

export type AgreementPricing = Pick<Agreement, 'contractedM2' | 'pricePerM2' | 'paymentDirection'>;

function calculateCharge(pricing: AgreementPricing | null): Money {
  if (!pricing?.pricePerM2) return '0';
  const amount = calculateAgreementAmount(pricing.contractedM2, pricing.pricePerM2);
  return getAgreementCharge(amount, pricing.paymentDirection);
}

/**
 * Returns the change to the farmer's balance when `next` replaces `previous`. `previous` is null for
 * a creation and `next` is null for a cancellation.
 */
export function calculateChargeDifference(
  previous: AgreementPricing | null,
  next: AgreementPricing | null,
): Money {
  return sumMoney([calculateCharge(next), negateMoney(calculateCharge(previous))]);
}

/** Returns the connected components of the relation "same season and a common parcel". */
function clusterAgreements(agreements: AgreementArea[]): Set<AgreementArea[]> {
  const clusterByKey = new Map<string, AgreementArea[]>();
  const getKeys = ({ seasonId, parcelIds }: AgreementArea): string[] =>
    parcelIds.map((parcelId) => `${seasonId}:${parcelId}`);

  for (const agreement of agreements) {
    const connectedClusters = new Set(getKeys(agreement).map((key) => clusterByKey.get(key) ?? []));
    const cluster = [...[...connectedClusters].flat(), agreement];
    for (const key of cluster.flatMap(getKeys)) clusterByKey.set(key, cluster);
  }
  return new Set(clusterByKey.values());
}

/**
 * Returns the variance of each uncancelled agreement, by agreement id. Agreements of one season that
 * share a parcel are compared together, with each parcel counted once.
 */
export function calculateAreaVariances(
  agreements: AgreementArea[],
  areaByParcelId: ReadonlyMap<string, number>,
): Map<string, AreaVariance> {
  const varianceByAgreementId = new Map<string, AreaVariance>();
  for (const cluster of clusterAgreements(agreements.filter(({ cancelledAt }) => !cancelledAt))) {
    const parcelIds = [...new Set(cluster.flatMap((agreement) => agreement.parcelIds))];
    const markedM2 = sumQuantities(parcelIds.map((parcelId) => areaByParcelId.get(parcelId) ?? 0));
    const contractedM2 = sumQuantities(cluster.map((agreement) => agreement.contractedM2));
    const exactPercent = new Big(markedM2).minus(contractedM2).times(100).div(contractedM2);
    const percent = Number(exactPercent.round(1).toFixed(1));
    const variance: AreaVariance = {
      agreementIds: cluster.map(({ id }) => id),
      contractedM2,
      markedM2,
      percent,
      isBeyondTolerance: Math.abs(percent) > VARIANCE_TOLERANCE_PERCENT,
    };
    for (const { id } of cluster) varianceByAgreementId.set(id, variance);
  }
  return varianceByAgreementId;
}

/**
 * Returns why an agreement cannot be settled on marked area, or null when it can. Settling agreements
 * that share a parcel would charge for that parcel twice.
 */
export function getSettlementBlocker({
  agreementIds,
  contractedM2,
  markedM2,
}: AreaVariance): 'shared_parcel' | 'no_difference' | null {
  if (agreementIds.length > 1) return 'shared_parcel';
  return contractedM2 === markedM2 ? 'no_difference' : null;
}
