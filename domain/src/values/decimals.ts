import Big, { type BigSource } from 'big.js';

import { DECIMAL_PLACES } from '../limits';
import type { Money } from '../records/record-types';

/** Rounds half up to 2 places. Call it on totals only, never on a rate. */
export function roundMoney(value: BigSource): Money {
  return new Big(value).round(DECIMAL_PLACES.money, Big.roundHalfUp).toFixed(DECIMAL_PLACES.money);
}

function sumDecimals(values: BigSource[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), new Big(0));
}

export function sumMoney(amounts: Money[]): Money {
  return roundMoney(sumDecimals(amounts));
}

export function negateMoney(amount: Money): Money {
  return roundMoney(new Big(amount).neg());
}

export function getMoneySign(amount: Money): -1 | 0 | 1 {
  return new Big(amount).cmp(0);
}

export function sumQuantities(quantities: number[]): number {
  return sumDecimals(quantities).toNumber();
}
