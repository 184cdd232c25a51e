import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createCustomer, createFarmer, startAndDeliverShipment } from '@/test/support/builders';
import { createDriverPhone, createOwnerPhone } from '@/test/support/phone-fixtures';
import { queryServerDatabase } from '@/test/support/server-state';

/** Makes the next inserts of `group` into `table` raise the PostgreSQL error `conditionName`. */
function failNextInsert(group, table, conditionName) {
  // A constraint refuses both the buffered batch and its repetition with savepoints.
  const failureCount = conditionName === 'check_violation' ? 2 : 1;
  const name = `fail_insert_${randomBytes(6).toString('hex')}`;
  // A sequence counts the inserts, because a rollback does not reset it.
  return queryServerDatabase(`
    CREATE SEQUENCE ${name};
    CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      IF nextval('${name}') <= ${failureCount} THEN RAISE ${conditionName}; END IF;
      RETURN NEW;
    END $$;
    CREATE TRIGGER ${name} BEFORE INSERT ON ${table}
      FOR EACH ROW WHEN (NEW.group_id = '${group.id}') EXECUTE FUNCTION ${name}()`);
}

async function queueBatchWithFailingCustomer(conditionName) {
  const { group, owner, phone } = await createOwnerPhone();
  for (const createRecord of [createFarmer, createCustomer, createFarmer]) {
    await createRecord(phone);
  }
  await failNextInsert(group, 'customers', conditionName);
  return { owner, phone };
}

describe('attemptMutation', () => {
  it('rejects only the mutation whose handler violates a constraint', async () => {
    const { owner, phone } = await queueBatchWithFailingCustomer('check_violation');

    await phone.runSync();

    expect(await phone.listOutboxEntries('rejected')).toMatchObject([
      { name: 'createCustomer', error: { code: 'internal_error' } },
    ]);
    expect(await owner.listRecords('farmers')).toHaveLength(2);
  });

  it('stores nothing when the database fails, so that the resent batch applies', async () => {
    const { owner, phone } = await queueBatchWithFailingCustomer('disk_full');

    await expect(phone.runSync()).rejects.toMatchObject({ code: 'internal_error' });
    expect(await owner.listRecords('farmers')).toEqual([]);

    await phone.runSync();
    expect(await owner.listRecords('customers')).toHaveLength(1);
  });

  it('keeps the rejection when its rejection handler fails', async () => {
    const { group, owner, phone, shipment } = await createDriverPhone();
    await startAndDeliverShipment(phone, shipment.id);
    await owner.submitMutation('cancelShipment', { id: shipment.id });
    await failNextInsert(group, 'notifications', 'check_violation');

    await phone.runSync();

    const entries = await phone.listOutboxEntries('rejected');
    expect(entries.at(-1)).toMatchObject({
      name: 'deliverShipment',
      error: { code: 'invalid_state' },
    });
  });
});
