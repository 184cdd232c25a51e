import * as fileStorage from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteConnectionFactory } from '@/services/database/sqlite-connection';

/** sql.js in memory, saved to IndexedDB after each commit. */
export const previewSqlite: SqliteConnectionFactory = {
  async openConnection(fileName) {
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    const database = new Database(await fileStorage.get<Uint8Array>(fileName));
    return {
      async executeScript(sql) {
        database.exec(sql);
        if (sql.endsWith('COMMIT')) await fileStorage.set(fileName, database.export());
      },
      executeStatement: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
      close: async () => database.close(),
    };
  },
  deleteDatabase: (fileName) => fileStorage.del(fileName),
};
