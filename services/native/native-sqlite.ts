import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnectionFactory } from '../database/sqlite-connection';

export const nativeSqlite: SqliteConnectionFactory = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: (sql) => database.execAsync(sql),
      async executeStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
