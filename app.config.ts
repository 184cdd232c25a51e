import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { FIREBASE_FILES, isFirebaseConfigured } from './plugins/firebase-files';

const APPLICATION_ID = 'app.windrow.mobile';
const BRAND_COLOR = '#324A35';
const LOCATION_PERMISSION_TEXTS = {
  en: 'Windrow shows where you are on the field map and adds your position to a call for help. While you turn on sharing, your work group sees your position, also when the app is not on screen.',
  tr: 'Windrow, tarla haritasında yerinizi gösterir ve yardım çağrınıza konumunuzu ekler. Paylaşımı açtığınız sürece, uygulama ekranda değilken de ekibiniz konumunuzu görür.',
};

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    {
      ios: {
        useFrameworks: 'static',
        forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'react-native-maps'],
      },
    },
  ],
];

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const hasFirebase = isFirebaseConfigured();

const config: ExpoConfig = {
  name: 'Windrow',
  slug: 'windrow',
  scheme: 'windrow',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.en } },
    tr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.tr } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would hold an outbox and a client id that belong to another phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
  },
  plugins: [
    // Listed first so that it runs after expo-notifications has added the push entitlement.
    './plugins/without-remote-push',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey), hasFirebase },
};

export default config;
