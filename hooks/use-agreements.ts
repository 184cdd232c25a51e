import type { UseQueryResult } from '@tanstack/react-query';
import { DECIMAL_PLACES, type Money } from '@windrow/domain';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/contexts/session-context';
import { convertRate } from '@/lib/agreement-form';
import {
  agreementDetailQuery,
  farmerAgreementListQuery,
  type AgreementDetail,
  type AgreementItem,
} from '@/services/database/queries/agreement-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';
import { useSetting } from './use-settings';

export function useAgreementDetail(id: string): UseQueryResult<AgreementDetail | null> {
  return useLocalQuery(agreementDetailQuery, id);
}

export function useFarmerAgreementList(farmerId: string): LocalList<AgreementItem> {
  return useLocalList(farmerAgreementListQuery, { farmerId });
}

/** Formats `pricePerM2` in the unit that the user types agreements in. Null when it is redacted. */
export function useRateText(pricePerM2: Money | undefined): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [unit] = useSetting('agreementAreaUnit');
  if (!pricePerM2) return null;
  const rate = formatter.formatMoney(convertRate(pricePerM2, 'm2', unit), DECIMAL_PLACES.areaRate);
  return `${rate}/${t(`common.areaSymbol.${unit}`)}`;
}
