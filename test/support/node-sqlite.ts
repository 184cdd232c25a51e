import Database from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { SqliteConnectionFactory, SqlValue } from '@/services/database/sqlite-connection';

/** Real SQLite files in `directory`, in place of expo-sqlite. */
export function createNodeSqlite(directory: string): SqliteConnectionFactory {
  return {
    async openConnection(fileName) {
      const database = new Database(join(directory, fileName));
      return {
        executeScript: async (sql) => void database.exec(sql),
        async executeStatement(sql, parameters) {
          const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
          if (statement.reader) return statement.raw(true).all(...parameters);
          statement.run(...parameters);
          return [];
        },
        close: async () => void database.close(),
      };
    },
    deleteDatabase: async (fileName) => rmSync(join(directory, fileName)),
  };
}
