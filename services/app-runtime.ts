import type { i18n } from 'i18next';

import { createI18n } from '@/lib/i18n';
import { createSettingsStore, type SettingsStore } from '@/stores/settings-store';

import { AccountManager } from './account/account-manager';
import type { MemberSession } from './account/member-session';
import type { AppServices } from './app-services';
import { BackgroundTasks } from './background-tasks';
import { DeviceLocation } from './location/device-location';
import { LocationSharing } from './location/location-sharing';
import { NotificationPresenter } from './notifications/notification-presenter';

/** The app without its screens. The React tree and background tasks share one instance. */
export class AppRuntime {
  readonly account: AccountManager;
  readonly settingsStore: SettingsStore;
  readonly i18n: i18n;
  readonly deviceLocation: DeviceLocation;
  readonly locationSharing: LocationSharing = new LocationSharing(this);
  readonly notifications: NotificationPresenter = new NotificationPresenter(this);
  readonly backgroundTasks: BackgroundTasks = new BackgroundTasks(this);
  private unsubscribeFromDatabase?: () => void;

  constructor(readonly services: AppServices) {
    this.account = new AccountManager(services);
    this.settingsStore = createSettingsStore(
      services.deviceStorage,
      services.deviceLocale.languageCode,
    );
    this.i18n = createI18n(this.settingsStore.getState().language);
    this.settingsStore.subscribe(({ language }) => {
      if (language !== this.i18n.language) void this.i18n.changeLanguage(language);
    });
    this.deviceLocation = new DeviceLocation(services);
    this.account.store.subscribe(({ status }) => {
      if (status !== 'unavailable') this.handleAccountChange();
    });
  }

  /** Loads the settings and the signed-in account. It is safe to call repeatedly. */
  async restoreState(): Promise<void> {
    if (!this.settingsStore.persist.hasHydrated()) await this.settingsStore.persist.rehydrate();
    await this.account.restoreState();
  }

  getActiveSession(): MemberSession | null {
    const { status, session } = this.account.store.getState();
    return status === 'active' ? session : null;
  }

  /** The user can change permissions in Settings while the app is in the background. */
  async setForeground(isForeground: boolean): Promise<void> {
    await Promise.allSettled([
      this.locationSharing.setForeground(isForeground),
      isForeground && this.notifications.refreshPermission(),
    ]);
  }

  /** Updates tracking and local notifications from the phone's database. It never rejects. */
  async applyLocalChanges(): Promise<void> {
    await Promise.all([
      this.locationSharing.updateTracking(),
      this.notifications.presentNewNotifications(),
    ]);
  }

  private handleAccountChange(): void {
    const session = this.getActiveSession();
    this.services.crashReporter.setMemberId(session?.memberId ?? null);
    this.unsubscribeFromDatabase?.();
    this.unsubscribeFromDatabase = session?.database.subscribe((changedTables) => {
      if (changedTables.has('members') || changedTables.has('notifications')) {
        void this.applyLocalChanges();
      }
    });
    // A failed call is repeated at the next start.
    void Promise.allSettled([
      this.applyLocalChanges(),
      this.services.setPeriodicTaskEnabled(session !== null),
      !session && this.notifications.dismissNotifications(),
      // The saved tiles reveal the location of the group's parcels.
      !session && this.services.offlineMap?.deleteTiles(),
    ]);
  }
}

const runtimeByServices = new WeakMap<AppServices, AppRuntime>();

export function getAppRuntime(services: AppServices): AppRuntime {
  const runtime = runtimeByServices.get(services) ?? new AppRuntime(services);
  runtimeByServices.set(services, runtime);
  return runtime;
}
