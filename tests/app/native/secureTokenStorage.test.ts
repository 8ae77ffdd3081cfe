import { secureTokenStorage } from '@nearwell/app/src/services/native/secureTokenStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const mockKeystore = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn((key: string) => mockKeystore.get(key) ?? null),
  setItemAsync: jest.fn((key: string, value: string) => mockKeystore.set(key, value)),
  deleteItemAsync: jest.fn((key: string) => mockKeystore.delete(key)),
}));

beforeEach(() => secureTokenStorage.writeToken('token-1'));

describe('secureTokenStorage', () => {
  it('reads the token that it wrote', async () => {
    expect(await secureTokenStorage.readToken()).toBe('token-1');
  });

  it('reads null after deletion', async () => {
    await secureTokenStorage.deleteToken();

    expect(await secureTokenStorage.readToken()).toBeNull();
  });

  it('writes a token that stays readable while the phone is locked', () => {
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token-1', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('discards a token that survived a reinstall', async () => {
    await AsyncStorage.clear();

    expect(await secureTokenStorage.readToken()).toBeNull();
    expect(mockKeystore.size).toBe(0);
  });

  it('rejects instead of reporting no token when the keystore is unreadable', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(secureTokenStorage.readToken()).rejects.toThrow('Keychain is locked');
  });
});
