import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'pushToken';

/** Returns this installation's fake push token, which is created on first use. */
export async function loadPushToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedToken) return storedToken;

  const token = `fake-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(STORAGE_KEY, token);
  return token;
}
