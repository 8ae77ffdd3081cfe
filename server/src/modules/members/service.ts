import type { Device, Membership, TransferRequest } from '@nearwell/shared';
import { and, desc, eq, inArray } from 'drizzle-orm';

import { listInvites } from './invites';
import { deleteMembership, selectCaregivers } from './repository';
import type { ServerContext } from '../../context';
import { invites, memberships, pushTokens } from '../../db/schema';
import { HttpError } from '../../errors';
import { assertOwner, runAsOwner, runWithDeviceLock } from '../devices/deviceAccess';
import type { DeviceAccess } from '../devices/deviceAccess';
import { loadDevice } from '../devices/repository';

/** Returns the owner, the members, then the pending invites. */
export async function listMemberships(
  context: ServerContext,
  access: DeviceAccess,
): Promise<Membership[]> {
  const caregivers = await selectCaregivers(context.database, access.deviceKey);
  const accountIds = caregivers.map((caregiver) => caregiver.accountId);
  // A rotated token stays until a push to it fails, so only each session's newest one counts.
  const tokens = await context.database
    .selectDistinctOn([pushTokens.sessionId])
    .from(pushTokens)
    .where(inArray(pushTokens.accountId, accountIds))
    .orderBy(pushTokens.sessionId, desc(pushTokens.updatedAt));
  const deliverableTokens = tokens.filter(
    ({ isPermitted, platform }) => isPermitted && context.pushSenders[platform],
  );

  const activeMemberships = caregivers.map((caregiver): Membership => ({
    id: caregiver.membershipId,
    deviceId: access.deviceId,
    role: caregiver.role,
    status: 'active',
    invitedEmail: caregiver.email,
    inviteExpiresAt: null,
    accountId: caregiver.accountId,
    displayName: caregiver.displayName,
    phone: caregiver.phone,
    receivesPushes: deliverableTokens.some((token) => token.accountId === caregiver.accountId),
  }));
  return [...activeMemberships, ...(await listInvites(context, access))];
}

/** Removes a caregiver or revokes an invite. A member can remove only their own membership. */
export function removeMembership(
  { database }: ServerContext,
  access: DeviceAccess,
  membershipId: string,
): Promise<void> {
  const { deviceKey } = access;
  return runWithDeviceLock(database, access, async (transaction, currentAccess) => {
    const isOwnMembership = membershipId === currentAccess.membershipId;
    if (!isOwnMembership) assertOwner(currentAccess);
    if (isOwnMembership && currentAccess.role === 'owner') {
      throw new HttpError(
        'ownership_transfer_required',
        'The owner cannot leave a device; transfer or unpair it first',
      );
    }

    const { rowCount: revokedInviteCount } = await transaction
      .delete(invites)
      .where(and(eq(invites.id, membershipId), eq(invites.deviceKey, deviceKey)));
    if (revokedInviteCount === 0) await deleteMembership(transaction, deviceKey, membershipId);
  });
}

/** Makes the caregiver `accountId` the owner. The previous owner stays as a member. */
export function transferOwnership(
  { database, clock }: ServerContext,
  access: DeviceAccess,
  { accountId }: TransferRequest,
): Promise<Device> {
  return runAsOwner(database, access, async (transaction) => {
    // A unique index allows one owner per device, so the demotion comes first.
    await transaction
      .update(memberships)
      .set({ role: 'member' })
      .where(eq(memberships.id, access.membershipId));
    const { rowCount } = await transaction
      .update(memberships)
      .set({ role: 'owner' })
      .where(
        and(eq(memberships.deviceKey, access.deviceKey), eq(memberships.accountId, accountId)),
      );
    if (rowCount === 0) {
      throw new HttpError('not_found', `accountId ${accountId} is not a caregiver of the device`);
    }
    return loadDevice(transaction, access, clock.now());
  });
}
