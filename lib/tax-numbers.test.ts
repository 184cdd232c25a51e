import { expect, it } from 'vitest';

import { shouldWarnAboutTaxNumber } from './tax-numbers';

const TURKISH_GROUP = { currency: 'TRY', timeZone: 'Europe/Istanbul' };

it.each(['', '1234567890', ' 123 456 7890 ', '11111111110', '19090909018'])(
  'accepts %j',
  (taxNo) => {
    expect(shouldWarnAboutTaxNumber(taxNo, TURKISH_GROUP)).toBe(false);
  },
);

it.each(['1234567891', '11111111111', '00000000000', '12345', 'ABCDEFGHIJ'])(
  'warns about %j',
  (taxNo) => {
    expect(shouldWarnAboutTaxNumber(taxNo, TURKISH_GROUP)).toBe(true);
  },
);

it('does not check the tax numbers of a group outside Turkey', () => {
  expect(
    shouldWarnAboutTaxNumber('1234567891', { currency: 'EUR', timeZone: 'Europe/Dublin' }),
  ).toBe(false);
});
