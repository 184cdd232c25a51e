import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    // The lock lasts until the connection ends, so processes that start together migrate once.
    await client.query(`SELECT pg_advisory_lock(hashtext('windrow_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
