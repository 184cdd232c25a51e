import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

import { describeError } from '../common/describe-error';
import type { Settings } from '../config/settings';

const CONNECTION_TIMEOUT_MS = 5_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;
/** Frees a group's lock when the process that holds it freezes or loses its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The connection pool or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/**
 * Drizzle does not release a client whose BEGIN fails, so database restarts would exhaust the pool.
 * This releases a client when its connection ends, and makes its holder's own release a no-op.
 */
function releaseDisconnectedClients(pool: pg.Pool): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      client.release = (): void => undefined;
    }),
  );
}

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly orm: QueryExecutor;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(config: ConfigService<Settings, true>) {
    this.pool = new pg.Pool({
      connectionString: config.get('DATABASE_URL'),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    });
    // A dropped connection emits 'error' on the client, and on the pool too when the client is idle.
    // Without listeners, either event would end the process.
    const logError = (error: Error): void => this.logger.warn(describeError(error));
    this.pool.on('error', logError);
    this.pool.on('connect', (client) => client.on('error', logError));
    releaseDisconnectedClients(this.pool);
    this.orm = drizzle({ client: this.pool, casing: 'snake_case' });
  }

  async onApplicationShutdown(): Promise<void> {
    // socket.io's adapter never releases its client when it is closed while still connecting.
    await Promise.race([this.pool.end(), setTimeout(SHUTDOWN_TIMEOUT_MS, null, { ref: false })]);
  }
}
