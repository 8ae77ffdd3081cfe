import { resolveLocale } from '@nearwell/shared';
import type { PushTokenRequest, PushTokenResponse } from '@nearwell/shared';
import { and, eq, ne } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';
import type { Transaction } from '../../db/database';
import { pushTokens, sessions } from '../../db/schema';
import { HttpError } from '../../errors';
import type { ActiveSession } from '../auth/sessions';

/** Stores the token for the session, and takes it from any session that held it before. */
export async function registerPushToken(
  { database, clock, pushSenders }: ServerContext,
  { sessionId, accountId }: ActiveSession,
  { token, platform, locale, allowsCriticalAlerts = false }: PushTokenRequest,
): Promise<PushTokenResponse> {
  const registration = {
    sessionId,
    accountId,
    platform,
    locale: resolveLocale(locale),
    allowsCriticalAlerts,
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
  });
  return { isDeliverable: pushSenders[platform] !== undefined };
}

export async function deletePushTokens(
  { database }: ServerContext,
  { sessionId }: ActiveSession,
): Promise<void> {
  await database.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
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
