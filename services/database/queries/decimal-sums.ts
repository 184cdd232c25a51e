import { roundMoney, type Money } from '@windrow/domain';
import Big from 'big.js';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export function parseHundredths(hundredths: string): Money {
  return roundMoney(new Big(hundredths).times('0.01'));
}

/** Sums a column of hundredths. The sum is read as text, because it can exceed 2^53. */
export function sumHundredths(column: SQLWrapper): SQL<Money> {
  return sql`CAST(coalesce(sum(${column}), 0) AS TEXT)`.mapWith(parseHundredths);
}
