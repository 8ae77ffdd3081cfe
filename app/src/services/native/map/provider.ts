import { Platform } from 'react-native';

import { getBaseExtra } from '../configExtra';

/** Without a key, iOS falls back to Apple Maps, and Android has no map. */
export function hasGoogleMaps(): boolean {
  const { hasGoogleMapsKey } = getBaseExtra();
  return Platform.OS === 'ios' ? hasGoogleMapsKey.ios : hasGoogleMapsKey.android;
}
