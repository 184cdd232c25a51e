import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import { createApiTransport } from '../api/api-transport';
import type { AppServices } from '../app-services';
import { createNativeCrashReporter } from './native-crash-reporter';
import { nativeFiles } from './native-files';
import { triggerNativeHaptic } from './native-haptics';
import { nativeLocation } from './native-location';
import { NativeMap } from './native-map';
import { createNativeNetworkMonitor } from './native-network-monitor';
import { createNativeNotifier } from './native-notifier';
import { nativeSqlite } from './native-sqlite';
import { setNativePeriodicTaskEnabled } from './native-tasks';
import { nativeTokenStorage } from './native-token-storage';

export function createNativeServices(apiUrl: string): AppServices {
  const [{ languageCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  const isMapAvailable = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return {
    crashReporter: createNativeCrashReporter(Boolean(Constants.expoConfig?.extra?.hasFirebase)),
    ...createApiTransport(apiUrl),
    sqlite: nativeSqlite,
    tokenStorage: nativeTokenStorage,
    deviceStorage: AsyncStorage,
    networkMonitor: createNativeNetworkMonitor(apiUrl),
    deviceLocale: { languageCode, currencyCode, timeZone },
    MapComponent: isMapAvailable ? NativeMap : null,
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
