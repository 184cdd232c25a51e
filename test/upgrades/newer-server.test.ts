import { describe, expect, it } from 'vitest';

import { migrateLocalDatabase } from '@/services/database/migrate-local-database';
import scripts from '@/services/database/migrations/packed-migrations.json';

import { createFarmer } from '../support/builders';
import { createOwnerPhone } from '../support/phone-fixtures';
import { interceptSync } from '../support/sync-interception';

function editSyncReplies(phone, editReply) {
  interceptSync(phone, async ({ sendRequest }) => {
    const response = await sendRequest();
    const reply = JSON.parse(response.data);
    editReply(reply);
    return { ...response, data: JSON.stringify(reply) };
  });
}

async function installPhoneMigration(phone) {
  await phone.session.close();
  const connection = await phone.device.services.sqlite.openConnection(
    phone.listDatabaseFiles()[0],
  );
  await migrateLocalDatabase(connection, [...scripts, 'CREATE TABLE added (id TEXT)']);
  await connection.close();
  await phone.restartApp();
}

describe('an app that is older than the server', () => {
  it('syncs despite unknown fields and collections', async () => {
    const { owner, phone } = await createOwnerPhone();
    const { id } = await createFarmer(owner);
    editSyncReplies(phone, (reply) => {
      const objects = [reply, reply.cursor, ...reply.results, ...reply.changes.farmers];
      for (const object of objects) object.addedField = { value: 1 };
      reply.changes.invoices = [{ id }];
      reply.deletions.invoices = [id];
    });

    await phone.runSync();
    await phone.submitMutation('updateFarmer', { id, name: 'Renamed' });
    await phone.runSync();

    for (const reader of [owner, phone]) {
      expect(await reader.listRecords('farmers')).toMatchObject([{ id, name: 'Renamed' }]);
    }
  });

  it('pulls the records that it ignored after its own migration', async () => {
    const { owner, phone } = await createOwnerPhone();
    const farmer = await createFarmer(owner);
    editSyncReplies(phone, (reply) => (reply.changes = { unknown: reply.changes.farmers }));
    await phone.runSync();
    interceptSync(phone);
    await phone.runSync();
    expect(await phone.listRecords('farmers')).toEqual([]);

    await installPhoneMigration(phone);
    await phone.runSync();

    expect(await phone.listRecords('farmers')).toMatchObject([farmer]);
  });
});
