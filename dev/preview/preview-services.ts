import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiTransport } from '@/services/api/api-transport';
import type { AppServices, NetworkMonitor } from '@/services/app-services';

import { LeafletMap } from './leaflet-map';
import { previewFiles } from './preview-files';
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

export function createPreviewServices(apiUrl: string): AppServices {
  return {
    ...createApiTransport(apiUrl),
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
    MapComponent: LeafletMap,
    files: previewFiles,
    clock: { getCurrentTime: () => new Date() },
    generateId: () => crypto.randomUUID(),
    triggerHaptic: () => undefined,
    shareText: (text) => navigator.clipboard.writeText(text),
    openUrl: async (url) => void open(url),
  };
}
