import { eq } from 'drizzle-orm';

import type { LocalOrm, LocalTransaction } from './local-database';
import { localValues } from './schema';

export async function getLocalValue<Value>(orm: LocalOrm, key: string): Promise<Value | null> {
  const row = await orm.select().from(localValues).where(eq(localValues.key, key)).get();
  return (row?.value ?? null) as Value | null;
}

/** Stores `value` as JSON, or deletes `key` when `value` is null. */
export async function setLocalValue(
  { orm, changedTables }: LocalTransaction,
  key: string,
  value: unknown,
): Promise<void> {
  await orm.delete(localValues).where(eq(localValues.key, key));
  if (value !== null) await orm.insert(localValues).values({ key, value });
  changedTables.add('localValues');
}
