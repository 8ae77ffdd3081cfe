import type { Account, AccountDeletionRequest, AccountUpdate } from '@nearwell/shared';
import { eq } from 'drizzle-orm';

import { getAccountRow, lockAccount, toAccount } from './repository';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';
import type { Transaction } from '../../db/database';
import { accounts, invites, memberships, sessions } from '../../db/schema';
import { HttpError } from '../../errors';
import { runWithFailureLimit } from '../../services/rateLimits';
import { lockDevicesOfAccount } from '../devices/deviceAccess';
import { deleteDevice } from '../devices/pairing';
import { deleteMembership } from '../members/repository';
import { linkAutoAnswerNumber } from '../settings/repository';

export async function getAccount({ database }: ServerContext, accountId: string): Promise<Account> {
  return toAccount(await getAccountRow(database, accountId));
}

export function updateAccount(
  { database }: ServerContext,
  accountId: string,
  update: AccountUpdate,
): Promise<Account> {
  return runInTransaction(database, async (transaction) => {
    const account = { ...(await lockAccount(transaction, accountId)), ...update };
    await transaction
      .update(accounts)
      .set({ displayName: account.displayName, phone: account.phone })
      .where(eq(accounts.id, accountId));
    if (update.phone) {
      for (const membership of await lockMemberships(transaction, accountId)) {
        await linkAutoAnswerNumber(transaction, membership, update.phone);
      }
    }
    return toAccount(account);
  });
}

/** Ends the account's sessions and memberships at once. The retention worker deletes its row. */
export async function requestAccountDeletion(
  context: ServerContext,
  accountId: string,
  { password }: AccountDeletionRequest,
): Promise<void> {
  const { database, clock, passwordHasher } = context;
  const { email, passwordHash } = await getAccountRow(database, accountId);
  // Without a limit, a stolen session token could be used to guess the password here.
  const rateLimitKey = { name: 'failedDeletionsPerAccount', subject: accountId } as const;
  await runWithFailureLimit(context, rateLimitKey, async () => {
    const isCorrect = await passwordHasher.verifyPassword(password, passwordHash);
    if (!isCorrect) throw new HttpError('wrong_password', 'password does not match the account');
  });

  const now = clock.now();
  await runInTransaction(database, async (transaction) => {
    await lockAccount(transaction, accountId);
    await leaveAllDevices(transaction, accountId, now);
    await transaction.delete(sessions).where(eq(sessions.accountId, accountId));
    await transaction.delete(invites).where(eq(invites.email, email));
    await transaction
      .update(accounts)
      .set({ deletionRequestedAt: now })
      .where(eq(accounts.id, accountId));
  });
}

async function lockMemberships(
  transaction: Transaction,
  accountId: string,
): Promise<(typeof memberships.$inferSelect)[]> {
  await lockDevicesOfAccount(transaction, accountId);
  return transaction.select().from(memberships).where(eq(memberships.accountId, accountId));
}

async function leaveAllDevices(
  transaction: Transaction,
  accountId: string,
  now: Date,
): Promise<void> {
  for (const { id, deviceKey, role } of await lockMemberships(transaction, accountId)) {
    const caregiverCount = await transaction.$count(
      memberships,
      eq(memberships.deviceKey, deviceKey),
    );
    if (caregiverCount === 1) {
      await deleteDevice(transaction, deviceKey, now);
    } else if (role === 'member') {
      await deleteMembership(transaction, deviceKey, id);
    } else {
      throw new HttpError(
        'ownership_transfer_required',
        'The account owns a device that has other caregivers; transfer or unpair it first',
      );
    }
  }
}
