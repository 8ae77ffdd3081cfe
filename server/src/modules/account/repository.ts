import type { Account } from '@nearwell/shared';
import { and, eq, isNull } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database';
import { accounts } from '../../db/schema';
import { HttpError } from '../../errors';

export type AccountRow = typeof accounts.$inferSelect;

const isActive = isNull(accounts.deletionRequestedAt);

export function toAccount(row: AccountRow): Account {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    phone: row.phone,
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  };
}

export async function findAccountByEmail(
  database: Queryable,
  email: string,
): Promise<AccountRow | undefined> {
  const [account] = await database
    .select()
    .from(accounts)
    .where(and(eq(accounts.email, email), isActive));
  return account;
}

export async function getAccountRow(database: Queryable, accountId: string): Promise<AccountRow> {
  const [account] = await database
    .select()
    .from(accounts)
    .where(and(eq(accounts.id, accountId), isActive));
  if (!account) throw createDeletedAccountError(accountId);
  return account;
}

/**
 * Keeps the account from being changed or deleted until `transaction` ends. Call it before taking
 * any device's lock. This lock mode does not block foreign key checks, so ingest never waits for it.
 */
export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<AccountRow> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(and(eq(accounts.id, accountId), isActive))
    .for('no key update');
  if (!account) throw createDeletedAccountError(accountId);
  return account;
}

function createDeletedAccountError(accountId: string): HttpError {
  return new HttpError('unauthenticated', `Account ${accountId} has been deleted`);
}
