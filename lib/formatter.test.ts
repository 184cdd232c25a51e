import { expect, it } from 'vitest';

import { Formatter, joinDetails, protectShortDetails } from './formatter';
import { createI18n } from './i18n';

function createFormatter(language, groupOverrides = {}) {
  const group = {
    currency: 'TRY',
    timeZone: 'Europe/Istanbul',
    areaUnit: 'decare',
    ...groupOverrides,
  };
  return new Formatter(language, group, createI18n(language).t);
}

it.each([
  ['formatNumber', 1.005, '1.01', '1,01'],
  ['formatNumber', -0.001, '0', '0'],
  ['formatMoney', '-1234.5', '-₺1,234.50', '-₺1.234,50'],
  ['formatSignedPercent', 11.1, '+11.1%', '+%11,1'],
  ['formatSignedPercent', -5, '-5.0%', '-%5,0'],
  ['formatSignedPercent', 0, '0.0%', '%0,0'],
  ['formatDate', '2026-07-05', '5 Jul 2026', '05.07.2026'],
  ['formatDateTime', '2026-07-05T21:30:00Z', '6 Jul 2026 00:30', '06.07.2026 00:30'],
])('%s(%s) returns %s in English and %s in Turkish', (methodName, value, english, turkish) => {
  expect(createFormatter('en')[methodName](value)).toBe(english);
  expect(createFormatter('tr')[methodName](value)).toBe(turkish);
});

it.each([
  [1, 'bale', '1 bale'],
  [1200, 'bale', '1,200 bales'],
  [12.5, 'tonne', '12.5 t'],
])('formats qty %d of unit %s as %s', (qty, unit, expectedText) => {
  expect(createFormatter('en').formatQuantity(qty, unit)).toBe(expectedText);
});

it('keeps the decimal places of a rate', () => {
  expect(createFormatter('en').formatMoney('0.576', 6)).toBe('₺0.576');
});

it('uses the code of a currency that has no symbol', () => {
  expect(createFormatter('en', { currency: 'PLN' }).formatMoney('5')).toBe('PLN\u00a05.00');
});

it.each([
  ['4500.00', 'Owes you ₺4,500.00'],
  ['-4500.00', 'You owe ₺4,500.00'],
  ['0.00', 'Nothing owed'],
])('formats the balance %s as %s', (balance, expectedText) => {
  expect(createFormatter('en').formatBalance(balance)).toBe(expectedText);
});

it.each([
  ['m2', '9,343\u00a0m²'],
  ['decare', '9,343\u00a0m² (9.34\u00a0da)'],
  ['hectare', '9,343\u00a0m² (0.93\u00a0ha)'],
])('formats an area with areaUnit %s', (areaUnit, expectedText) => {
  expect(createFormatter('en', { areaUnit }).formatArea(9343)).toBe(expectedText);
});

it('omits empty parts in joinDetails', () => {
  expect(joinDetails('Truck', null, '', false, '42 AB 1')).toBe('Truck · 42 AB 1');
});

it('leaves no break inside a date or a plate in protectShortDetails', () => {
  const line = protectShortDetails('Wrapped round bale · 28 Sept 2026 · 42 ABC 123');

  expect(line.replaceAll('\u00a0', '_')).toBe('Wrapped round bale_· 28_Sept_2026_· 42_ABC_123');
});
