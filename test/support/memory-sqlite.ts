import { registerCleanup } from './cleanup';
import { createNodeSqlite } from './node-sqlite';

export async function openMemoryConnection() {
  const connection = await createNodeSqlite('').openConnection(':memory:');
  registerCleanup(() => connection.close());
  return connection;
}
