import { COLLECTIONS, hasAccess, MUTATIONS } from '@windrow/domain';
import { expect } from 'vitest';

import { readDatabaseFiles } from '../support/device-files';
import { readSyncStatus } from '../support/sync-status';
import { PRICE_PATTERN } from './input-source';

/** Creations that refer to no other record, so that only a lost permission fails their replay. */
const COLLECTION_BY_INDEPENDENT_CREATION = {
  createProduct: 'products',
  createFarmer: 'farmers',
  createMachine: 'machines',
  createWarehouse: 'warehouses',
  createCustomer: 'customers',
  createExpense: 'expenses',
  raisePanic: 'panicEvents',
};

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function listReadableRecords(user, collection) {
  return user.listRecords(collection).catch((error) => {
    if (error.code !== 'permission_denied') throw error;
    return [];
  });
}

/** A pull must not hide what the user has saved but not yet sent. */
export async function assertPendingRecordsVisible(simulatedPhone) {
  const { phone } = simulatedPhone;
  const member = await simulatedPhone.getMember();
  const entries = await phone.listOutboxEntries('pending');
  const deletedIds = entries.flatMap(({ name, input }) =>
    name.startsWith('delete') ? input.id : [],
  );
  for (const { name, input } of entries) {
    const collection = COLLECTION_BY_INDEPENDENT_CREATION[name];
    if (collection && hasAccess(member, MUTATIONS[name].access) && !deletedIds.includes(input.id)) {
      const record = await phone.getRecord(collection, input.id);
      expect(record, `record ${input.id} of pending ${name}`).not.toBeNull();
    }
  }
}

/** Compares with the REST lists, which do not use the change feed. */
export async function assertPhoneMatchesServer({ phone, user }) {
  for (const collection of COLLECTIONS) {
    expect(indexById(await phone.listRecords(collection)), `${collection} on the phone`).toEqual(
      indexById(await listReadableRecords(user, collection)),
    );
  }
}

/** Each mutation has a result, and Needs attention holds exactly the undismissed rejections. */
export async function assertMutationsSettled(
  { phone, queuedMutations, dismissedIds },
  errorByMutationId: Map<string, unknown>,
) {
  const ids = [...queuedMutations.keys()];
  const idsWithoutResult = ids.filter((id) => !errorByMutationId.has(id));
  const rejectedIds = (await phone.listOutboxEntries('rejected')).map(({ id }) => id);

  expect(idsWithoutResult, 'mutations without a server result').toEqual([]);
  expect(await readSyncStatus(phone)).toMatchObject({ failure: null, pendingMutationCount: 0 });
  expect([...rejectedIds, ...dismissedIds].sort(), 'mutations shown in Needs attention').toEqual(
    ids.filter((id) => errorByMutationId.get(id)),
  );
}

/** Searches the bytes of the phone's files, so that free pages and the write-ahead log count. */
export async function assertNoLeakedPrices(simulatedPhone) {
  const { phone, queuedMutations } = simulatedPhone;
  if ((await simulatedPhone.getMember()).permissions.includes('view_finance')) return;

  const typedText = JSON.stringify([...queuedMutations.values()]);
  const prices = readDatabaseFiles(phone.device).toString('latin1').match(PRICE_PATTERN) ?? [];
  const leakedPrices = prices.filter((price) => !typedText.includes(price));
  expect(leakedPrices, 'prices on a phone without view_finance').toEqual([]);

  for (const collection of ['agreements', 'shipments', 'ledgerEntries', 'expenses']) {
    const recordsJson = JSON.stringify(await phone.listRecords(collection));
    expect(recordsJson).not.toMatch(/"(amount|unitPrice|pricePerM2)"/);
  }
}
