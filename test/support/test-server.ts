import { randomBytes } from 'node:crypto';

import {
  spawnNode,
  stopProcess,
  TYPESCRIPT_NODE_ARGUMENTS,
  waitForOutput,
} from '../../dev/child-processes';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/database';

export async function createTestDatabase() {
  const databaseUrl = getDatabaseUrl(`windrow_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

/** Starts a server on a free loopback port. `environment` needs DATABASE_URL and JWT_SECRET. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryPath = 'test/support/server-entry.mts',
) {
  const child = spawnNode([...TYPESCRIPT_NODE_ARGUMENTS, entryPath], {
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    AUTH_RATE_LIMIT_PER_MINUTE: '100000',
    // Overrides the developer's shell, so that no test reaches a real service.
    REGISTRY_URL: '',
    SMTP_URL: '',
    ...environment,
  });
  const [, apiUrl] = await waitForOutput(child, /listening on (\S+)/);
  return { apiUrl, child };
}

/**
 * Starts the server that all test files of a run share, each test in its own group, and publishes
 * its settings in `process.env`. Returns the function that stops it and drops its database.
 */
export async function startSharedServer() {
  const databaseUrl = await createTestDatabase();
  const jwtSecret = randomBytes(32).toString('hex');
  const { apiUrl, child } = await startServerProcess({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: jwtSecret,
  });
  child.stdout.pipe(process.stderr);
  Object.assign(process.env, {
    TEST_API_URL: apiUrl,
    TEST_DATABASE_URL: databaseUrl,
    TEST_JWT_SECRET: jwtSecret,
  });

  return async () => {
    await stopProcess(child);
    await dropDatabase(databaseUrl);
  };
}
