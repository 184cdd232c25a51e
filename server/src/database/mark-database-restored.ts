import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { groupVersions, restoreEpochs } from './schema';

/**
 * Makes every phone reset and resend its recent mutations. Raising the versions keeps new writes
 * above every `baseVersion` that was issued before the restore.
 */
export async function markDatabaseRestored(databaseUrl: string): Promise<void> {
  const orm = drizzle(databaseUrl, { casing: 'snake_case' });
  try {
    await orm.transaction(async (transaction) => {
      await transaction.update(restoreEpochs).set({ epoch: sql`gen_random_uuid()` });
      await transaction
        .update(groupVersions)
        .set({ version: sql`greatest(${groupVersions.version}, ${Date.now()})` });
    });
  } finally {
    await orm.$client.end();
  }
}
