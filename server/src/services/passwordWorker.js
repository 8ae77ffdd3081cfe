// Worker threads load this file without a TypeScript loader, so its types are in JSDoc.
import { compareSync, hashSync } from 'bcryptjs';

/**
 * @param {{ password: string, cost: number }} task
 * @returns {string}
 */
export function hashPassword({ password, cost }) {
  return hashSync(password, cost);
}

/**
 * @param {{ password: string, passwordHash: string }} task
 * @returns {boolean}
 */
export function verifyPassword({ password, passwordHash }) {
  return compareSync(password, passwordHash);
}
