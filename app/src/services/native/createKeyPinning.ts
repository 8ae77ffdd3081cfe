import {
  addSslPinningErrorListener,
  initializeSslPinning,
  isSslPinningAvailable,
} from 'react-native-ssl-public-key-pinning';

import type { KeyPinning } from '../appServices';

/** `publicKeyHashes` are base64 SHA-256 hashes of the keys that the host of `apiUrl` may present. */
export function createKeyPinning(apiUrl: string, publicKeyHashes: string[]): KeyPinning {
  return {
    initialize: async () => {
      if (!isSslPinningAvailable()) {
        throw new Error('The SslPublicKeyPinning native module is not linked');
      }
      // No `expirationDate` is set, because the library accepts any key after that date.
      await initializeSslPinning({ [new URL(apiUrl).hostname]: { publicKeyHashes } });
    },

    onMismatch: (handler) => {
      // Subscribing without the native module throws. `initialize` reports that failure.
      const subscription = isSslPinningAvailable() ? addSslPinningErrorListener(handler) : null;
      return () => subscription?.remove();
    },
  };
}
