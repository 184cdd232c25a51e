import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { LOCATION_TASK_NAME, nativeLocation } from './native-location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: {}, timestamp: 0 })),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

it('starts tracking with options that keep a parked phone reporting', async () => {
  await nativeLocation.startTracking({ title: 'Title', body: 'Body' });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.High,
    timeInterval: 15_000,
    deferredUpdatesInterval: Platform.OS === 'ios' ? 15_000 : undefined,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
  });
});

it.each([
  [true, [[LOCATION_TASK_NAME]]],
  [false, []],
])('stops updates only for a registered task: %s', async (isRegistered, expectedCalls) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

  await nativeLocation.stopTracking();

  expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
});

it.each([
  [{ granted: false, status: 'undetermined' }, true, 'undetermined'],
  [{ granted: false, status: 'denied' }, true, 'denied'],
  [{ granted: true }, false, 'disabled'],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ granted: true, android: { accuracy: 'fine' } }, true, 'precise'],
])('maps permission %j with services enabled %s to %s', async (permission, isEnabled, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  expect(await nativeLocation.getAccess()).toBe(expected);
});

it('watches without the settings dialog of Android', () => {
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });

  nativeLocation.watchFixes(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it('removes a watch that is stopped before it has started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  nativeLocation.watchFixes(jest.fn())();
  await new Promise(setImmediate);

  expect(remove).toHaveBeenCalledTimes(1);
});

it('requests the current fix without the Android settings dialog', async () => {
  await nativeLocation.getCurrentFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});
