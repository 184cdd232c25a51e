import migrationScripts from './migrations/packed-migrations.json';
import type { SqliteConnection } from './sqlite-connection';

/** Applies the migrations that `PRAGMA user_version` does not count yet, in one transaction. */
export async function migrateLocalDatabase(
  connection: SqliteConnection,
  scripts: string[] = migrationScripts,
): Promise<void> {
  const [[appliedCount]] = await connection.executeStatement('PRAGMA user_version', []);
  const pendingScripts = scripts.slice(Number(appliedCount));
  if (pendingScripts.length === 0) return;

  // An empty accessScope forces a reset, which pulls the collections that the older app ignored.
  await connection.executeScript(`
    BEGIN IMMEDIATE;
    ${pendingScripts.join(';\n')};
    UPDATE sync_state SET
      cursor = json_set(cursor, '$.accessScope', ''),
      staged_cursor = json_set(staged_cursor, '$.accessScope', '');
    DELETE FROM staged_pages;
    PRAGMA user_version = ${scripts.length};
    COMMIT`);
}
