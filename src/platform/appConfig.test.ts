import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import bonjourServiceTypes from '@/config/bonjourServiceTypes.json';

/** Returns the native project files as prebuild would write them from app.config.ts. */
function introspectConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output.toString())._internal.modResults;
}

const { android, ios } = introspectConfig();

describe('Android manifest', () => {
  const { manifest } = android.manifest;

  it('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'CHANGE_WIFI_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
    ]);
  });

  it('requests or removes each permission that react-native-tcp-socket declares', () => {
    const manifestPath =
      require.resolve('react-native-tcp-socket/android/src/main/AndroidManifest.xml');
    const libraryPermissions = readFileSync(manifestPath, 'utf8').match(
      /android\.permission\.\w+/g,
    );

    const permissions = manifest['uses-permission'].map((element) => element.$['android:name']);

    expect(permissions).toEqual(expect.arrayContaining(libraryPermissions));
  });

  it('uses the backup rules that include the database', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

describe('iOS property lists', () => {
  it('has only the required usage descriptions', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('declares every Bonjour type that the scanner browses', () => {
    expect(ios.infoPlist.NSBonjourServices).toEqual(expect.arrayContaining(bonjourServiceTypes));
  });

  it('adopts the scene life cycle, without which an Xcode 27 build cannot launch', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  it('has only the processing background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('has only the App Attest and Wi-Fi information entitlements', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.devicecheck.appattest-environment': 'production',
      'com.apple.developer.networking.wifi-info': true,
    });
  });
});
