import { getMoneySign, type Money, type ProductUnit } from '@windrow/domain';

import type { Formatter } from './formatter';

export function formatMoneyChange(amount: Money, formatter: Formatter): string {
  return `${getMoneySign(amount) > 0 ? '+' : ''}${formatter.formatMoney(amount)}`;
}

export function formatQuantityChange(
  qtyDelta: number,
  unit: ProductUnit,
  formatter: Formatter,
): string {
  return `${qtyDelta > 0 ? '+' : ''}${formatter.formatQuantity(qtyDelta, unit)}`;
}
