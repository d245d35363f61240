import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import bonjourServiceTypes from './src/config/bonjourServiceTypes.json';

const APP_ID = 'app.netroster';
const BRAND_COLOR = '#08756F';
const DARK_BACKGROUND_COLOR = '#0C1519';

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  config: { usesNonExemptEncryption: false },
  entitlements: {
    'com.apple.developer.networking.wifi-info': true,
    // TestFlight and App Store builds use the production environment whatever this value is.
    'com.apple.developer.devicecheck.appattest-environment': 'production',
  },
  infoPlist: {
    NSLocalNetworkUsageDescription:
      'Netroster contacts the devices on your Wi-Fi to show you who is connected.',
    NSBonjourServices: bonjourServiceTypes,
    // The system backup holds the database, so it holds the settings too.
    RCTAsyncStorageExcludeFromBackup: false,
  },
};

const UNUSED_LIBRARY_PERMISSIONS = [
  // From the project template and expo-file-system.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  // From react-native-tcp-socket, for its `interface` option.
  'android.permission.CHANGE_NETWORK_STATE',
  // From expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From expo-notifications: push messages and launcher badge counts.
  'com.google.android.c2dm.permission.RECEIVE',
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

const android: ExpoConfig['android'] = {
  package: APP_ID,
  adaptiveIcon: {
    foregroundImage: './assets/images/adaptive-icon.png',
    monochromeImage: './assets/images/monochrome-icon.png',
    backgroundColor: BRAND_COLOR,
  },
  permissions: [
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    // Starts the search for nearby networks.
    'android.permission.CHANGE_WIFI_STATE',
    // Receives multicast mDNS responses during a scan.
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    // Android reveals the network name only with precise location.
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.POST_NOTIFICATIONS',
  ],
  blockedPermissions: UNUSED_LIBRARY_PERMISSIONS,
};

const plugins: ExpoConfig['plugins'] = [
  // First in the list, because the plugins' file changes are applied in reverse order.
  './plugins/withoutUnusedIosCapabilities',
  './plugins/withAndroidBackup',
  './plugins/withIosHeadlessStart',
  '@react-native-vector-icons/material-design-icons',
  'expo-background-task',
  // An app that is built with Xcode 27 and lacks the scene life cycle terminates at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Your phone shares the name of your Wi-Fi only with location access. Netroster never reads or stores where you are.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // expo-location links CoreMotion, and App Store Connect rejects a build without this text.
      motionUsagePermission: 'Netroster does not use your motion or fitness activity.',
    },
  ],
  ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash.png',
      imageWidth: 180,
      backgroundColor: BRAND_COLOR,
      dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
];

const config: ExpoConfig = {
  name: 'Netroster',
  slug: 'netroster',
  scheme: 'netroster',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: BRAND_COLOR,
  ios,
  android,
  plugins,
};

export default config;
