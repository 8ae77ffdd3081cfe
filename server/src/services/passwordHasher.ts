import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

const DEFAULT_BCRYPT_COST = 12;

export interface PasswordHasher {
  hashPassword: (password: string) => Promise<string>;
  verifyPassword: (password: string, passwordHash: string) => Promise<boolean>;
}

/**
 * Runs bcryptjs in worker threads: on the main thread, a burst of sign-ins would delay an SOS by
 * seconds. Idle threads exit, so the hasher needs no shutdown.
 */
export function createPasswordHasher(cost: number = DEFAULT_BCRYPT_COST): PasswordHasher {
  const pool = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(1, Math.floor(availableParallelism() / 2)),
    idleTimeout: 30_000,
    // On Linux, this lets the scheduler prefer the main thread.
    niceIncrement: 10,
  });

  // Keyboards encode an accented letter in either Unicode form, so both must match.
  return {
    hashPassword: (password) =>
      pool.run({ password: password.normalize('NFC'), cost }, { name: 'hashPassword' }),
    verifyPassword: (password, passwordHash) =>
      pool.run({ password: password.normalize('NFC'), passwordHash }, { name: 'verifyPassword' }),
  };
}
