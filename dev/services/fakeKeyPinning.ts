import type { KeyPinning } from '@nearwell/app/src/services/appServices';

/** The dev API speaks plain HTTP, so it has no key to pin. */
export const disabledKeyPinning: KeyPinning = {
  initialize: () => Promise.resolve(),
  onMismatch: () => () => undefined,
};

export const failingKeyPinning: KeyPinning = {
  ...disabledKeyPinning,
  initialize: () => Promise.reject(new Error('Key pinning failed to initialize')),
};
