import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import { createApiTransport } from '../api/api-transport';
import type { AppServices } from '../app-services';
import { nativeFiles } from './native-files';
import { triggerNativeHaptic } from './native-haptics';
import { NativeMap } from './native-map';
import { createNativeNetworkMonitor } from './native-network-monitor';
import { nativeSqlite } from './native-sqlite';
import { nativeTokenStorage } from './native-token-storage';

export function createNativeServices(apiUrl: string): AppServices {
  const [{ languageCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  const isMapAvailable = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return {
    ...createApiTransport(apiUrl),
    sqlite: nativeSqlite,
    tokenStorage: nativeTokenStorage,
    deviceStorage: AsyncStorage,
    networkMonitor: createNativeNetworkMonitor(apiUrl),
    deviceLocale: { languageCode, currencyCode, timeZone },
    MapComponent: isMapAvailable ? NativeMap : null,
    files: nativeFiles,
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    triggerHaptic: triggerNativeHaptic,
    shareText: async (message) => void (await Share.share({ message })),
    openUrl: async (url) => void (await openURL(url)),
  };
}
