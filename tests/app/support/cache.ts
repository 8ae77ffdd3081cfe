import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Returns every value in the phone's storage as one text. */
export async function readStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join();
}

/** The cache is written with a delay, so a test waits for this before it restarts the app. */
export async function waitForPersistedText(text: string) {
  await waitFor(async () => expect(await readStorage()).toContain(text));
}
