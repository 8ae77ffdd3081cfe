import { addMs, DAY_MS } from '@nearwell/shared';
import type { InviteRequest, Locale, Membership } from '@nearwell/shared';
import { and, eq } from 'drizzle-orm';

import { selectCaregivers } from './repository';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../db/database';
import type { Queryable } from '../../db/database';
import { invites } from '../../db/schema';
import { HttpError } from '../../errors';
import { EMAIL_TEXTS } from '../../localization/emailTexts';
import { deliverEmail } from '../../services/deliverEmail';
import { createOneTimeCode, buildUsableCodeCondition } from '../../services/oneTimeCodes';
import { consumeRateLimits } from '../../services/rateLimits';
import { getAccountRow } from '../account/repository';
import { runAsOwner } from '../devices/deviceAccess';
import type { DeviceAccess } from '../devices/deviceAccess';
import { getDevice } from '../devices/service';

const INVITE_LIFETIME_DAYS = 7;

/** Returns the invites that can still be accepted, oldest first. */
export async function listInvites(
  { database, clock }: ServerContext,
  { deviceId, deviceKey }: DeviceAccess,
): Promise<Membership[]> {
  const rows = await database
    .select()
    .from(invites)
    .where(and(eq(invites.deviceKey, deviceKey), buildUsableCodeCondition(invites, clock.now())))
    .orderBy(invites.expiresAt, invites.email);
  return rows.map((row) => toInvitedMembership(deviceId, row));
}

/** Emails a code to `email`. It replaces the code of an earlier invite to the same address. */
export async function inviteCaregiver(
  context: ServerContext,
  access: DeviceAccess,
  { email }: InviteRequest,
  locale: Locale,
): Promise<Membership> {
  const { database, clock, passwordHasher } = context;
  const { accountId, deviceId, deviceKey } = access;
  await assertNotCaregiver(database, deviceKey, email);
  const refundRateLimits = await consumeRateLimits(context, [
    { name: 'invitesPerAccount', subject: accountId },
  ]);

  const inviter = await getAccountRow(database, accountId);
  const { wearerName } = await getDevice(context, access);
  const { code, codeHash } = await createOneTimeCode(passwordHasher);
  const content = EMAIL_TEXTS[locale].formatInvite({
    code,
    inviterName: inviter.displayName,
    wearerName,
    lifetimeDays: INVITE_LIFETIME_DAYS,
  });
  // Sending precedes the transaction: a failure then stores no invite, and a slow mail server never
  // holds the device's lock, which an SOS needs.
  await deliverEmail(context, { to: email, ...content }, refundRateLimits);

  return runAsOwner(database, access, async (transaction) => {
    await assertNotCaregiver(transaction, deviceKey, email);
    const expiresAt = addMs(clock.now(), INVITE_LIFETIME_DAYS * DAY_MS);
    const invite = { codeHash, expiresAt, failedAttemptCount: 0 };
    const rows = await transaction
      .insert(invites)
      .values({ deviceKey, email, ...invite })
      .onConflictDoUpdate({ target: [invites.deviceKey, invites.email], set: invite })
      .returning();
    return toInvitedMembership(deviceId, getOnlyRow(rows));
  });
}

async function assertNotCaregiver(
  database: Queryable,
  deviceKey: number,
  email: string,
): Promise<void> {
  const caregivers = await selectCaregivers(database, deviceKey);
  if (caregivers.some((caregiver) => caregiver.email === email)) {
    throw new HttpError('already_member', 'email belongs to a caregiver of the device');
  }
}

function toInvitedMembership(deviceId: string, invite: typeof invites.$inferSelect): Membership {
  return {
    id: invite.id,
    deviceId,
    role: 'member',
    status: 'invited',
    invitedEmail: invite.email,
    inviteExpiresAt: invite.expiresAt.toISOString(),
    accountId: null,
    displayName: null,
    phone: null,
    receivesPushes: false,
  };
}
