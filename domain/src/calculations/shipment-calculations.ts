import Big from 'big.js';

import { DECIMAL_PLACES } from '../limits';
import type { ProductUnit } from '../records/enums';
import type { Money, Shipment } from '../records/record-types';
import { roundMoney } from '../values/decimals';

const KG_PER_TONNE = 1_000;

export type ShipmentPricing = Pick<
  Shipment,
  'qty' | 'unitPrice' | 'priceUnit' | 'grossKg' | 'tareKg'
>;

function calculateNetTonnes(grossKg: number, tareKg: number): Big {
  return new Big(grossKg).minus(tareKg).div(KG_PER_TONNE);
}

/** Returns the net weight as the `qty` of a product in tonnes. */
export function calculateWeighedQty(grossKg: number, tareKg: number): number {
  return calculateNetTonnes(grossKg, tareKg).round(DECIMAL_PLACES.quantity).toNumber();
}

/** Returns the quantity in `priceUnit`, or null while bales priced per tonne are unweighed. */
export function getBillableQty(
  { qty, priceUnit, grossKg, tareKg }: ShipmentPricing,
  productUnit: ProductUnit,
): Big | null {
  if (priceUnit === productUnit) return new Big(qty);
  return grossKg === null || tareKg === null ? null : calculateNetTonnes(grossKg, tareKg);
}

/** Returns null when the price is empty or redacted, or the billable quantity is unknown. */
export function calculateShipmentCharge(
  pricing: ShipmentPricing,
  productUnit: ProductUnit,
): Money | null {
  const billableQty = getBillableQty(pricing, productUnit);
  return billableQty && pricing.unitPrice ? roundMoney(billableQty.times(pricing.unitPrice)) : null;
}

/** A void shipment counts towards no stock, balance or report. */
export function isShipmentVoid({
  state,
  reversedAt,
}: Pick<Shipment, 'state' | 'reversedAt'>): boolean {
  return state === 'cancelled' || reversedAt !== null;
}
