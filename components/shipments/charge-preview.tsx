import {
  negateMoney,
  sumMoney,
  type Money,
  type ProductUnit,
  type Shipment,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ComputedValue } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useParty } from '@/hooks/use-ledger';
import { calculateCustomerCharge, formatPricing, type ChargeTerms } from '@/lib/shipment-figures';

interface ChargePreviewProps {
  unit: ProductUnit;
  /** The terms that the form would save, or null when it reverses the shipment. */
  terms: ChargeTerms | null;
  /** The saved shipment that `terms` replace. */
  shipment?: Shipment;
}

function ResultingBalance({
  customerId,
  change,
  isDelivered,
}: {
  customerId: string;
  change: Money;
  isDelivered: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: customer } = useParty({ partyType: 'customer', partyId: customerId });
  if (!customer) return null;
  const { name, balance } = customer;
  return (
    <ComputedValue
      tone="neutral"
      label={t(isDelivered ? 'shipments.balanceAfterChange' : 'shipments.balanceAfterDelivery', {
        name,
      })}
      value={formatter.formatBalance(sumMoney([balance, change]))}
    />
  );
}

/** Shows the charge of `terms` and the resulting balance of each customer that they affect. */
export function ChargePreview({ unit, terms, shipment }: ChargePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isDelivered = shipment?.state === 'delivered';
  const charge = terms && calculateCustomerCharge(terms, unit);
  const postedCharge = isDelivered ? calculateCustomerCharge(shipment, unit) : null;
  const isIncomplete = terms?.destType === 'customer' && !charge;
  if (isIncomplete || (!charge && !postedCharge)) return null;

  const changeByCustomerId = new Map<string, Money>();
  if (terms && charge) changeByCustomerId.set(terms.destId, charge);
  if (shipment && postedCharge) {
    const nextCharge = changeByCustomerId.get(shipment.destId) ?? '0';
    changeByCustomerId.set(shipment.destId, sumMoney([nextCharge, negateMoney(postedCharge)]));
  }

  const pricingText = terms && formatPricing(terms, unit, { t, formatter });

  return (
    <Column gap="sm">
      {pricingText && charge && (
        <ComputedValue label={pricingText} value={formatter.formatMoney(charge)} />
      )}
      {terms?.destType !== 'customer' && postedCharge && (
        <ComputedValue
          label={t('shipments.reverse.amount')}
          value={formatter.formatMoney(postedCharge)}
        />
      )}
      {[...changeByCustomerId].map(([customerId, change]) => (
        <ResultingBalance
          key={customerId}
          customerId={customerId}
          change={change}
          isDelivered={isDelivered}
        />
      ))}
    </Column>
  );
}
