import { dropDatabase } from '../../dev/database';
import { registerCleanup } from './cleanup';
import { createTestDatabase } from './test-server';

/** Creates an empty PostgreSQL database for the current test and returns its URL. */
export async function createTemporaryDatabase() {
  const databaseUrl = await createTestDatabase();
  registerCleanup(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
