import { hash, timingSafeEqual } from 'node:crypto';

/** Returns the SHA-256 digest of `secret` in base64url. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** Compares in constant time. Hashing first gives both buffers the same length. */
export function isSameSecret(received: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(received)), Buffer.from(hashSecret(expected)));
}
