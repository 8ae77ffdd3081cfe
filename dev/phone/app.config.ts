// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import { createBaseConfig } from '@nearwell/app/config/baseConfig';
import type { ExpoConfig } from 'expo/config';

const environment: Record<string, string | undefined> = process.env;

const baseConfig = createBaseConfig({
  appId: 'com.nearwell.app.dev',
  assetsDirectory: '../../app/assets',
  googleMapsKeys: {
    ios: environment.GOOGLE_MAPS_IOS_API_KEY,
    android: environment.GOOGLE_MAPS_ANDROID_API_KEY,
  },
});

/** Allows cleartext, because the dev API speaks plain HTTP. */
const config: ExpoConfig = {
  ...baseConfig,
  name: 'Nearwell Dev',
  ios: {
    ...baseConfig.ios,
    infoPlist: {
      ...baseConfig.ios?.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  plugins: [
    ...baseConfig.plugins,
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
};

export default config;
