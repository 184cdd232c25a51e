import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import { createApiTransport } from '../api/api-transport';
import type { AppServices } from '../app-services';
import { OfflineMap } from '../map/offline-map';
import type { TileSource } from '../map/tiles';
import { createNativeCrashReporter } from './native-crash-reporter';
import { nativeFiles } from './native-files';
import { triggerNativeHaptic } from './native-haptics';
import { nativeLocation } from './native-location';
import { createNativeMap } from './native-map';
import { getTileDirectory, nativeTileStorage } from './native-map-tiles';
import { createNativeNetworkMonitor } from './native-network-monitor';
import { createNativeNotifier } from './native-notifier';
import { nativeSqlite } from './native-sqlite';
import { setNativePeriodicTaskEnabled } from './native-tasks';
import { nativeTokenStorage } from './native-token-storage';

export function createNativeServices(apiUrl: string, tileSource: TileSource | null): AppServices {
  const [{ languageCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  const isMapAvailable = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  const tileLayer = tileSource && {
    urlTemplate: tileSource.urlTemplate,
    tileCachePath: getTileDirectory().uri.replace(/\/$/, ''),
  };
  return {
    crashReporter: createNativeCrashReporter(Boolean(Constants.expoConfig?.extra?.hasFirebase)),
    ...createApiTransport(apiUrl),
    sqlite: nativeSqlite,
    tokenStorage: nativeTokenStorage,
    deviceStorage: AsyncStorage,
    networkMonitor: createNativeNetworkMonitor(apiUrl),
    deviceLocale: { languageCode, currencyCode, timeZone },
    MapComponent: isMapAvailable ? createNativeMap(tileLayer) : null,
    offlineMap: tileSource ? new OfflineMap(tileSource, nativeTileStorage) : undefined,
    files: nativeFiles,
    location: nativeLocation,
    notifier: createNativeNotifier(),
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    triggerHaptic: triggerNativeHaptic,
    shareText: async (message) => void (await Share.share({ message })),
    openUrl: async (url) => void (await openURL(url)),
    openSettings,
    setPeriodicTaskEnabled: setNativePeriodicTaskEnabled,
  };
}
