import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../appServices';

const TOKEN_KEY = 'sessionToken';

/** The iOS keychain survives a reinstall. AsyncStorage does not, so a marker there reveals one. */
const INSTALL_MARKER_KEY = 'installMarker';

/** The default class is unreadable while the phone is locked, which is when a push arrives. */
const KEYSTORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: async () => {
    if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) {
      return SecureStore.getItemAsync(TOKEN_KEY, KEYSTORE_OPTIONS);
    }
    await secureTokenStorage.deleteToken();
    return null;
  },

  writeToken: async (token) => {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYSTORE_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYSTORE_OPTIONS),
};
