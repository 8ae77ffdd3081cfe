import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSessionToken } from '../stores/sessionStore';

const KEY_PREFIX = 'cache:';

/** The part of AsyncStorage that holds the signed-in account's server data. */
export const cacheStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(KEY_PREFIX + key),

  setItem: async (key: string, value: string): Promise<void> => {
    // A response can arrive after sign-out has cleared the cache.
    if (getSessionToken()) await AsyncStorage.setItem(KEY_PREFIX + key, value);
  },

  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(KEY_PREFIX + key),
};

/** Removes the items whose key starts with `prefix`; by default, all of them. */
export async function clearCacheStorage(prefix = ''): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX + prefix)));
}

/** Items under this prefix are removed when the account loses access to the device. */
export function getDeviceStoragePrefix(deviceId: string): string {
  return `device:${deviceId}:`;
}
