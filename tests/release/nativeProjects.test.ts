import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, it } from 'vitest';

import { APP_DIRECTORY, VALID_ENVIRONMENT } from './support';

interface XmlElement {
  $: Record<string, string>;
}

interface Manifest {
  'uses-permission': XmlElement[];
  application: [XmlElement & { activity: [XmlElement]; 'meta-data': XmlElement[] }];
}

let infoPlist: Record<string, unknown>;
let entitlements: Record<string, unknown>;
let manifest: Manifest;

/** Runs Expo's config loader and every config plugin, without writing the native projects. */
async function introspectConfig(environment: Record<string, string>) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP_DIRECTORY,
      env: {
        ...process.env,
        ...environment,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );
  return JSON.parse(stdout)._internal.modResults;
}

function listPermissions({ isBlocked }: { isBlocked: boolean }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
}

function getMetaData(name: string) {
  return manifest.application[0]['meta-data'].find(({ $ }) => $['android:name'] === name)?.$;
}

beforeAll(async () => {
  const { ios, android } = await introspectConfig(VALID_ENVIRONMENT);
  ({ infoPlist, entitlements } = ios);
  ({ manifest } = android.manifest);
});

it('stops the Expo CLI when a setting is missing', async () => {
  await expect(introspectConfig({ ...VALID_ENVIRONMENT, API_KEY_PINS: '' })).rejects.toMatchObject({
    code: 1,
  });
});

describe('Info.plist', () => {
  it('has no usage description for the camera, the microphone or any other unused API', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      // Expo applies the plugin of expo-dev-client if any workspace installs it. The plugin's own
      // build phase strips this key from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('forbids cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it.each([
    ['CFBundleDisplayName', 'Nearwell'],
    ['CFBundleLocalizations', ['en', 'es']],
    ['GMSApiKey', VALID_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY],
    ['UIUserInterfaceStyle', 'Automatic'],
    [
      'UISupportedInterfaceOrientations',
      ['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationPortraitUpsideDown'],
    ],
  ])('sets %s to %j', (key, expectedValue) => {
    expect(infoPlist[key]).toEqual(expectedValue);
  });
});

describe('the iOS entitlements', () => {
  it('allow time-sensitive pushes and nothing else', () => {
    expect(entitlements).toEqual({
      'aps-environment': 'production',
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

describe('the Android manifest', () => {
  it('declares only the network and vibration permissions', () => {
    expect(listPermissions({ isBlocked: false })).toEqual(['INTERNET', 'VIBRATE']);
  });

  it.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ])('keeps libraries from adding %s', (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  it('forbids cleartext traffic', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  it('excludes the app from backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('locks the portrait orientation', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('has the Android Maps key', () => {
    expect(getMetaData('com.google.android.geo.API_KEY')).toMatchObject({
      'android:value': VALID_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY,
    });
  });

  it('gives pushes the notification icon', () => {
    expect(getMetaData('com.google.firebase.messaging.default_notification_icon')).toMatchObject({
      'android:resource': '@drawable/notification_icon',
    });
  });
});
