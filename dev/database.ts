import pg from 'pg';

import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/windrow_dev';

/** Returns `DATABASE_URL`, optionally pointing at another database of the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on its own connection. */
export async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${error.message || error.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/windrow_dev',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database with PostGIS enabled, unless it exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  const adminUrl = getDatabaseUrl('postgres');
  const postgis = await runQuery(
    adminUrl,
    `SELECT FROM pg_available_extensions WHERE name = 'postgis'`,
  );
  if (postgis.rowCount === 0) {
    throw new SetupError(
      'PostGIS is not installed on the PostgreSQL server. Install it with `apt install postgresql-postgis` or `brew install postgis`.',
    );
  }

  const name = getDatabaseName(databaseUrl);
  const existing = await runQuery(adminUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  try {
    if (existing.rowCount === 0) {
      await runQuery(adminUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
    await runQuery(databaseUrl, 'CREATE EXTENSION IF NOT EXISTS postgis');
  } catch (error) {
    throw new SetupError(
      `Cannot create database ${name} with PostGIS: ${(error as Error).message}\n` +
        'Use a superuser in DATABASE_URL, or a role with CREATEDB after running `CREATE EXTENSION postgis` in template1.',
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(getDatabaseUrl('postgres'), `DROP DATABASE IF EXISTS ${name}`);
}
