import { expect, it } from 'vitest';

import { createSeason } from '@/test/support/builders';
import { createOwnerPhone } from '@/test/support/phone-fixtures';

import { createOptionsQuery } from './record-queries';

it('orders season options by active, then by latest start', async () => {
  const { phone } = await createOwnerPhone();
  const buildYear = (year) => ({ name: `${year}`, start: `${year}-05-01`, end: `${year}-10-01` });
  const active = await createSeason(phone, buildYear(2026));
  const earlier = await createSeason(phone, { productId: active.productId, ...buildYear(2025) });
  const later = await createSeason(phone, { productId: active.productId, ...buildYear(2027) });

  const options = await phone.session.database.runRead((orm) =>
    createOptionsQuery('seasons').readResult(orm, {}),
  );

  expect(options.map(({ id }) => id)).toEqual([active.id, later.id, earlier.id]);
});
