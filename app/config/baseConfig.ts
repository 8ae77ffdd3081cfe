import { LOCALES } from '@nearwell/shared';
import type { Locale } from '@nearwell/shared';
import type { ExpoConfig } from 'expo/config';

import type { BaseExtra } from './extra';
import { version } from '../package.json';
import { darkColors, lightColors } from '../src/styles/colors';

/** The app requests neither permission. App Store review requires a text for each linked API. */
const usageDescriptions: Record<Locale, Record<string, string>> = {
  en: {
    NSPhotoLibraryUsageDescription: 'Choose a photo of the person who wears the pendant.',
    NSLocationWhenInUseUsageDescription:
      'Nearwell shows where the pendant is. It never uses the location of this phone.',
  },
  es: {
    NSPhotoLibraryUsageDescription: 'Elige una foto de la persona que lleva el colgante.',
    NSLocationWhenInUseUsageDescription:
      'Nearwell muestra dónde está el colgante. Nunca usa la ubicación de este teléfono.',
  },
};

/** Expo's template or a library would otherwise merge these into the manifest. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

interface BaseConfigOptions {
  /** The iOS bundle identifier and the Android package name. */
  appId: string;
  /** The path of app/assets, relative to the Expo project. */
  assetsDirectory: string;
  googleMapsKeys: { ios?: string; android?: string };
}

/** Returns what release and development builds share: identity, permissions and the map. */
export function createBaseConfig({
  appId,
  assetsDirectory,
  googleMapsKeys,
}: BaseConfigOptions): ExpoConfig & Required<Pick<ExpoConfig, 'plugins'>> {
  const extra: BaseExtra = {
    hasGoogleMapsKey: {
      ios: Boolean(googleMapsKeys.ios),
      android: Boolean(googleMapsKeys.android),
    },
  };

  return {
    name: 'Nearwell',
    slug: 'nearwell',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: lightColors.primary,
    icon: `${assetsDirectory}/icon.png`,
    locales: Object.fromEntries(
      LOCALES.map((locale) => [locale, { ios: usageDescriptions[locale] }]),
    ),
    extra,
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...usageDescriptions.en },
    },
    android: {
      package: appId,
      // The offline cache holds the wearer's positions.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/monochrome-icon.png`,
        backgroundColor: lightColors.primary,
      },
    },
    plugins: [
      ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
      ['expo-localization', { supportedLocales: LOCALES }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          imageWidth: 120,
          image: `${assetsDirectory}/splash-light.png`,
          backgroundColor: lightColors.background,
          dark: {
            image: `${assetsDirectory}/splash-dark.png`,
            backgroundColor: darkColors.background,
          },
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: googleMapsKeys.ios,
          androidGoogleMapsApiKey: googleMapsKeys.android,
        },
      ],
    ],
  };
}
