import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';
import { version } from './package.json';

const APPLICATION_ID = 'app.taperline';
const DEFAULT_API_URL = 'http://localhost:4000';
const BRAND_COLOR = '#FF7A33';
const PAGE_COLORS = { light: '#FAFAFA', dark: '#050505' };

/** Permissions that the project template or a library declares and the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** Reminders are local, but the expo-notifications plugin always adds the push entitlement. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `dev/phone` uses this config from its own project root.
  const getAssetPath = (fileName: string): string =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return withoutPushEntitlement({
    name: 'Taperline',
    slug: 'taperline',
    scheme: 'taperline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: PAGE_COLORS.dark,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 240,
          backgroundColor: PAGE_COLORS.light,
          dark: { backgroundColor: PAGE_COLORS.dark },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Taperline uses your position only when you save a race-week location, such as where you parked.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
      [
        '@react-native-community/datetimepicker',
        { android: { datePicker: { colorAccent: { light: '#B63F00', dark: BRAND_COLOR } } } },
      ],
    ],
    extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL },
  });
}
