import { execFileSync } from 'node:child_process';
import { beforeAll, describe, expect, it } from 'vitest';

function introspectConfig(environment) {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const metadata = Object.fromEntries(
    application[0]['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
  );
  return { config, ios, android: { application: application[0].$, permissions, metadata } };
}

describe('native config', () => {
  let config, ios, android;
  beforeAll(() => {
    ({ config, ios, android } = introspectConfig({ GOOGLE_MAPS_API_KEY: '' }));
  });

  it('requests only the Android permissions that the app uses', () => {
    const names = android.permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('asks iOS only for location while in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network text and strips it from release builds.
    expect(keys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('has the location text in English and Turkish', () => {
    expect(config.locales.en.ios.NSLocationWhenInUseUsageDescription).toContain('work group');
    expect(config.locales.tr.ios.NSLocationWhenInUseUsageDescription).toContain('ekibiniz');
  });

  it('enables the iOS background modes of the location and catch-up tasks', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['location', 'processing']),
    );
  });

  it('has the time-sensitive entitlement and no remote push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('disables Firebase Messaging registration', () => {
    expect(android.metadata.firebase_messaging_auto_init_enabled).toBe('false');
  });

  it('disables Android backups', () => {
    expect(android.application['android:allowBackup']).toBe('false');
  });

  it('reports a missing Google Maps key to the app', () => {
    expect(config.extra.hasGoogleMapsKey).toBe(false);
  });

  it('writes GOOGLE_MAPS_API_KEY to the manifest', () => {
    const result = introspectConfig({ GOOGLE_MAPS_API_KEY: 'test-key' });

    expect(result.android.metadata['com.google.android.geo.API_KEY']).toBe('test-key');
    expect(result.config.extra.hasGoogleMapsKey).toBe(true);
  });
});
