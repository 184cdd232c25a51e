import { QueryCache, QueryClient } from '@tanstack/react-query';

import { createSyncStatusStore, type SyncStatusStore } from '@/stores/sync-status-store';

import type { ApiClient } from '../api/api-client';
import type { AppServices } from '../app-services';
import { reportUnexpectedError } from '../crash/crash-reporter';
import { LocalDatabase, type TableName } from '../database/local-database';
import { CrewPositions } from '../location/crew-positions';
import { MutationQueue } from '../sync/mutation-queue';
import { RealtimeConnection } from '../sync/realtime-connection';
import { SyncEngine } from '../sync/sync-engine';
import { scheduleSync } from '../sync/sync-scheduler';
import { initializeSyncState } from '../sync/sync-state';

interface MemberSessionOptions {
  services: AppServices;
  api: ApiClient;
  memberId: string;
  onMembershipEnded(): void;
}

function getDatabaseFileName(memberId: string): string {
  return `member-${memberId}.db`;
}

/** The open database of one membership, with everything that reads, writes and syncs it. */
export class MemberSession {
  readonly memberId: string;
  readonly statusStore: SyncStatusStore = createSyncStatusStore();
  /** Caches local reads, which stay fresh until a table in their `meta.tables` changes. */
  readonly queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => reportUnexpectedError(this.options.services.crashReporter, error),
    }),
    defaultOptions: {
      // A garbage collection timer can start after `clear`, and would retain a closed session.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  readonly syncEngine: SyncEngine;
  readonly mutationQueue: MutationQueue;
  readonly realtime: RealtimeConnection;
  readonly crewPositions: CrewPositions;
  private stopNetworkMonitor: (() => void) | null = null;

  private constructor(
    private readonly options: MemberSessionOptions,
    readonly database: LocalDatabase,
  ) {
    const { services, api, memberId, onMembershipEnded } = options;
    const { clock, generateId } = services;
    const requestSync = (): void => this.requestSync();
    this.memberId = memberId;
    this.syncEngine = new SyncEngine({
      api,
      database,
      memberId,
      clock,
      statusStore: this.statusStore,
      onMembershipEnded,
    });
    this.mutationQueue = new MutationQueue({
      database,
      memberId,
      clock,
      generateId,
      onQueued: requestSync,
    });
    this.realtime = new RealtimeConnection(services.createSocket, api, requestSync);
    const pullVersion = ({ version }: { version: number }): void => {
      if (version !== this.statusStore.getState().receivedVersion) requestSync();
    };
    // A push starts a sync, so that its record is on the phone before the user can tap it.
    this.realtime.socket.on('group_changed', pullVersion).on('notification_created', pullVersion);
    this.crewPositions = new CrewPositions(api, this.realtime.socket);
    database.subscribe((changedTables) => this.invalidateQueries(changedTables));
  }

  static async open(options: MemberSessionOptions): Promise<MemberSession> {
    const { sqlite, generateId } = options.services;
    const database = await LocalDatabase.open(
      await sqlite.openConnection(getDatabaseFileName(options.memberId)),
    );
    await database.runWrite((transaction) => initializeSyncState(transaction, generateId()));
    return new MemberSession(options, database);
  }

  /** Syncs now, and from now on after each write, reconnection and socket signal. */
  startAutoSync(): void {
    this.stopNetworkMonitor ??= this.options.services.networkMonitor.subscribe(
      (isNetworkConnected) => {
        this.statusStore.setState({ isNetworkConnected });
        if (isNetworkConnected) this.requestSync();
      },
    );
    this.realtime.socket.connect();
    this.requestSync();
  }

  /** Has no effect unless automatic sync is started. Without it, call `syncEngine.runSync`. */
  requestSync(): void {
    if (this.stopNetworkMonitor) void scheduleSync(this.queryClient, this.syncEngine);
  }

  stopSync(): void {
    this.stopNetworkMonitor?.();
    this.stopNetworkMonitor = null;
    this.realtime.close();
    this.syncEngine.stop();
  }

  async close(): Promise<void> {
    this.stopSync();
    await this.database.close();
    this.queryClient.clear();
  }

  async deleteDatabase(): Promise<void> {
    await this.close();
    await this.options.services.sqlite.deleteDatabase(getDatabaseFileName(this.memberId));
  }

  private invalidateQueries(changedTables: ReadonlySet<TableName>): void {
    const isAffectedQuery = ({ meta }: { meta?: { tables?: TableName[] } }): boolean =>
      meta?.tables?.some((table) => changedTables.has(table)) ?? false;
    // Invalidation alone would reuse a first read that is in flight and predates the change.
    void this.queryClient
      .cancelQueries({ predicate: isAffectedQuery })
      .then(() => this.queryClient.invalidateQueries({ predicate: isAffectedQuery }));
  }
}
