import { NAME_MAX_LENGTH } from '@nearwell/shared';
import type { Session, SignInRequest, SignUpRequest } from '@nearwell/shared';
import { eq } from 'drizzle-orm';

import type { ClientInfo } from './clientInfo';
import { createSession } from './sessions';
import { verifySecret } from './verifySecret';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';
import { accounts, sessions } from '../../db/schema';
import { HttpError } from '../../errors';
import { consumeRateLimits, runWithFailureLimit } from '../../services/rateLimits';
import type { RateLimitKey } from '../../services/rateLimits';
import { findAccountByEmail, lockAccount, toAccount } from '../account/repository';
import type { AccountRow } from '../account/repository';

export async function signUp(
  context: ServerContext,
  { email, password, displayName, phone }: SignUpRequest,
  { ipAddress }: Pick<ClientInfo, 'ipAddress'>,
): Promise<Session> {
  await consumeRateLimits(context, [{ name: 'signUpsPerIp', subject: ipAddress }]);
  const passwordHash = await context.passwordHasher.hashPassword(password);
  const now = context.clock.now();

  return runInTransaction(context.database, async (transaction) => {
    const [account] = await transaction
      .insert(accounts)
      .values({
        email,
        passwordHash,
        displayName: displayName ?? getDefaultDisplayName(email),
        phone,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!account) throw new HttpError('email_taken', 'email belongs to an existing account');
    const token = await createSession(transaction, account.id, now);
    return { token, account: toAccount(account) };
  });
}

export async function signIn(
  context: ServerContext,
  credentials: SignInRequest,
  { ipAddress }: Pick<ClientInfo, 'ipAddress'>,
): Promise<Session> {
  const verifiedAccount = await runWithFailureLimit(
    context,
    getSignInLimitKey(credentials.email, ipAddress),
    () => verifyCredentials(context, credentials, ipAddress),
  );

  return runInTransaction(context.database, async (transaction) => {
    const account = await lockAccount(transaction, verifiedAccount.id);
    // A reset that committed during the verification must leave no session of the old password.
    if (account.passwordHash !== verifiedAccount.passwordHash) throw createCredentialsError();
    const token = await createSession(transaction, account.id, context.clock.now());
    return { token, account: toAccount(account) };
  });
}

export function getSignInLimitKey(email: string, ipAddress: string): RateLimitKey {
  return { name: 'failedSignInsPerEmailAndIp', subject: `${email} ${ipAddress}` };
}

/** The session's push tokens are deleted by cascade. */
export async function signOut({ database }: ServerContext, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

async function verifyCredentials(
  context: ServerContext,
  { email, password }: SignInRequest,
  ipAddress: string,
): Promise<AccountRow> {
  // Counting the failure in advance bounds the bcrypt work that one IP address can queue.
  const refundFailure = await consumeRateLimits(context, [
    { name: 'failedSignInsPerIp', subject: ipAddress },
  ]);
  const account = await findAccountByEmail(context.database, email);
  const isCorrect = await verifySecret(context.passwordHasher, password, account?.passwordHash);
  if (!account || !isCorrect) throw createCredentialsError();
  await refundFailure();
  return account;
}

function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), NAME_MAX_LENGTH));
}

function createCredentialsError(): HttpError {
  return new HttpError('invalid_credentials', 'email and password match no account');
}
