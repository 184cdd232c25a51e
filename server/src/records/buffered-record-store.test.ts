import { expect, it } from 'vitest';

import { connectPostgresOrm } from '@/test/contracts/postgres-orm';
import { createSeason } from '@/test/support/builders';
import { createTestGroup } from '@/test/support/test-group';

import { BufferedRecordStore } from './buffered-record-store';
import { PostgresRecordStore } from './postgres-record-store';

it('flushes a change of the active season without violating its unique index', async () => {
  const { group, owner } = await createTestGroup();
  const { id, productId } = await createSeason(owner);
  const previousSeason = await owner.getRecord('seasons', id);
  const nextSeason = await owner.getRecord(
    'seasons',
    (await createSeason(owner, { productId })).id,
  );
  const store = new BufferedRecordStore(
    new PostgresRecordStore(connectPostgresOrm(), group.id),
    new Map(),
  );
  await store.saveRecord('seasons', nextSeason);
  await store.saveRecord('seasons', { ...previousSeason, active: false });
  await store.saveRecord('seasons', { ...nextSeason, active: true });

  await store.flushWrites();

  expect(await owner.getRecord('seasons', nextSeason.id)).toMatchObject({ active: true });
});
