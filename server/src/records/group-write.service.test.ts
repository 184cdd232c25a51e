import { describe, expect, it } from 'vitest';

import {
  createCustomer,
  createShipment,
  createStack,
  recordPayment,
} from '@/test/support/builders';
import { createFarmers, createOwnerPhone } from '@/test/support/phone-fixtures';
import { interceptSync } from '@/test/support/sync-interception';
import { createTestGroup } from '@/test/support/test-group';

/** Runs `writeCount` writes at once and returns the error codes of those that failed. */
async function collectConcurrentErrorCodes(writeCount, performWrite) {
  const results = await Promise.allSettled(Array.from({ length: writeCount }, performWrite));
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}

describe('concurrent writes to a group', () => {
  it('cannot oversell a stack', async () => {
    const { owner } = await createTestGroup();
    const source = await createStack(owner, { qty: 50 });
    const { id: destId } = await createCustomer(owner);

    const errorCodes = await collectConcurrentErrorCodes(6, () =>
      createShipment(owner, { source, destId, qty: 20 }),
    );

    expect(errorCodes).toEqual(Array(4).fill('insufficient_stock'));
    expect(await owner.getRecord('stacks', source.id)).toMatchObject({ qty: 10 });
  });

  it('cannot reverse a ledger entry twice', async () => {
    const { owner } = await createTestGroup();
    const { id } = await recordPayment(owner, (await createCustomer(owner)).id);

    const errorCodes = await collectConcurrentErrorCodes(4, () =>
      owner.submitMutation('reverseLedgerEntry', { id, reason: 'Mistyped' }),
    );

    const entries = await owner.listRecords('ledgerEntries');
    expect(errorCodes).toEqual(Array(3).fill('invalid_state'));
    expect(entries.map(({ amount }) => amount).sort()).toEqual(['-500.00', '500.00']);
  });

  it('all reach a phone that pulls the change feed meanwhile', async () => {
    const { owner, phone } = await createOwnerPhone();
    interceptSync(phone, ({ sendRequest }) => sendRequest({ pageSize: 7 }));
    let isWriting = true;

    const writes = collectConcurrentErrorCodes(6, () => createFarmers(owner, 15)).finally(
      () => (isWriting = false),
    );
    while (isWriting) await phone.runSync();
    await phone.runSync();

    expect(await writes).toEqual([]);
    expect(await phone.listRecords('farmers')).toHaveLength(90);
  });
});
