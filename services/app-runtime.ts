import type { i18n } from 'i18next';

import { createI18n } from '@/lib/i18n';
import { createSettingsStore, type SettingsStore } from '@/stores/settings-store';

import { AccountManager } from './account/account-manager';
import type { AppServices } from './app-services';

/** The app without its screens. The React tree and background tasks share one instance. */
export class AppRuntime {
  readonly account: AccountManager;
  readonly settingsStore: SettingsStore;
  readonly i18n: i18n;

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
  }

  /** Loads the settings and the signed-in account. It is safe to call repeatedly. */
  async restoreState(): Promise<void> {
    if (!this.settingsStore.persist.hasHydrated()) await this.settingsStore.persist.rehydrate();
    await this.account.restoreState();
  }
}

const runtimeByServices = new WeakMap<AppServices, AppRuntime>();

export function getAppRuntime(services: AppServices): AppRuntime {
  const runtime = runtimeByServices.get(services) ?? new AppRuntime(services);
  runtimeByServices.set(services, runtime);
  return runtime;
}
