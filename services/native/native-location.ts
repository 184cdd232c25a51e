import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationAccess, LocationFix, LocationProvider } from '../location/location-provider';
import { TRACKING_INTERVAL_MS } from '../location/position-rules';

export const LOCATION_TASK_NAME = 'windrow-location';

const WATCH_INTERVAL_MS = 3_000;
const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's network location dialog would interrupt a panic hold, and declining it rejects the
  // request although GPS works.
  mayShowUserSettingsDialog: false,
};

/** iOS reports an unknown measurement as a negative number. */
function convertMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: convertMeasurement(coords.heading),
    speed: convertMeasurement(coords.speed),
    accuracyM: convertMeasurement(coords.accuracy),
    at: new Date(timestamp).toISOString(),
  };
}

async function convertPermission({
  granted,
  status,
  android,
  ios,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!granted) return status === 'denied' ? 'denied' : 'undetermined';
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

// Tracking that starts in the foreground continues in the background with the foreground permission.
export const nativeLocation: LocationProvider = {
  getAccess: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  async canRequestAccess() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    return !granted && canAskAgain;
  },
  requestAccess: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),

  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertLocation(location);
  },

  getCurrentFix: async () =>
    convertLocation(await Location.getCurrentPositionAsync(FOREGROUND_OPTIONS)),

  watchFixes(listener) {
    // The watch rejects if access was just withdrawn, which the next access check reports.
    const subscription = Location.watchPositionAsync(
      { ...FOREGROUND_OPTIONS, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 },
      (location) => listener(convertLocation(location)),
    ).catch(() => null);
    return () => void subscription.then((watch) => watch?.remove());
  },

  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: TRACKING_INTERVAL_MS,
      // iOS ignores timeInterval, and on Android deferral would add to it.
      ...(Platform.OS === 'ios' && { deferredUpdatesInterval: TRACKING_INTERVAL_MS }),
      // With the defaults of these two options, a parked phone gets no fixes.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
