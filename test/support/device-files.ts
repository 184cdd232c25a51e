import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { TestDevice } from './test-device';

/** Returns the raw bytes of every database file, write-ahead logs and free pages included. */
export function readDatabaseFiles({ directory }: TestDevice) {
  return Buffer.concat(readdirSync(directory).map((name) => readFileSync(join(directory, name))));
}

/** Lists the files, storage keys and tokens on `device`. */
export function listStoredData({ directory, storedItems, tokens }: TestDevice) {
  const keys = [...storedItems.keys()].filter((key) => key !== 'settings');
  return [...readdirSync(directory), ...keys, ...Object.keys(tokens ?? {})];
}
