import path from 'node:path';
import { env } from 'node:process';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';

const APPLICATION_ID = 'app.taperline';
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
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from a dependency of expo-notifications.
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

/** Reminders are local, but the expo-notifications plugin always adds the push entitlement. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

function assertVariableSet(name: string): void {
  if (!env[name]) throw new Error(`Set ${name} before building: see docs/phones.md`);
}

/** Fails `expo prebuild`, and so a native build, when the app could not work. Bundling runs no mods. */
const withRequiredVariables: ConfigPlugin = (config) => {
  const iosConfig = withInfoPlist(config, (modConfig) => {
    assertVariableSet('EXPO_PUBLIC_API_URL');
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    assertVariableSet('EXPO_PUBLIC_API_URL');
    // Without a key, the Maps SDK crashes the app when the first map mounts.
    assertVariableSet('GOOGLE_MAPS_API_KEY');
    return modConfig;
  });
};

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `dev/phone` uses this config from its own project root.
  const getAssetPath = (fileName: string): string =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  const config: ExpoConfig = {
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
      ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
      [
        '@react-native-community/datetimepicker',
        { android: { datePicker: { colorAccent: { light: '#B63F00', dark: BRAND_COLOR } } } },
      ],
    ],
  };
  return withRequiredVariables(withoutPushEntitlement(config));
}
