import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';

import { openMemoryConnection } from '@/test/support/memory-sqlite';

import { LocalDatabase } from './local-database';
import { getLocalValue, setLocalValue } from './local-values';

async function openDatabase() {
  const connection = await openMemoryConnection();
  const database = await LocalDatabase.open(connection);
  const listener = vi.fn();
  database.subscribe(listener);
  const readCount = () => database.runRead((orm) => getLocalValue(orm, 'count'));
  return { connection, database, listener, readCount };
}

async function incrementCount(transaction) {
  const count = await getLocalValue(transaction.orm, 'count');
  await setImmediate();
  await setLocalValue(transaction, 'count', (count ?? 0) + 1);
}

describe('LocalDatabase', () => {
  it('reports the changed tables after a commit', async () => {
    const { database, listener } = await openDatabase();

    await database.runWrite(incrementCount);

    expect(listener.mock.calls).toEqual([[new Set(['localValues'])]]);
  });

  it('rolls back a write that throws, unseen by listeners and concurrent reads', async () => {
    const { database, listener, readCount } = await openDatabase();
    let concurrentRead;

    const write = database.runWrite(async (transaction) => {
      await incrementCount(transaction);
      concurrentRead = readCount();
      await setImmediate();
      throw new Error('handler failed');
    });

    await expect(write).rejects.toThrow('handler failed');
    expect(await concurrentRead).toBeNull();
    expect(listener).not.toHaveBeenCalled();
  });

  it('runs concurrent writes one at a time', async () => {
    const { database, readCount } = await openDatabase();

    await Promise.all([1, 2, 3].map(() => database.runWrite(incrementCount)));

    expect(await readCount()).toBe(3);
  });

  it('reports a full disk and accepts the next write', async () => {
    const { connection, database, readCount } = await openDatabase();
    await connection.executeScript('PRAGMA max_page_count = 1');

    const write = database.runWrite((transaction) =>
      setLocalValue(transaction, 'draft', 'x'.repeat(1_000_000)),
    );
    await expect(write).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
    await database.runWrite(incrementCount);

    expect(await readCount()).toBe(1);
  });
});
