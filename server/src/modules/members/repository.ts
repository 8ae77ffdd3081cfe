import type { Role } from '@nearwell/shared';
import { and, eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database';
import { accounts, autoAnswerNumbers, memberships } from '../../db/schema';
import { HttpError } from '../../errors';
import { incrementConfigVersion } from '../gateway/configVersion';

interface CaregiverRow {
  membershipId: string;
  role: Role;
  accountId: string;
  email: string;
  displayName: string;
  phone: string | null;
}

/** Returns the owner, then the members in the order in which they joined. */
export function selectCaregivers(database: Queryable, deviceKey: number): Promise<CaregiverRow[]> {
  return database
    .select({
      membershipId: memberships.id,
      role: memberships.role,
      accountId: accounts.id,
      email: accounts.email,
      displayName: accounts.displayName,
      phone: accounts.phone,
    })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .where(eq(memberships.deviceKey, deviceKey))
    .orderBy(memberships.role, memberships.createdAt, accounts.email);
}

/**
 * Deletes the membership with its auto-answer numbers and queued pushes. `transaction` must hold
 * the device's lock.
 */
export async function deleteMembership(
  transaction: Transaction,
  deviceKey: number,
  membershipId: string,
): Promise<void> {
  const numberCount = await transaction.$count(
    autoAnswerNumbers,
    eq(autoAnswerNumbers.membershipId, membershipId),
  );
  const { rowCount } = await transaction
    .delete(memberships)
    .where(and(eq(memberships.id, membershipId), eq(memberships.deviceKey, deviceKey)));
  if (rowCount === 0) throw new HttpError('not_found', `Membership ${membershipId} was not found`);
  if (numberCount > 0) await incrementConfigVersion(transaction, deviceKey);
}
