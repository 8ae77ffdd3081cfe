import type { PasswordHasher } from '../../services/passwordHasher';

/**
 * Returns whether `secret` matches `secretHash`. Without a hash it does the same amount of work, so
 * that the response time does not reveal whether an account exists.
 */
export async function verifySecret(
  passwordHasher: PasswordHasher,
  secret: string,
  secretHash: string | undefined,
): Promise<boolean> {
  if (secretHash !== undefined) return passwordHasher.verifyPassword(secret, secretHash);
  await passwordHasher.hashPassword(secret);
  return false;
}
