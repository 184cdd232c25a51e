import { COLLECTIONS } from '@windrow/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { groupVersions } from '@/server/src/database/schema';
import { BufferedRecordStore } from '@/server/src/records/buffered-record-store';
import { PostgresRecordStore } from '@/server/src/records/postgres-record-store';
import { LocalDatabase } from '@/services/database/local-database';
import { SqliteRecordStore } from '@/services/database/sqlite-record-store';

import { InMemoryRecordStore } from '../fakes/in-memory-record-store';
import {
  buildRectangle,
  createAgreement,
  createDeliveredShipment,
  createExpense,
  createMachine,
  createStack,
  createStartedJob,
  logProduction,
  submitWithId,
} from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { createInMemoryGroup } from '../support/in-memory-group';
import { TestDevice } from '../support/test-device';
import { connectPostgresOrm } from './postgres-orm';

async function createSqliteStore(group) {
  const database = await LocalDatabase.open(
    await new TestDevice().services.sqlite.openConnection('records.db'),
  );
  registerCleanup(() => database.close());
  const transaction = await database.runRead(async (orm) => ({ orm, changedTables: new Set() }));
  return new SqliteRecordStore(transaction, { id: group.owner.id, role: 'owner', permissions: [] });
}

async function createPostgresStore(group) {
  const orm = connectPostgresOrm();
  await orm.insert(groupVersions).values({ groupId: group.id, version: 1 });
  return new PostgresRecordStore(orm, group.id);
}

async function populateEveryCollection({ owner, addMember }) {
  await createAgreement(owner, { pricePerM2: '0.576125', notes: 'Çağrı "Işık" 🌾' });
  await createMachine(owner);
  await logProduction(
    owner,
    (await createStartedJob(owner, { operatorIds: [owner.id] })).id,
    12.35,
  );
  const source = await createStack(owner, { qty: 999_999_999.99 });
  await createDeliveredShipment(owner, { source, qty: 1, unitPrice: '999999999999.99' });
  await createExpense(owner);
  await submitWithId(owner, 'raisePanic', { lat: 41.123456789, lng: 29.987654321 });
  // Joining last notifies only the owner. A phone stores no other member's notification.
  await addMember('operator');
}

describe.each([
  { name: 'InMemoryRecordStore', createStore: () => new InMemoryRecordStore() },
  { name: 'SqliteRecordStore', createStore: createSqliteStore },
  { name: 'PostgresRecordStore', createStore: createPostgresStore },
  {
    name: 'BufferedRecordStore',
    createStore: async (group) =>
      new BufferedRecordStore(await createPostgresStore(group), new Map()),
  },
])('$name', ({ createStore }) => {
  let group, store;
  beforeEach(async () => {
    group = await createInMemoryGroup();
    store = await createStore(group);
  });

  async function saveNamedRecord(collection, fields) {
    const record = {
      id: randomUUID(),
      groupId: group.id,
      version: 1,
      fieldEdits: {},
      name: 'Ali',
      status: 'active',
      ...fields,
    };
    await store.saveRecord(collection, record);
    return record;
  }

  const saveFarmer = (overrides = {}) =>
    saveNamedRecord('farmers', { phone: null, notes: null, ...overrides });

  it('round-trips the records of every collection', async () => {
    await populateEveryCollection(group);

    for (const collection of COLLECTIONS) {
      // In PostgreSQL, userId references an account, which is outside the store.
      const overrides = collection === 'members' ? { userId: null } : {};
      const records = (await group.listRecords(collection)).map((record) => ({
        ...record,
        ...overrides,
      }));
      expect(records, collection).not.toHaveLength(0);
      for (const record of records) {
        await store.saveRecord(collection, record);
        expect(await store.getRecord(collection, record.id)).toStrictEqual(record);
      }
    }
  });

  it('returns null for an id of another collection', async () => {
    const { id } = await saveFarmer();

    expect(await store.getRecord('customers', id)).toBeNull();
  });

  it('replaces the record that has the same id', async () => {
    const { id } = await saveFarmer({ phone: '555' });
    const fieldEdits = {
      phone: {
        occurredAt: '2026-07-05T10:00:00.000Z',
        version: 1_800_000_000_000,
        clientId: 'phone',
      },
    };

    const replacement = await saveFarmer({ id, version: fieldEdits.phone.version, fieldEdits });

    expect(await store.findRecords('farmers', {})).toEqual([replacement]);
  });

  it('is unaffected when its caller reassigns a field of a record', async () => {
    const farmer = await saveFarmer();

    farmer.name = 'Changed input';
    (await store.getRecord('farmers', farmer.id)).name = 'Changed output';

    expect(await store.getRecord('farmers', farmer.id)).toMatchObject({ name: 'Ali' });
  });

  it('requires every filter field to match exactly', async () => {
    const expected = await saveFarmer({ status: 'archived' });
    await saveFarmer();
    await saveFarmer({ name: 'ALI', status: 'archived' });

    expect(await store.findRecords('farmers', { name: 'Ali', status: 'archived' })).toEqual([
      expected,
    ]);
  });

  it('matches a null filter value', async () => {
    const expected = await saveFarmer();
    await saveFarmer({ phone: '555' });

    expect(await store.findRecords('farmers', { phone: null })).toEqual([expected]);
  });

  it.each([true, false])('matches the boolean filter value %s', async (active) => {
    const product = await saveNamedRecord('products', { unit: 'bale' });
    const fields = { productId: product.id, start: '2026-05-01', end: '2026-10-31' };
    const expected = await saveNamedRecord('seasons', { ...fields, active });
    await saveNamedRecord('seasons', { ...fields, active: !active });

    expect(await store.findRecords('seasons', { active })).toEqual([expected]);
  });

  it('matches an array field that contains the filter value', async () => {
    const sourceId = randomUUID();
    const fields = {
      farmerId: (await saveFarmer()).id,
      source: 'merged',
      registryRef: null,
      geometry: buildRectangle(),
      areaM2: 10_000,
    };
    const expected = await saveNamedRecord('parcels', {
      ...fields,
      mergedFrom: [randomUUID(), sourceId],
    });
    await saveNamedRecord('parcels', { ...fields, mergedFrom: [] });

    expect(await store.findRecords('parcels', { mergedFrom: sourceId })).toEqual([expected]);
  });

  it('returns at most limit records', async () => {
    for (const name of ['Ali', 'Ayşe', 'Can']) await saveFarmer({ name });

    expect(await store.findRecords('farmers', {}, 2)).toHaveLength(2);
  });

  it('deletes only the given record', async () => {
    const [deleted, retained] = [await saveFarmer(), await saveFarmer()];

    await store.deleteRecord('farmers', deleted.id, 2);

    expect(await store.getRecord('farmers', deleted.id)).toBeNull();
    expect(await store.findRecords('farmers', {})).toEqual([retained]);
  });

  it('saves a record under a deleted id', async () => {
    const { id } = await saveFarmer();
    await store.deleteRecord('farmers', id, 2);

    const recreated = await saveFarmer({ id, version: 3 });

    expect(await store.getRecord('farmers', id)).toEqual(recreated);
  });

  it("isolates its records from another group's store", async () => {
    const farmer = await saveFarmer();
    const otherStore = await createStore(await createInMemoryGroup());

    await otherStore.deleteRecord('farmers', farmer.id, 2);

    expect(await otherStore.findRecords('farmers', {})).toEqual([]);
    expect(await store.getRecord('farmers', farmer.id)).toEqual(farmer);
  });
});
