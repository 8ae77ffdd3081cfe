import { EMERGENCY_CHANNEL_ID, EMERGENCY_SOUND_FILE } from '@nearwell/shared';
import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from './baseConfig';
import type { ReleaseExtra } from './extra';
import { parseReleaseSettings } from './releaseSettings';
import type { Environment } from './releaseSettings';
import { lightColors } from '../src/styles/colors';

const ASSETS_DIRECTORY = './assets';

/** Adds the pinned API, push and the ban on cleartext traffic to the base config. */
export function createReleaseConfig(environment: Environment): ExpoConfig {
  const settings = parseReleaseSettings(environment);
  const base = createBaseConfig({
    appId: settings.APP_ID,
    assetsDirectory: ASSETS_DIRECTORY,
    googleMapsKeys: {
      ios: settings.GOOGLE_MAPS_IOS_API_KEY,
      android: settings.GOOGLE_MAPS_ANDROID_API_KEY,
    },
  });
  const extra: ReleaseExtra = {
    appId: settings.APP_ID,
    apiUrl: settings.API_URL,
    apiKeyPins: settings.API_KEY_PINS,
    hasCriticalAlertsEntitlement: settings.IOS_CRITICAL_ALERTS,
  };

  return {
    ...base,
    extra: { ...base.extra, ...extra },
    ios: {
      ...base.ios,
      buildNumber: settings.BUILD_NUMBER,
      infoPlist: {
        ...base.ios?.infoPlist,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      },
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        // Signing fails if Apple has not granted this entitlement to the provisioning profile.
        ...(settings.IOS_CRITICAL_ALERTS && {
          'com.apple.developer.usernotifications.critical-alerts': true,
        }),
      },
    },
    android: {
      ...base.android,
      versionCode: Number(settings.BUILD_NUMBER),
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    },
    plugins: [
      ...base.plugins,
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      [
        'expo-notifications',
        {
          mode: 'production',
          icon: `${ASSETS_DIRECTORY}/notification-icon.png`,
          color: lightColors.primary,
          sounds: [`${ASSETS_DIRECTORY}/${EMERGENCY_SOUND_FILE}`],
          // A push for a channel that this version lacks may be an emergency.
          defaultChannel: EMERGENCY_CHANNEL_ID,
        },
      ],
    ],
  };
}
