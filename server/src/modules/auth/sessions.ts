import { randomBytes } from 'node:crypto';

import { DAY_MS, getElapsedMs, HOUR_MS } from '@nearwell/shared';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { cacheQuery } from '../../db/cacheQuery';
import type { Queryable } from '../../db/database';
import { sessions } from '../../db/schema';
import { hashSecret } from '../../services/secrets';

export const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that polling causes no writes. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;
const TOKEN_BYTE_COUNT = 32;

export interface ActiveSession {
  sessionId: string;
  accountId: string;
}

const getSessionQuery = cacheQuery((database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insert(sessions)
    .values({ accountId, tokenHash: hashSecret(token), lastUsedAt: now });
  return token;
}

/** Returns the session of `token` and extends its life, or null when it is unknown or expired. */
export async function resumeSession(
  { database, clock }: ServerContext,
  token: string,
): Promise<ActiveSession | null> {
  const [session] = await getSessionQuery(database).execute({ tokenHash: hashSecret(token) });
  if (!session) return null;

  const now = clock.now();
  const idleMs = getElapsedMs(session.lastUsedAt, now);
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return { sessionId: session.id, accountId: session.accountId };
}
