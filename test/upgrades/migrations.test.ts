import { describe, expect, it } from 'vitest';

import { runQuery } from '@/dev/database';
import journal from '@/server/migrations/meta/_journal.json';
import { migrateDatabase } from '@/server/src/database/migrate-database';
import { migrateLocalDatabase } from '@/services/database/migrate-local-database';

import { openMemoryConnection } from '../support/memory-sqlite';
import { readSyncStatus } from '../support/sync-status';
import { createTemporaryDatabase } from '../support/temporary-database';
import { TestDevice } from '../support/test-device';
import { createTestPhone } from '../support/test-phone';
import {
  FIXTURE_RELEASES,
  loadServerFixture,
  openReleaseFixtures,
  readFixture,
} from './database-fixtures';

const MIGRATIONS_DIRECTORY = 'server/migrations';

async function readMigratedPhoneSchema(initialScript: string) {
  const connection = await openMemoryConnection();
  await connection.executeScript(initialScript);
  await migrateLocalDatabase(connection);
  const rows = await connection.executeStatement(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    [],
  );
  return rows.map(([definition]) => definition.replace(/\s+/g, ''));
}

async function readMigratedServerSchema(databaseUrl: string) {
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
  const { rows } = await runQuery(
    databaseUrl,
    `SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
     FROM information_schema.columns WHERE table_schema = 'public'
     UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1`,
  );
  return rows;
}

describe.each(FIXTURE_RELEASES)('an upgrade from release %s', (release) => {
  it('gives the phone the schema of a new installation', async () => {
    expect(await readMigratedPhoneSchema(readFixture(release, 'phone'))).toEqual(
      await readMigratedPhoneSchema(''),
    );
  });

  it('gives the server the schema of a new installation', async () => {
    expect(await readMigratedServerSchema(await loadServerFixture(release))).toEqual(
      await readMigratedServerSchema(await createTemporaryDatabase()),
    );
  });

  // Synced: 25 bales, and 30 sold at 20.00 from a stack of 50. Rejected: a second load of 30.
  // Pending: a payment of 500.00 whose reply was lost, 40 bales, and a delivered load of 15.
  it('keeps the records and the outbox, and applies each pending mutation once', async () => {
    const { apiUrl, owner, phone } = await openReleaseFixtures(release);
    expect(await readSyncStatus(phone)).toMatchObject({ pendingMutationCount: 5 });

    await phone.runSync();

    expect(await readSyncStatus(phone)).toMatchObject({
      pendingMutationCount: 0,
      rejectedMutationCount: 1,
    });
    for (const reader of [phone, await createTestPhone(owner, new TestDevice(apiUrl))]) {
      const amounts = (await reader.listRecords('ledgerEntries')).map(({ amount }) => amount);
      expect(amounts.sort()).toEqual(['-500.00', '300.00', '4500.00', '600.00']);
      expect(await reader.listRecords('jobs')).toMatchObject([{ producedQty: 65 }]);
      expect(await reader.listRecords('stacks')).toMatchObject([{ qty: 5 }]);
      expect(await reader.listRecords('parcels')).toMatchObject([{ areaM2: 10_000 }]);
    }
  });
});

describe('servers that start together', () => {
  it('apply each migration once', async () => {
    const databaseUrl = await createTemporaryDatabase();

    await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY)));

    const { rowCount } = await runQuery(databaseUrl, 'SELECT FROM drizzle.__drizzle_migrations');
    expect(rowCount).toBe(journal.entries.length);
  });
});
