import { describe, expect, it } from 'vitest';

import { calculateAgreementAmount } from '../calculations/agreement-calculations';
import { parseDecimalInput } from './decimal-input';

describe('parseDecimalInput', () => {
  it.each([
    ['12,5', 'tr', 2, '12.5'],
    ['12.5', 'tr', 2, '12.5'],
    ['12,5', 'en', 2, '12.5'],
    ['9,000', 'en', 2, '9000'],
    ['9.000', 'en', 6, '9'],
    ['1.234,50', 'tr', 2, '1234.5'],
    ['1,234,567.89', 'en', 2, '1234567.89'],
    ['1.234.567', 'tr', 6, '1234567'],
    ['0.576', 'tr', 6, '0.576'],
    ['1234.567', 'tr', 6, '1234.567'],
    [' 1\u00a0234,5 ', 'tr', 2, '1234.5'],
    [',5', 'tr', 2, '0.5'],
    ['5.', 'en', 2, '5'],
    ['−12,5', 'tr', 2, '-12.5'],
    ['-0', 'en', 2, '0'],
  ])('parses %j in %s with %i places as %s', (text, language, maxDecimalPlaces, value) => {
    expect(parseDecimalInput(text, { language, maxDecimalPlaces })).toEqual({ value });
  });

  it.each([
    ['1.250', 'tr', 6, 'ambiguous_number'],
    ['1,250', 'en', 3, 'ambiguous_number'],
    ['1,255', 'tr', 2, 'too_many_decimals'],
    ['0.576', 'tr', 2, 'too_many_decimals'],
    ['1.5', 'en', 0, 'too_many_decimals'],
    [' ', 'en', 2, 'required'],
    ['.', 'en', 2, 'invalid_number'],
    ['-', 'en', 2, 'invalid_number'],
    ['1e3', 'en', 2, 'invalid_number'],
    ['1.2.3', 'tr', 2, 'invalid_number'],
    ['1,234.5', 'tr', 2, 'invalid_number'],
    ['12 5', 'en', 2, 'invalid_number'],
  ])('rejects %j in %s with %i places as %s', (text, language, maxDecimalPlaces, errorCode) => {
    expect(parseDecimalInput(text, { language, maxDecimalPlaces })).toEqual({ errorCode });
  });

  it('gives 4500.00 for 9.000 m² at 0,5 in Turkish', () => {
    const area = parseDecimalInput('9.000', { language: 'tr', maxDecimalPlaces: 2 });
    const rate = parseDecimalInput('0,5', { language: 'tr', maxDecimalPlaces: 6 });

    expect(calculateAgreementAmount(Number(area.value), rate.value)).toBe('4500.00');
  });
});
