import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { ServerContext } from '../context';
import { rateLimits } from '../db/schema';
import { HttpError } from '../errors';
import { hashSecret } from './secrets';

const RATE_LIMITS = {
  failedSignInsPerEmailAndIp: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  failedSignInsPerIp: { maxCount: 100, windowMs: 15 * MINUTE_MS },
  signUpsPerIp: { maxCount: 100, windowMs: HOUR_MS },
  resetEmailsPerEmailAndIp: { maxCount: 5, windowMs: HOUR_MS },
  resetEmailsPerEmail: { maxCount: 20, windowMs: HOUR_MS },
  resetEmailsPerIp: { maxCount: 100, windowMs: HOUR_MS },
  failedResetCodesPerIp: { maxCount: 100, windowMs: 15 * MINUTE_MS },
  failedDeletionsPerAccount: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  invitesPerAccount: { maxCount: 20, windowMs: HOUR_MS },
  failedClaimsPerAccount: { maxCount: 10, windowMs: HOUR_MS },
  testPushesPerAccount: { maxCount: 20, windowMs: HOUR_MS },
};

export interface RateLimitKey {
  name: keyof typeof RATE_LIMITS;
  /** What the limit counts by, such as an account id or an IP address. Only its hash is stored. */
  subject: string;
}

/** The count of one key in the current fixed window. */
interface Counter {
  /** Counts one event, or throws a 429 when the limit has been reached. */
  consume: () => Promise<void>;
  refund: () => Promise<void>;
  reset: () => Promise<void>;
  assertBelowLimit: () => Promise<void>;
}

/**
 * Counts one event against each of `keys`, or against none when one of them throws a 429. Returns a
 * function that refunds the event, for an outcome that the limits do not apply to.
 */
export async function consumeRateLimits(
  context: ServerContext,
  keys: RateLimitKey[],
): Promise<() => Promise<void>> {
  const consumedCounters: Counter[] = [];
  const refundCounters = async (): Promise<void> => {
    for (const counter of consumedCounters) await counter.refund();
  };

  try {
    for (const key of keys) {
      const counter = createCounter(context, key);
      await counter.consume();
      consumedCounters.push(counter);
    }
  } catch (error) {
    if (error instanceof HttpError) await refundCounters();
    throw error;
  }
  return refundCounters;
}

/**
 * Runs `verify`, which must change no data, and counts each HttpError that it throws as a failure.
 * Attempts in progress are not counted, so any number of correct ones can run at once. The limit is
 * checked again afterwards: past it, a burst's correct and wrong guesses get the same 429.
 */
export async function runWithFailureLimit<Result>(
  context: ServerContext,
  key: RateLimitKey,
  verify: () => Promise<Result>,
): Promise<Result> {
  const counter = createCounter(context, key);
  await counter.assertBelowLimit();
  const result = await verify().catch(async (error: unknown) => {
    if (error instanceof HttpError) await counter.consume();
    throw error;
  });
  await counter.assertBelowLimit();
  return result;
}

export function resetRateLimit(context: ServerContext, key: RateLimitKey): Promise<void> {
  return createCounter(context, key).reset();
}

function createCounter(
  { database, clock }: ServerContext,
  { name, subject }: RateLimitKey,
): Counter {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    // The retention worker deletes expired rows.
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMs / SECOND_MS,
  });

  // The library reads Date.now(). The window index in the key makes it follow `clock` instead.
  const nowMs = clock.now().getTime();
  const storeKey = hashSecret(`${Math.floor(nowMs / windowMs)} ${subject}`);
  const createLimitError = (): HttpError =>
    new HttpError(
      'rate_limited',
      `${name} is limited to ${maxCount} in ${windowMs / MINUTE_MS} min`,
      {
        retryAfterSeconds: Math.ceil((windowMs - (nowMs % windowMs)) / SECOND_MS),
      },
    );

  return {
    consume: async () => {
      const { consumedPoints } = await limiter.penalty(storeKey);
      if (consumedPoints <= maxCount) return;
      await limiter.reward(storeKey);
      throw createLimitError();
    },
    refund: async () => {
      await limiter.reward(storeKey);
    },
    reset: async () => {
      await limiter.delete(storeKey);
    },
    assertBelowLimit: async () => {
      const state = await limiter.get(storeKey);
      if (state && state.consumedPoints >= maxCount) throw createLimitError();
    },
  };
}
