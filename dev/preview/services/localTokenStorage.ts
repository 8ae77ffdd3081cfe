import type { TokenStorage } from '@nearwell/app/src/services/appServices';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'sessionToken';

/** In a browser, AsyncStorage is localStorage. */
export const localTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(STORAGE_KEY),
  writeToken: (token) => AsyncStorage.setItem(STORAGE_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
};
