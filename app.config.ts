// Expo compiles only this file. tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAndroidLightTheme } from './plugins/withAndroidLightTheme';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { theme } from './src/theme/theme';

const APPLICATION_ID = 'app.netloft';
// The stores refuse an upload unless this number is higher than in the previous one.
const BUILD_NUMBER = 1;

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's project template and expo-file-system. Files go through the picker and share sheet.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From expo-network, for reading the IP address.
  'android.permission.ACCESS_WIFI_STATE',
  // From expo-secure-store, for values that require authentication.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From expo-notifications' dependencies, for the install referrer and for counts on the app icon.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const LIBRARY_PLUGINS: ExpoConfig['plugins'] = [
  [
    'react-native-nfc-manager',
    {
      nfcPermission: 'Netloft reads the tag on a net to identify that net.',
      // The App Store refuses an upload with the NDEF entitlement.
      includeNdefEntitlement: false,
      // iOS reports an ISO 7816 tag only for a listed application. This is NFC Forum Type 4's.
      selectIdentifiers: ['D2760000850101'],
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Netloft saves your location when you clock in or out. Your managers can see it.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // The library links Core Motion, so the App Store requires a sentence that is never shown.
      motionUsagePermission: 'Netloft does not read or store your motion activity.',
    },
  ],
  // An app built with Xcode 27 crashes at launch unless it uses UIKit's scene life cycle.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: theme.color.accent }],
  // Its backup rules also keep the outbox out of phone-to-phone transfers, which ignore allowBackup.
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: theme.color.accent },
  ],
];

/** A development build needs no address of its own: it takes its configuration from Metro. */
function readApiBaseUrl(): string | undefined {
  const address = process.env.NETLOFT_API_URL ?? '';
  const isDevelopment = process.env.APP_VARIANT === 'development';
  if (isDevelopment && address === '') return undefined;

  const allowedProtocols = isDevelopment ? ['https:', 'http:'] : ['https:'];
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !allowedProtocols.includes(url.protocol)) {
    throw new Error(
      `NETLOFT_API_URL must be an https address such as https://netloft.example.com, but is ` +
        `${address === '' ? 'not set' : `"${address}"`}. ` +
        'For a development build, set APP_VARIANT=development, which allows http or no address.',
    );
  }
  if (url.href !== url.origin + url.pathname) {
    throw new Error('NETLOFT_API_URL must not contain credentials, a query or a fragment.');
  }
  return url.href.replace(/\/+$/, '');
}

export default function createConfig(): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Netloft',
    slug: 'netloft',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    primaryColor: theme.color.accent,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      userInterfaceStyle: 'light',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Netloft connects to your farm’s server when that server is on this network.',
        // The splash screen is dark green, and appears before the StatusBar component mounts.
        UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // A restored backup would send an old outbox again.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: theme.color.accent,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: LIBRARY_PLUGINS,
    extra: { apiBaseUrl: readApiBaseUrl() },
  };
  return withAndroidLightTheme(withAsyncStorageSize(config, { sizeMb: 256 }));
}
