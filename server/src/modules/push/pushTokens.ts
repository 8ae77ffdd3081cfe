import { resolveLocale } from '@nearwell/shared';
import type { PushTokenRequest, PushTokenResponse } from '@nearwell/shared';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';
import type { Transaction } from '../../db/database';
import { pushTokens, sessions } from '../../db/schema';
import { HttpError } from '../../errors';
import type { ActiveSession } from '../auth/sessions';

/** Bounds one account's share of the emergency queue, which all families use. */
const MAX_TOKEN_COUNT = 20;

/** Stores the token for the session, and takes it from any session that held it before. */
export async function registerPushToken(
  { database, clock, pushSenders }: ServerContext,
  { sessionId, accountId }: ActiveSession,
  { token, platform, locale, allowsCriticalAlerts = false, isPermitted = true }: PushTokenRequest,
): Promise<PushTokenResponse> {
  const registration = {
    sessionId,
    accountId,
    platform,
    locale: resolveLocale(locale),
    allowsCriticalAlerts,
    isPermitted,
    updatedAt: clock.now(),
  };
  await runInTransaction(database, async (transaction) => {
    await lockSession(transaction, sessionId);
    // The cascade removes the pushes that were still addressed to the phone's previous account.
    await transaction
      .delete(pushTokens)
      .where(and(eq(pushTokens.token, token), ne(pushTokens.accountId, accountId)));
    await transaction
      .insert(pushTokens)
      .values({ token, ...registration })
      .onConflictDoUpdate({ target: pushTokens.token, set: registration });
    await deleteExcessTokens(transaction, accountId);
  });
  return { isDeliverable: pushSenders[platform] !== undefined };
}

/** The app registers its token on every foreground, so the oldest tokens are the unused ones. */
async function deleteExcessTokens(transaction: Transaction, accountId: string): Promise<void> {
  const excessTokens = transaction
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .where(eq(pushTokens.accountId, accountId))
    .orderBy(desc(pushTokens.updatedAt))
    .offset(MAX_TOKEN_COUNT);
  await transaction.delete(pushTokens).where(inArray(pushTokens.token, excessTokens));
}

/** Turns a concurrent sign-out into a 401 instead of a foreign key violation. */
async function lockSession(transaction: Transaction, sessionId: string): Promise<void> {
  const [session] = await transaction
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) throw new HttpError('unauthenticated', 'The session has ended');
}
