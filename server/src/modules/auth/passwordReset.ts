import { addMs, MINUTE_MS } from '@nearwell/shared';
import type { ResetConfirmation, ResetRequest } from '@nearwell/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { ClientInfo } from './clientInfo';
import { getSignInLimitKey } from './service';
import { verifySecret } from './verifySecret';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';
import { accounts, passwordResets, sessions } from '../../db/schema';
import { EMAIL_TEXTS } from '../../localization/emailTexts';
import { deliverEmail } from '../../services/deliverEmail';
import {
  createInvalidCodeError,
  createOneTimeCode,
  buildUsableCodeCondition,
} from '../../services/oneTimeCodes';
import { consumeRateLimits, resetRateLimit } from '../../services/rateLimits';
import { findAccountByEmail, lockAccount } from '../account/repository';
import { lockDevicesOfAccount } from '../devices/deviceAccess';

const RESET_LIFETIME_MIN = 30;

/**
 * An address without an account also gets an email, which says so. Both cases therefore hash a code
 * and wait for the mail server, and neither the status nor the duration tells them apart.
 */
export async function requestPasswordReset(
  context: ServerContext,
  { email }: ResetRequest,
  { ipAddress, locale }: ClientInfo,
): Promise<void> {
  const refundRateLimits = await consumeRateLimits(context, [
    { name: 'resetEmailsPerEmailAndIp', subject: `${email} ${ipAddress}` },
    { name: 'resetEmailsPerEmail', subject: email },
    { name: 'resetEmailsPerIp', subject: ipAddress },
  ]);
  const account = await findAccountByEmail(context.database, email);
  const { code, codeHash } = await createOneTimeCode(context.passwordHasher);
  const content = account
    ? EMAIL_TEXTS[locale].formatReset({ code, lifetimeMin: RESET_LIFETIME_MIN })
    : EMAIL_TEXTS[locale].formatResetWithoutAccount();

  // Sending comes first, so that a mail failure leaves the previous code valid.
  await deliverEmail(context, { to: email, ...content }, refundRateLimits);
  if (!account) return;

  const expiresAt = addMs(context.clock.now(), RESET_LIFETIME_MIN * MINUTE_MS);
  const reset = { codeHash, expiresAt, failedAttemptCount: 0 };
  await context.database
    .insert(passwordResets)
    .values({ accountId: account.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.accountId, set: reset });
}

/** Sets the new password and ends every session of the account. */
export async function confirmPasswordReset(
  context: ServerContext,
  confirmation: ResetConfirmation,
  { ipAddress }: Pick<ClientInfo, 'ipAddress'>,
): Promise<void> {
  const refundFailure = await consumeRateLimits(context, [
    { name: 'failedResetCodesPerIp', subject: ipAddress },
  ]);
  const { accountId, codeHash } = await verifyResetCode(context, confirmation);
  await refundFailure();
  const passwordHash = await context.passwordHasher.hashPassword(confirmation.password);

  await runInTransaction(context.database, async (transaction) => {
    await lockAccount(transaction, accountId);
    // Deleting several push tokens could otherwise deadlock with an alert that is enqueuing to them.
    await lockDevicesOfAccount(transaction, accountId);

    const { rowCount } = await transaction
      .delete(passwordResets)
      .where(and(eq(passwordResets.accountId, accountId), eq(passwordResets.codeHash, codeHash)));
    if (rowCount === 0) throw createInvalidCodeError();

    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
    await transaction.delete(sessions).where(eq(sessions.accountId, accountId));
  });
  // Guesses at the old password must not lock out the new one.
  await resetRateLimit(context, getSignInLimitKey(confirmation.email, ipAddress));
}

async function verifyResetCode(
  { database, clock, passwordHasher }: ServerContext,
  { email, code }: ResetConfirmation,
): Promise<{ accountId: string; codeHash: string }> {
  // The attempt is counted by the statement that reads the hash, so concurrent guesses all count.
  const [reset] = await database
    .update(passwordResets)
    .set({ failedAttemptCount: sql`${passwordResets.failedAttemptCount} + 1` })
    .from(accounts)
    .where(
      and(
        eq(accounts.id, passwordResets.accountId),
        eq(accounts.email, email),
        isNull(accounts.deletionRequestedAt),
        buildUsableCodeCondition(passwordResets, clock.now()),
      ),
    )
    .returning({ accountId: passwordResets.accountId, codeHash: passwordResets.codeHash });
  const isCorrect = await verifySecret(passwordHasher, code, reset?.codeHash);
  if (!reset || !isCorrect) throw createInvalidCodeError();
  return reset;
}
