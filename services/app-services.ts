import type { AxiosInstance } from 'axios';

import type { TokenStorage } from './api/api-client';
import type { CrashReporter } from './crash/crash-reporter';
import type { SqliteConnectionFactory } from './database/sqlite-connection';
import type { FileService } from './files/file-service';
import type { LocationProvider } from './location/location-provider';
import type { MapComponent } from './map/map-component';
import type { OfflineMap } from './map/offline-map';
import type { LocalNotifier } from './notifications/local-notifier';
import type { SocketFactory } from './sync/realtime-connection';

export interface Clock {
  getCurrentTime(): Date;
}

/** Small values that belong to the installation instead of a membership. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface DeviceLocale {
  languageCode: string | null;
  currencyCode: string | null;
  timeZone: string | null;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

/** Everything that depends on the device. Each entry point hands in its own implementations. */
export interface AppServices {
  /** An axios instance whose `baseURL` is the API's address. */
  httpClient: AxiosInstance;
  createSocket: SocketFactory;
  sqlite: SqliteConnectionFactory;
  tokenStorage: TokenStorage;
  deviceStorage: DeviceStorage;
  networkMonitor: NetworkMonitor;
  deviceLocale: DeviceLocale;
  /** Null on an Android build without a Google Maps key, where mounting a map crashes. */
  MapComponent: MapComponent | null;
  /** Absent when no tile source is configured. */
  offlineMap?: OfflineMap;
  files: FileService;
  location: LocationProvider;
  notifier: LocalNotifier;
  crashReporter: CrashReporter;
  clock: Clock;
  generateId(): string;
  triggerHaptic(kind: HapticKind): void;
  /** Opens the share sheet. It resolves in the same way whether or not the user shares. */
  shareText(text: string): Promise<void>;
  /** Opens a `tel:`, `sms:`, `geo:` or `https:` URL, and rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Asks the system to call `BackgroundTasks.runPeriodicTask`, at times of its choosing. */
  setPeriodicTaskEnabled(isEnabled: boolean): Promise<void>;
}
