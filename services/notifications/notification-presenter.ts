import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { Formatter } from '@/lib/formatter';

import type { MemberSession } from '../account/member-session';
import type { AppRuntime } from '../app-runtime';
import { reportUnexpectedError } from '../crash/crash-reporter';
import { getLocalValue, setLocalValue } from '../database/local-values';
import { listUnreadAfterVersion } from '../database/queries/notification-queries';
import { membershipQuery } from '../database/queries/record-queries';
import { getSyncState } from '../sync/sync-state';
import type { NotificationPermission } from './local-notifier';
import { describeNotification } from './notification-text';

/** The position in the change feed up to which notification records have been presented. */
const PRESENTED_VERSION_KEY = 'notifications.presented-version';

/** Raises one local notification for each notification record that a sync delivers. */
export class NotificationPresenter {
  readonly store = createStore<{ permission: NotificationPermission | null }>(() => ({
    permission: null,
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly runtime: AppRuntime) {}

  async refreshPermission(): Promise<NotificationPermission> {
    const { i18n, services } = this.runtime;
    await services.notifier.configureChannels({
      panic: i18n.t('crew.notifications.channels.panic'),
      work: i18n.t('crew.notifications.channels.work'),
    });
    const permission = await services.notifier.getPermission();
    this.store.setState({ permission });
    return permission;
  }

  /** Shows the system prompt unless the user has answered it. */
  async requestPermission(): Promise<void> {
    if ((await this.refreshPermission()) !== 'undetermined') return;
    this.store.setState({ permission: await this.runtime.services.notifier.requestPermission() });
  }

  /** After a failure the stored version is unchanged, so the next call tries again. */
  presentNewNotifications(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const session = this.runtime.getActiveSession();
      if (!session) return;
      await this.presentForSession(session).catch((error: unknown) =>
        reportUnexpectedError(this.runtime.services.crashReporter, error),
      );
    });
  }

  dismissNotifications(): Promise<void> {
    return this.mutex.runExclusive(() => this.runtime.services.notifier.dismissNotifications());
  }

  private async presentForSession({ database, memberId }: MemberSession): Promise<void> {
    const { i18n, services, settingsStore } = this.runtime;
    const update = await database.runRead(async (orm) => {
      const { cursor } = await getSyncState(orm);
      const presentedVersion = await getLocalValue<number>(orm, PRESENTED_VERSION_KEY);
      if (!cursor || cursor.version === presentedVersion) return null;
      return {
        version: cursor.version,
        membership: await membershipQuery.readResult(orm, memberId),
        // The records of a phone's first sync are history, and appear only in the feed.
        items: await listUnreadAfterVersion(orm, presentedVersion ?? cursor.version),
      };
    });
    if (!update?.membership) return;

    const { version, membership, items } = update;
    if (items.length > 0 && (await this.refreshPermission()) === 'granted') {
      const formatter = new Formatter(settingsStore.getState().language, membership.group, i18n.t);
      for (const item of items) {
        await services.notifier.showNotification({
          id: item.id,
          channel: item.type === 'panic_raised' ? 'panic' : 'work',
          ...describeNotification(item, i18n.t, formatter),
        });
      }
    }
    await database.runWrite((transaction) =>
      setLocalValue(transaction, PRESENTED_VERSION_KEY, version),
    );
  }
}
