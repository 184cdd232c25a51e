import { expect, it } from 'vitest';

import { registryFormSchema } from './registry-lookup';

const LOCALITY = { province: 'Konya', district: 'Çumra', neighbourhood: 'Alemdar' };

it.each([
  [' 0101 ', '007', '101', '7'],
  ['1 020', '1\u00a0000', '1020', '1000'],
  ['000', '10', '0', '10'],
  [' ', '5', '0', '5'],
])('parses block %j and parcelNo %j as %s/%s', (block, parcelNo, expectedBlock, expectedNo) => {
  expect(registryFormSchema.parse({ ...LOCALITY, block, parcelNo })).toMatchObject({
    block: expectedBlock,
    parcelNo: expectedNo,
  });
});

it.each([
  [' ', 'required'],
  ['101/7', 'invalid_value'],
])('rejects parcelNo %j with %s', (parcelNo, message) => {
  const { error } = registryFormSchema.safeParse({ ...LOCALITY, block: '1', parcelNo });

  expect(error.issues).toMatchObject([{ path: ['parcelNo'], message }]);
});
