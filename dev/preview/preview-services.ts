import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiTransport } from '@/services/api/api-transport';
import { getAppRuntime } from '@/services/app-runtime';
import type { AppServices, NetworkMonitor } from '@/services/app-services';
import type { LocalNotifier } from '@/services/notifications/local-notifier';

import { LeafletMap } from './leaflet-map';
import { previewFiles } from './preview-files';
import { createPreviewLocation } from './preview-location';
import { createPreviewOfflineMap } from './preview-offline-map';
import { previewSqlite } from './preview-sqlite';

const TOKENS_KEY = 'tokens';

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const type of ['online', 'offline']) {
      addEventListener(type, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

const consoleNotifier: LocalNotifier = {
  configureChannels: async () => undefined,
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  showNotification: async ({ title, body }) => console.info(`Notification: ${title} (${body})`),
  dismissNotifications: async () => undefined,
  subscribeToTaps: () => () => undefined,
};

function CrashingMap(): never {
  throw new Error('the query parameter map=crashing makes the map throw');
}

const MAP_COMPONENTS: Record<string, AppServices['MapComponent']> = {
  leaflet: LeafletMap,
  crashing: CrashingMap,
  none: null,
};

/**
 * The query parameters `apiPort`, `tileUrl` and `map`, a key of `MAP_COMPONENTS`, let one exported
 * bundle serve every browser test.
 */
export function createPreviewServices(query: URLSearchParams): AppServices {
  const apiPort = query.get('apiPort') ?? process.env.EXPO_PUBLIC_DEV_API_PORT;
  const services: AppServices = {
    ...createApiTransport(`http://${location.hostname}:${Number(apiPort)}`),
    sqlite: previewSqlite,
    tokenStorage: {
      loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
      saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
      clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
    },
    deviceStorage: AsyncStorage,
    networkMonitor,
    deviceLocale: {
      languageCode: navigator.language.slice(0, 2),
      currencyCode: null,
      timeZone: null,
    },
    MapComponent: MAP_COMPONENTS[query.get('map') ?? 'leaflet'],
    offlineMap: createPreviewOfflineMap(query.get('tileUrl') ?? process.env.EXPO_PUBLIC_TILE_URL),
    files: previewFiles,
    location: createPreviewLocation(
      (fix) => void getAppRuntime(services).backgroundTasks.runLocationTask([fix]),
    ),
    notifier: consoleNotifier,
    crashReporter: { setMemberId: () => undefined, recordError: console.error },
    clock: { getCurrentTime: () => new Date() },
    generateId: () => crypto.randomUUID(),
    triggerHaptic: () => undefined,
    shareText: (text) => navigator.clipboard.writeText(text),
    openUrl: async (url) => void open(url),
    openSettings: async () => undefined,
    setPeriodicTaskEnabled: async () => undefined,
  };
  return services;
}
