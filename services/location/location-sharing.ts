import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { MemberSession } from '../account/member-session';
import { sendPosition } from '../api/position-api';
import type { AppRuntime } from '../app-runtime';
import { getLocalValue, setLocalValue } from '../database/local-values';
import { getRecord } from '../database/record-rows';
import { canReadLocation, type LocationFix } from './location-provider';
import { isReportDue, type SentReport } from './position-rules';

const LAST_REPORT_KEY = 'location.last-report';

async function isSharingOn({ database, memberId }: MemberSession): Promise<boolean> {
  const member = await database.runRead((orm) => getRecord(orm, 'members', memberId));
  return member?.sharingLocation ?? false;
}

function saveLastReport({ database }: MemberSession, report: SentReport | null): Promise<void> {
  return database.runWrite((transaction) => setLocalValue(transaction, LAST_REPORT_KEY, report));
}

/** Keeps the phone's tracking consistent with the member's `sharingLocation`, and sends its fixes. */
export class LocationSharing {
  readonly store = createStore(() => ({ hasFailed: false }));
  private readonly mutex = new Mutex();
  /** Null when unknown, because tracking outlives the process and the system can end it. */
  private isTracking: boolean | null = null;
  private isForeground = false;

  constructor(private readonly runtime: AppRuntime) {}

  /** Each return to the foreground checks the permission and starts tracking again. */
  async setForeground(isForeground: boolean): Promise<void> {
    this.isForeground = isForeground;
    if (!isForeground) return;
    this.isTracking = null;
    await this.updateTracking();
  }

  updateTracking(): Promise<void> {
    return this.mutex
      .runExclusive(() => this.applySharingState())
      .then(
        () => this.store.setState({ hasFailed: false }),
        () => this.store.setState({ hasFailed: true }),
      );
  }

  /** Returns the group's version, or null when `fix` was not due. */
  async reportFix(session: MemberSession, fix: LocationFix): Promise<number | null> {
    const { account, services } = this.runtime;
    const lastReport = await session.database.runRead((orm) =>
      getLocalValue<SentReport>(orm, LAST_REPORT_KEY),
    );
    const now = services.clock.getCurrentTime();
    if (!isReportDue(lastReport, fix, now) || !(await isSharingOn(session))) return null;
    const version = await sendPosition(account.api, { ...fix, sentAt: now.toISOString() });
    await saveLastReport(session, { fix, sentAtMs: now.getTime() });
    return version;
  }

  private async applySharingState(): Promise<void> {
    const { deviceLocation, i18n, services } = this.runtime;
    const session = this.runtime.getActiveSession();
    if (!session) return this.stopTracking(null);
    const access = await deviceLocation.refreshAccess();
    if (!(await isSharingOn(session))) return this.stopTracking(session);

    if (access === 'denied') {
      // The server erases the position when sharing ends, which hides the member.
      await session.mutationQueue.submitMutation('updateProfile', { sharingLocation: false });
      return this.stopTracking(session);
    }
    if (this.isTracking || !this.isForeground || !canReadLocation(access)) return;
    await services.location.startTracking({
      title: i18n.t('crew.sharing.serviceTitle'),
      body: i18n.t('crew.sharing.serviceBody'),
    });
    this.isTracking = true;
  }

  private async stopTracking(session: MemberSession | null): Promise<void> {
    if (this.isTracking === false) return;
    await this.runtime.services.location.stopTracking();
    this.isTracking = false;
    if (session) await saveLastReport(session, null);
  }
}
