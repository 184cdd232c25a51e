export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteConnectionFactory {
  openConnection(fileName: string): Promise<SqliteConnection>;
  /** The file's connection must be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}
