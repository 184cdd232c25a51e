import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { nativeSqlite } from './native-sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

async function openMockConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['Ali', 40]] })),
    finalizeAsync: jest.fn(),
  };
  const database = {
    prepareAsync: jest.fn(async () => statement),
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(database);
  return { statement, database, connection: await nativeSqlite.openConnection('member.db') };
}

it('binds parameters and returns rows as arrays of column values', async () => {
  const { statement, database, connection } = await openMockConnection();

  const rows = await connection.executeStatement('SELECT ?, ?', ['Ali', 40]);

  expect(rows).toEqual([['Ali', 40]]);
  expect(database.prepareAsync).toHaveBeenCalledWith('SELECT ?, ?');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['Ali', 40]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', async () => {
  const { statement, connection } = await openMockConnection();
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('disk is full'));

  await expect(connection.executeStatement('VACUUM', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('passes a script to execAsync', async () => {
  const { database, connection } = await openMockConnection();

  await connection.executeScript('BEGIN; COMMIT;');

  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});

it('closes and deletes the file that it opened', async () => {
  const { database, connection } = await openMockConnection();

  await connection.close();
  await nativeSqlite.deleteDatabase('member.db');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('member.db');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('member.db');
});
