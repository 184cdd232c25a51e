import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.windrow.mobile';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Windrow',
  slug: 'windrow',
  scheme: 'windrow',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  // A restored backup would hold an outbox and a client id that belong to another phone.
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
