import { drizzle } from 'drizzle-orm/node-postgres';

import { registerCleanup } from '../support/cleanup';

/** Connects to the test run's database until the current test ends. */
export function connectPostgresOrm() {
  const orm = drizzle(process.env.TEST_DATABASE_URL, { casing: 'snake_case' });
  registerCleanup(() => orm.$client.end());
  return orm;
}
