import { expect, it } from 'vitest';

import { createAreaSchema, createRateSchema } from './agreement-form';

it.each([
  ['9.343', 'decare', 9343],
  ['1.005', 'decare', 1005],
  ['0.9343', 'hectare', 9343],
])('converts an area of %s %s to %d m²', (area, unit, expected) => {
  expect(createAreaSchema(unit).parse(area)).toBe(expected);
});

it.each([
  ['375', 'decare', '0.375'],
  ['5760', 'hectare', '0.576'],
  ['0.01', 'hectare', '0.000001'],
])('converts a rate of %s per %s to %s per m²', (rate, unit, expected) => {
  expect(createRateSchema(unit).parse(rate)).toBe(expected);
});

it('rejects a rate that needs more than 6 decimal places per m²', () => {
  expect(createRateSchema('hectare').safeParse('3750.125').error.issues).toMatchObject([
    { message: 'too_many_decimals' },
  ]);
});

it('rejects an area that needs more than 2 decimal places in m²', () => {
  expect(createAreaSchema('decare').safeParse('9.123456').error.issues).toMatchObject([
    { message: 'too_many_decimals' },
  ]);
});
