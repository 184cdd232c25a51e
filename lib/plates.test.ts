import { expect, it } from 'vitest';

import { formatPlate } from './plates';

it.each([
  ['42abc123', '42 ABC 123'],
  [' 06-a 1234', '06 A 1234'],
  ['34 İJ 456', '34 IJ 456'],
  ['b-mw  1234', 'B-MW 1234'],
])('formats the plate %j as %j', (plate, expected) => {
  expect(formatPlate(plate)).toBe(expected);
});
