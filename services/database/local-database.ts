import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { migrateLocalDatabase } from './migrate-local-database';
import type * as schema from './schema';
import type { SqliteConnection } from './sqlite-connection';

export type LocalOrm = SqliteRemoteDatabase;
export type TableName = keyof typeof schema;

export interface LocalTransaction {
  orm: LocalOrm;
  /** Writers add each table that they change. Listeners receive the set after the commit. */
  changedTables: Set<TableName>;
}

type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/**
 * One SQLite connection behind one mutex. Reads take the mutex too, or they would run inside
 * another caller's transaction. The callbacks must not call `runRead` or `runWrite`: that deadlocks.
 */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();
  private readonly orm: LocalOrm;

  private constructor(private readonly connection: SqliteConnection) {
    this.orm = drizzle(
      async (sql, parameters, method) => {
        const rows = await connection.executeStatement(sql, parameters);
        return { rows: method === 'get' ? rows[0] : rows };
      },
      // Drizzle reads `casing` only from its third argument.
      undefined,
      { casing: 'snake_case' },
    );
  }

  static async open(connection: SqliteConnection): Promise<LocalDatabase> {
    try {
      // synchronous = FULL keeps a saved entry through a power loss. secure_delete overwrites
      // deleted rows, so that prices leave the file when view_finance is withdrawn.
      await connection.executeScript(`
        PRAGMA journal_mode = WAL;
        PRAGMA synchronous = FULL;
        PRAGMA secure_delete = ON;
        PRAGMA foreign_keys = ON;
        PRAGMA busy_timeout = 5000`);
      await migrateLocalDatabase(connection);
      return new LocalDatabase(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  runRead<Result>(performRead: (orm: LocalOrm) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => performRead(this.orm));
  }

  async runWrite<Result>(
    performWrite: (transaction: LocalTransaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTables = new Set<TableName>();
    const result = await this.mutex.runExclusive(async () => {
      await this.connection.executeScript('BEGIN IMMEDIATE');
      try {
        const value = await performWrite({ orm: this.orm, changedTables });
        await this.connection.executeScript('COMMIT');
        return value;
      } catch (error) {
        // A full disk has already rolled back, and the failure of ROLLBACK would hide that cause.
        await this.connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    for (const listener of this.listeners) listener(changedTables);
    return result;
  }

  /** Empties the write-ahead log, whose old frames keep rows that `secure_delete` has erased. */
  truncateWriteAheadLog(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'),
    );
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
