import { DomainError, type SyncCursor, type SyncReply, type SyncRequest } from '@windrow/domain';
import { Mutex } from 'async-mutex';

import type { SyncFailure, SyncStatusStore } from '@/stores/sync-status-store';

import type { ApiClient } from '../api/api-client';
import { ConnectionError, hasErrorCode } from '../api/api-errors';
import { sendSyncRequest } from '../api/sync-api';
import type { Clock } from '../app-services';
import type { LocalDatabase } from '../database/local-database';
import type { SyncState } from '../database/schema';
import { countUploadableMutations, recordResults, selectUploadBatch } from './outbox';
import { commitPull, resetPull, stagePage } from './staged-pull';
import { getSyncState } from './sync-state';
import { TransferSize } from './transfer-size';

interface SyncEngineOptions {
  api: ApiClient;
  database: LocalDatabase;
  memberId: string;
  clock: Clock;
  statusStore: SyncStatusStore;
  onMembershipEnded(): void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ConnectionError) return 'connection';
  return error instanceof DomainError ? 'server' : 'storage';
}

/** Uploads the outbox and pulls the change feed. It has no timers, so background tasks can use it. */
export class SyncEngine {
  /** Whether the last request carried a panic that has no result yet. */
  isPanicPending = false;
  private readonly transferSize = new TransferSize();
  private readonly mutex = new Mutex();
  private queuedRun: Promise<void> | null = null;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves after a complete sync that started after this call. Waiting callers share one run. */
  runSync(): Promise<void> {
    this.queuedRun ??= this.mutex.runExclusive(() => {
      this.queuedRun = null;
      return this.syncUntilCurrent();
    });
    return this.queuedRun;
  }

  /** Prevents further requests and database access. A reply in flight is dropped. */
  stop(): void {
    this.isStopped = true;
  }

  private async syncUntilCurrent(): Promise<void> {
    const { statusStore, onMembershipEnded } = this.options;
    statusStore.setState({ isSyncing: true });
    try {
      let isCurrent = false;
      while (!isCurrent && !this.isStopped) isCurrent = await this.exchangePage();
      statusStore.setState({ isSyncing: false, failure: null });
    } catch (error) {
      statusStore.setState({ isSyncing: false, failure: classifyFailure(error) });
      if (hasErrorCode(error, 'not_a_member') && !this.isStopped) onMembershipEnded();
      throw error;
    }
  }

  /** Sends one batch and stores the reply. Returns true when nothing is left to send or receive. */
  private async exchangePage(): Promise<boolean> {
    const { database, memberId, clock } = this.options;
    const { state, batch, backlogCount } = await database.runRead(async (orm) => ({
      state: await getSyncState(orm),
      batch: await selectUploadBatch(orm, this.transferSize.batchSize),
      backlogCount: await countUploadableMutations(orm),
    }));

    this.isPanicPending = batch.isPanic;
    const requestPage = (cursor: SyncCursor | null): Promise<SyncReply | null> =>
      this.sendRequest({
        cursor,
        sentAt: clock.getCurrentTime().toISOString(),
        clientId: state.clientId,
        memberId,
        deferOnReset: !batch.isPanic,
        // The confirmation of a panic must not wait for a large page.
        pageSize: batch.isPanic ? 1 : this.transferSize.pageSize,
        mutations: batch.mutations,
      });

    let reply = await requestPage(state.stagedCursor ?? state.cursor);
    // The first pull has no outbox, so each page can download while the previous one is stored.
    while (state.cursor === null && reply?.hasMore && !this.isStopped) {
      const nextReply = requestPage(reply.cursor);
      // Marks a rejection as handled until it is awaited below.
      nextReply.catch(() => undefined);
      await this.storeReply(reply, state, backlogCount);
      reply = await nextReply;
    }
    return reply !== null && !this.isStopped && this.storeReply(reply, state, backlogCount);
  }

  /** `state` and `backlogCount` precede the request. Returns true when the phone is up to date. */
  private async storeReply(
    reply: SyncReply,
    state: SyncState,
    backlogCount: number,
  ): Promise<boolean> {
    const { database, memberId, clock, statusStore } = this.options;
    const { isCommitted, remainingCount } = await database.runWrite(async (transaction) => {
      await recordResults(transaction, reply.results);
      if (reply.isReset) await resetPull(transaction);
      const remainingCount = await countUploadableMutations(transaction.orm);
      // Committing replays every pending mutation, so it waits until the backlog is uploaded. A
      // reset adds applied mutations to the backlog, whose records a restored server may lack.
      const isUploaded = reply.isReset
        ? remainingCount === 0
        : reply.results.length === backlogCount;
      const isCommitted = isUploaded && !reply.hasMore;
      if (isCommitted) await commitPull(transaction, reply, memberId, clock.getCurrentTime());
      else await stagePage(transaction, reply);
      return { isCommitted, remainingCount };
    });
    if (isCommitted && (reply.isReset || state.isResetStaged)) {
      await database.truncateWriteAheadLog();
    }
    this.isPanicPending = false;
    statusStore.setState({
      failure: null,
      receivedVersion: reply.cursor.version,
      latestVersion: reply.latestVersion,
    });
    return isCommitted && remainingCount === 0;
  }

  /** Returns null when the request was too large and the next one will be smaller. */
  private async sendRequest(request: SyncRequest): Promise<SyncReply | null> {
    const { api, clock, database, statusStore } = this.options;
    try {
      const reply = await sendSyncRequest(api, request);
      this.transferSize.recordSuccess(
        clock.getCurrentTime().getTime() - Date.parse(request.sentAt),
      );
      return reply;
    } catch (error) {
      // Android reports a timeout as a network error, so any unanswered request on a network counts.
      if (error instanceof ConnectionError && statusStore.getState().isNetworkConnected) {
        this.transferSize.recordFailure();
      }
      if (!hasErrorCode(error, 'payload_too_large') || request.mutations.length === 0) throw error;

      if (request.mutations.length > 1) {
        this.transferSize.recordOversizedBatch(request.mutations.length);
      } else {
        // A mutation that is too large on its own would block the outbox forever.
        const [{ id }] = request.mutations;
        await database.runWrite((transaction) =>
          recordResults(transaction, [{ id, status: 'rejected', error: error.toErrorBody() }]),
        );
      }
      return null;
    }
  }
}
