import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'handledPushTaps';
const MAX_TAP_COUNT = 50;

/**
 * Stores `tapKey`, and resolves to false if it was stored before. Android reports the tap that
 * launched the app again each time it restores the killed app from Recents.
 */
export async function recordTapIfNew(tapKey: string): Promise<boolean> {
  try {
    const tapKeys = (await AsyncStorage.getItem(STORAGE_KEY))?.split(',') ?? [];
    if (tapKeys.includes(tapKey)) return false;
    await AsyncStorage.setItem(STORAGE_KEY, [tapKey, ...tapKeys].slice(0, MAX_TAP_COUNT).join(','));
    return true;
  } catch {
    // A storage failure must not drop the tap on an SOS.
    return true;
  }
}
