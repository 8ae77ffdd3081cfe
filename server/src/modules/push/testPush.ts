import { eq, sql } from 'drizzle-orm';

import { PUSH_NOTIFY_CHANNEL } from './enqueuePushes';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';
import { pushDeliveries, pushTokens } from '../../db/schema';
import { HttpError } from '../../errors';
import { consumeRateLimits } from '../../services/rateLimits';

/** Enqueues a push to each of the account's phones, as an emergency so that it tests the alarm. */
export async function enqueueTestPush(context: ServerContext, accountId: string): Promise<void> {
  const { database, clock, pushSenders } = context;
  await consumeRateLimits(context, [{ name: 'testPushesPerAccount', subject: accountId }]);

  await runInTransaction(database, async (transaction) => {
    const tokens = await transaction
      .select()
      .from(pushTokens)
      .where(eq(pushTokens.accountId, accountId))
      .for('key share');
    const deliverableTokens = tokens.filter(({ platform }) => pushSenders[platform]);
    if (deliverableTokens.length === 0) {
      throw new HttpError(
        'push_token_missing',
        'The account has no push token for a platform that the server can send to',
      );
    }

    const now = clock.now();
    await transaction.insert(pushDeliveries).values(
      deliverableTokens.map(({ token }) => ({
        token,
        kind: 'test' as const,
        isEmergency: true,
        createdAt: now,
        availableAt: now,
      })),
    );
    await transaction.execute(sql`SELECT pg_notify(${PUSH_NOTIFY_CHANNEL}, '')`);
  });
}
