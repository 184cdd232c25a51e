import { waitWithTimeout } from '@/lib/timeouts';

import type { MemberSession } from './account/member-session';
import type { AppRuntime } from './app-runtime';
import { reportUnexpectedError } from './crash/crash-reporter';
import type { LocationFix } from './location/location-provider';
import {
  hasIntervalElapsed,
  JITTER_TOLERANCE_MS,
  MIN_REPORT_INTERVAL_MS,
  selectNewerFix,
  TRACKING_INTERVAL_MS,
} from './location/position-rules';
import { countUploadableMutations } from './sync/outbox';
import { getSyncState } from './sync/sync-state';

/** Android releases a task's job after 15 s. */
const TASK_TIMEOUT_MS = 12_000;
/** Every second fix, so that one late or lost fix still leaves a check within 45 s. */
const EVENT_CHECK_INTERVAL_MS = 2 * TRACKING_INTERVAL_MS - JITTER_TOLERANCE_MS;

async function uploadOutbox({ database, syncEngine }: MemberSession): Promise<void> {
  if ((await database.runRead(countUploadableMutations)) > 0) await syncEngine.runSync();
}

/**
 * The work that the system starts, possibly in a new process without a React tree. Timers do not
 * run between tasks, so the next task is the retry of a failed request.
 */
export class BackgroundTasks {
  private locationTaskStartedAtMs = 0;

  constructor(private readonly runtime: AppRuntime) {}

  /** `fixes` is empty when the system reports a location error. */
  async runLocationTask(fixes: LocationFix[]): Promise<void> {
    // iOS delivers a fix every second in the foreground, and Android jobs can overlap.
    const now = this.runtime.services.clock.getCurrentTime();
    if (!hasIntervalElapsed(this.locationTaskStartedAtMs, MIN_REPORT_INTERVAL_MS, now)) return;
    this.locationTaskStartedAtMs = now.getTime();

    const fix = fixes.reduce<LocationFix | null>(selectNewerFix, null);
    // The requests run in parallel, so that a queued panic never waits for a position's timeout.
    await this.runTask((session) => [uploadOutbox(session), this.reportAndPull(session, fix)]);
  }

  runPeriodicTask(): Promise<void> {
    return this.runTask(({ syncEngine }) => [syncEngine.runSync()]);
  }

  private async runTask(startRequests: (session: MemberSession) => Promise<void>[]): Promise<void> {
    const { runtime } = this;
    const performTask = async (): Promise<void> => {
      await runtime.restoreState();
      // An unreadable keychain is not a sign-out, so tracking continues.
      if (runtime.account.store.getState().status === 'unavailable') return;
      await runtime.locationSharing.updateTracking();
      const session = runtime.getActiveSession();
      if (session) await Promise.allSettled(startRequests(session));
      await runtime.applyLocalChanges();
    };
    await waitWithTimeout(performTask(), TASK_TIMEOUT_MS);
  }

  private async reportAndPull(session: MemberSession, fix: LocationFix | null): Promise<void> {
    const { locationSharing, services } = this.runtime;
    let groupVersion: number | null;
    try {
      groupVersion = fix && (await locationSharing.reportFix(session, fix));
    } catch (error) {
      reportUnexpectedError(this.runtime.services.crashReporter, error);
      // A refusal means that sharing or the membership has ended, which a sync applies.
      return session.syncEngine.runSync();
    }
    const { cursor, lastSyncedAt } = await session.database.runRead(getSyncState);
    const lastSyncedAtMs = lastSyncedAt ? Date.parse(lastSyncedAt) : 0;
    const isSyncDue =
      groupVersion === null
        ? hasIntervalElapsed(
            lastSyncedAtMs,
            EVENT_CHECK_INTERVAL_MS,
            services.clock.getCurrentTime(),
          )
        : groupVersion !== cursor?.version;
    if (isSyncDue) await session.syncEngine.runSync();
  }
}
