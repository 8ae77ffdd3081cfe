import { randomInt } from 'node:crypto';

import { ONE_TIME_CODE_LENGTH } from '@nearwell/shared';
import { and, gt, lt } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import type { invites, passwordResets } from '../db/schema';
import { HttpError } from '../errors';
import type { PasswordHasher } from './passwordHasher';

const MAX_FAILED_ATTEMPT_COUNT = 5;

/** Hashes the code like a password: a fast hash of 8 digits is reversed in under a second. */
export async function createOneTimeCode(
  passwordHasher: PasswordHasher,
): Promise<{ code: string; codeHash: string }> {
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  return { code, codeHash: await passwordHasher.hashPassword(code) };
}

/** Matches the rows of `table` whose code has neither expired nor run out of attempts. */
export function buildUsableCodeCondition(
  table: typeof invites | typeof passwordResets,
  now: Date,
): SQL | undefined {
  return and(gt(table.expiresAt, now), lt(table.failedAttemptCount, MAX_FAILED_ATTEMPT_COUNT));
}

export function createInvalidCodeError(): HttpError {
  return new HttpError(
    'invalid_code',
    `code is wrong, expired, already used, or void after ${MAX_FAILED_ATTEMPT_COUNT} wrong attempts`,
  );
}
