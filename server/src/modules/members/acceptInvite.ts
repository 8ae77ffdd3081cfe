import type { Device, InviteAcceptance } from '@nearwell/shared';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { getOnlyRow, runInTransaction } from '../../db/database';
import { devices, invites, memberships } from '../../db/schema';
import { createInvalidCodeError, buildUsableCodeCondition } from '../../services/oneTimeCodes';
import { getAccountRow, lockAccount } from '../account/repository';
import { lockDevice } from '../devices/deviceAccess';
import { loadDevice } from '../devices/repository';
import { linkAutoAnswerNumber } from '../settings/repository';

interface VerifiedInvite {
  deviceId: string;
  deviceKey: number;
  codeHash: string;
}

/** Makes the account a member of the device whose invite has `code` and the account's email. */
export async function acceptInvite(
  context: ServerContext,
  accountId: string,
  { code }: InviteAcceptance,
): Promise<Device> {
  const { email } = await getAccountRow(context.database, accountId);
  const { deviceId, deviceKey, codeHash } = await verifyInviteCode(context, email, code);

  return runInTransaction(context.database, async (transaction) => {
    const { phone } = await lockAccount(transaction, accountId);
    await lockDevice(transaction, deviceKey);

    // The invite may have been used, resent or revoked during the verification.
    const { rowCount } = await transaction
      .delete(invites)
      .where(and(eq(invites.deviceKey, deviceKey), eq(invites.codeHash, codeHash)));
    if (rowCount === 0) throw createInvalidCodeError();

    const now = context.clock.now();
    const membership = getOnlyRow(
      await transaction
        .insert(memberships)
        .values({ deviceKey, accountId, role: 'member', createdAt: now })
        .returning(),
    );
    if (phone) await linkAutoAnswerNumber(transaction, membership, phone);
    return loadDevice(transaction, { accountId, deviceId }, now);
  });
}

/** An address can hold invites to several devices. A wrong `code` counts against all of them. */
async function verifyInviteCode(
  { database, clock, passwordHasher }: ServerContext,
  email: string,
  code: string,
): Promise<VerifiedInvite> {
  // The attempt is counted by the statement that reads the hashes, so concurrent guesses all count.
  const candidates = await database
    .update(invites)
    .set({ failedAttemptCount: sql`${invites.failedAttemptCount} + 1` })
    .from(devices)
    .where(
      and(
        eq(devices.key, invites.deviceKey),
        eq(invites.email, email),
        buildUsableCodeCondition(invites, clock.now()),
      ),
    )
    .returning({ deviceId: devices.id, deviceKey: invites.deviceKey, codeHash: invites.codeHash });
  const codeHashes = candidates.map((candidate) => candidate.codeHash);

  for (const candidate of candidates) {
    if (await passwordHasher.verifyPassword(code, candidate.codeHash)) {
      await database
        .update(invites)
        .set({ failedAttemptCount: sql`${invites.failedAttemptCount} - 1` })
        .where(and(eq(invites.email, email), inArray(invites.codeHash, codeHashes)));
      return candidate;
    }
  }
  throw createInvalidCodeError();
}
