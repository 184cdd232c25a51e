import {
  calculateShipmentCharge,
  getBillableQty,
  sumQuantities,
  type Money,
  type ProductUnit,
  type Shipment,
  type ShipmentPricing,
} from '@windrow/domain';
import type { TFunction } from 'i18next';

import type { Formatter } from './formatter';

/** A net weight in tonnes is exact to the kilogram. */
const BILLABLE_QTY_DECIMAL_PLACES = 3;

export type ChargeTerms = ShipmentPricing & Pick<Shipment, 'destType' | 'destId'>;

export function calculateNetKg(grossKg: number, tareKg: number): number {
  return sumQuantities([grossKg, -tareKg]);
}

/** Returns null unless `terms` are a sale whose price and billable quantity are known. */
export function calculateCustomerCharge(
  terms: ShipmentPricing & Pick<Shipment, 'destType'>,
  unit: ProductUnit,
): Money | null {
  return terms.destType === 'customer' ? calculateShipmentCharge(terms, unit) : null;
}

/** Returns text such as "12.5 t × ₺3,000.00", or null when either factor is unknown. */
export function formatPricing(
  pricing: ShipmentPricing,
  unit: ProductUnit,
  { t, formatter }: { t: TFunction; formatter: Formatter },
): string | null {
  const count = getBillableQty(pricing, unit)?.toNumber();
  if (count === undefined || !pricing.unitPrice) return null;
  const value = formatter.formatNumber(count, BILLABLE_QTY_DECIMAL_PLACES);
  const qtyText = t(`common.quantity.${pricing.priceUnit}`, { count, value });
  return `${qtyText} × ${formatter.formatMoney(pricing.unitPrice)}`;
}
