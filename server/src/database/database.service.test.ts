import { describe, expect, it } from 'vitest';

import { registerCleanup } from '@/test/support/cleanup';
import { startDatabaseProxy } from '@/test/support/database-proxy';

import { DatabaseService } from './database.service';

function createDatabaseService(databaseUrl = process.env.TEST_DATABASE_URL) {
  const database = new DatabaseService({ get: () => databaseUrl });
  registerCleanup(() => database.onApplicationShutdown());
  return database;
}

describe('DatabaseService', () => {
  it('makes PostgreSQL end a transaction that is idle for a minute', async () => {
    const { rows } = await createDatabaseService().pool.query(
      'SHOW idle_in_transaction_session_timeout',
    );

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
  });

  it('frees the pool slot of a connection that drops at the start of a transaction', async () => {
    const { databaseUrl, setAvailable } = await startDatabaseProxy();
    const database = createDatabaseService(databaseUrl);
    database.pool.once('acquire', () => setAvailable(false));

    await expect(database.orm.transaction(async () => null)).rejects.toThrow('begin');

    await expect.poll(() => database.pool.totalCount).toBe(0);
  });
});
