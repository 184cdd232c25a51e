import { describe, expect, it } from 'vitest';

import { openMemoryConnection } from '@/test/support/memory-sqlite';

import { migrateLocalDatabase } from './migrate-local-database';
import scripts from './migrations/packed-migrations.json';

const NEW_SCRIPT = 'CREATE TABLE added (id TEXT)';
const SELECT_ACCESS_SCOPE = `SELECT cursor ->> 'accessScope' FROM sync_state`;

async function openSyncedDatabase() {
  const connection = await openMemoryConnection();
  await migrateLocalDatabase(connection);
  await connection.executeScript(`
    INSERT INTO sync_state (client_id, cursor) VALUES ('client', '{"version":7,"accessScope":"scope"}');
    INSERT INTO outbox (id, name, input, created_at, base_version, status)
    VALUES ('mutation', 'createFarmer', '{}', '2026-07-05T10:00:00.000Z', 7, 'pending')`);
  const selectValue = async (sql) => (await connection.executeStatement(sql, []))[0][0];
  return { connection, selectValue };
}

describe('migrateLocalDatabase', () => {
  it('keeps the cursor when no migration is pending', async () => {
    const { connection, selectValue } = await openSyncedDatabase();

    await migrateLocalDatabase(connection);

    expect(await selectValue(SELECT_ACCESS_SCOPE)).toBe('scope');
  });

  it('applies a new migration, forces a reset and keeps the outbox', async () => {
    const { connection, selectValue } = await openSyncedDatabase();

    await migrateLocalDatabase(connection, [...scripts, NEW_SCRIPT]);

    expect(await selectValue('SELECT count(*) FROM added')).toBe(0);
    expect(await selectValue('PRAGMA user_version')).toBe(scripts.length + 1);
    expect(await selectValue(SELECT_ACCESS_SCOPE)).not.toBe('scope');
    expect(await selectValue('SELECT status FROM outbox')).toBe('pending');
  });

  it('commits nothing when a migration fails', async () => {
    const { connection, selectValue } = await openSyncedDatabase();

    const migration = migrateLocalDatabase(connection, [...scripts, NEW_SCRIPT, 'INVALID']);
    await expect(migration).rejects.toThrow('syntax error');
    // LocalDatabase.open closes the connection at this point, which also rolls back.
    await connection.executeScript('ROLLBACK');

    await expect(selectValue('SELECT count(*) FROM added')).rejects.toThrow('no such table');
    expect(await selectValue('PRAGMA user_version')).toBe(scripts.length);
  });
});
