// Arranges server state that no route produces on demand.
import { JwtService } from '@nestjs/jwt';
import { createHmac } from 'node:crypto';

import { stopProcess } from '../../dev/child-processes';
import { runQuery } from '../../dev/database';
import { registerCleanup } from './cleanup';
import { startServerProcess } from './test-server';

export async function queryServerDatabase(text: string, values?: unknown[]) {
  return (await runQuery(process.env.TEST_DATABASE_URL, text, values)).rows;
}

/** Returns the names of the tables in which the text of any row contains `text`. */
export async function findTablesContaining(text: string) {
  const tables = await queryServerDatabase(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'`,
  );
  const queries = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name FROM "${tablename}" AS entry WHERE strpos(entry::text, $1) > 0`,
  );
  const rows = await queryServerDatabase(queries.join(' UNION '), [text]);
  return rows.map(({ name }) => name);
}

/** Returns `tokens` with an access token for the same session, signed with `signOptions`. */
export function resignTokens(tokens, signOptions) {
  const jwt = new JwtService({ secret: process.env.TEST_JWT_SECRET });
  const { sub, sid } = jwt.decode(tokens.accessToken);
  return { ...tokens, accessToken: jwt.sign({ sub, sid }, signOptions) };
}

export function expireAccessToken(tokenHolder) {
  tokenHolder.tokens = resignTokens(tokenHolder.tokens, { expiresIn: -1 });
}

/** Starts a server process for the current test, by default on the shared database. */
export async function startTemporaryServer(
  environment: Record<string, string>,
  entryPath?: string,
) {
  const { apiUrl, child } = await startServerProcess(
    {
      DATABASE_URL: process.env.TEST_DATABASE_URL,
      JWT_SECRET: process.env.TEST_JWT_SECRET,
      ...environment,
    },
    entryPath,
  );
  registerCleanup(() => stopProcess(child));
  return { apiUrl, child };
}

/** Starts a temporary server with the test stand-ins and returns its URL. */
export async function startAdditionalServer(environment: Record<string, string> = {}) {
  return (await startTemporaryServer(environment)).apiUrl;
}

/** Starts a temporary server with the real adapters and returns its URL. */
export async function startProductionServer(environment: Record<string, string> = {}) {
  return (await startTemporaryServer(environment, 'server/src/main.ts')).apiUrl;
}

/** Ages the failed attempts counted under `key` by 15 minutes. */
export function expireAttemptLimit(key: string) {
  return queryServerDatabase(
    `UPDATE failed_attempts SET expires_at = expires_at - interval '15 minutes' WHERE key_hash = $1`,
    [createHmac('sha256', process.env.TEST_JWT_SECRET).update(key).digest('hex')],
  );
}
