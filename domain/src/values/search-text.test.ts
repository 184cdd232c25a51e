import { describe, expect, it } from 'vitest';

import { normalizeSearchText } from './search-text';

describe('normalizeSearchText', () => {
  it.each([
    ['İIıi', 'iiii'],
    ['ÇAĞRI IŞIK', 'cagri isik'],
    ['Çağrı Işık', 'cagri isik'],
    ['Ödemiş Gölü', 'odemis golu'],
    ['Rene\u0301e', 'renee'],
    ['  North \t field ', 'north field'],
    ['', ''],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
