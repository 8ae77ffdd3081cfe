import { createClaimRequestSchema, getPhoneRegion, imeiSchema, isSameName } from '@nearwell/shared';
import type { ClaimRequest, Device, UnpairRequest } from '@nearwell/shared';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { runAsOwner } from './deviceAccess';
import type { DeviceAccess } from './deviceAccess';
import { loadDevice } from './repository';
import type { ServerContext } from '../../context';
import { getOnlyRow, runInTransaction } from '../../db/database';
import type { Queryable, Transaction } from '../../db/database';
import { devices, deviceStates, memberships, pendants } from '../../db/schema';
import { createInputError, HttpError, parseInput } from '../../errors';
import { runWithFailureLimit } from '../../services/rateLimits';
import { lockAccount } from '../account/repository';
import { incrementConfigVersion } from '../gateway/configVersion';
import { saveAutoAnswerNumbers, saveSosContacts } from '../settings/repository';

const pendantReferenceSchema = z.object({ imei: imeiSchema, simNumber: z.string() });

/** Parses `body`, reading numbers in national format by the region of the pendant's SIM number. */
export async function parseClaimRequest(
  { database }: ServerContext,
  body: unknown,
): Promise<ClaimRequest> {
  const reference = pendantReferenceSchema.safeParse(body).data;
  const pendant = reference && (await findPendant(database, reference.imei));
  const simNumber = pendant?.simNumber ?? reference?.simNumber;
  const region = simNumber === undefined ? undefined : getPhoneRegion(simNumber);
  return parseInput(createClaimRequestSchema(region), body);
}

export async function claimDevice(
  context: ServerContext,
  accountId: string,
  claim: ClaimRequest,
): Promise<Device> {
  await runWithFailureLimit(context, { name: 'failedClaimsPerAccount', subject: accountId }, () =>
    assertClaimable(context.database, claim),
  );

  const { imei, simNumber, wearerName, timeZone, sosContact } = claim;
  if (sosContact.phone === simNumber)
    throw createInputError({ 'sosContact.phone': 'phone_is_device' });

  const now = context.clock.now();
  return runInTransaction(context.database, async (transaction) => {
    const owner = await lockAccount(transaction, accountId);
    // The unique index on `imei` decides between concurrent claims.
    const [device] = await transaction
      .insert(devices)
      .values({ imei, wearerName, timeZone })
      .onConflictDoNothing({ target: devices.imei })
      .returning({ deviceId: devices.id, deviceKey: devices.key });
    if (!device) throw createAlreadyClaimedError(imei);

    const { deviceId, deviceKey } = device;
    const autoAnswerPhones = [sosContact.phone, owner.phone].filter((phone) => phone !== null);
    const { unpairedAt } = getOnlyRow(
      await transaction.select().from(pendants).where(eq(pendants.imei, imei)),
    );
    await transaction.insert(deviceStates).values({ deviceKey, unpairedAt });
    await transaction
      .insert(memberships)
      .values({ deviceKey, accountId, role: 'owner', createdAt: now });
    await saveSosContacts(transaction, deviceKey, [sosContact]);
    await saveAutoAnswerNumbers(transaction, deviceKey, [...new Set(autoAnswerPhones)]);
    await incrementConfigVersion(transaction, deviceKey);
    return loadDevice(transaction, { accountId, deviceId }, now);
  });
}

export function unpairDevice(
  { database, clock }: ServerContext,
  access: DeviceAccess,
  { wearerName }: UnpairRequest,
): Promise<void> {
  return runAsOwner(database, access, async (transaction) => {
    const now = clock.now();
    const device = await loadDevice(transaction, access, now);
    if (!isSameName(wearerName, device.wearerName)) {
      throw new HttpError('wearer_name_mismatch', "wearerName does not match the device's wearer");
    }
    await deleteDevice(transaction, access.deviceKey, now);
  });
}

/**
 * Deletes the device with all the wearer's data, frees its IMEI and queues an empty config.
 * `transaction` must hold the device's lock.
 */
export async function deleteDevice(
  transaction: Transaction,
  deviceKey: number,
  now: Date,
): Promise<void> {
  await incrementConfigVersion(transaction, deviceKey);
  const { imei } = getOnlyRow(
    await transaction
      .delete(devices)
      .where(eq(devices.key, deviceKey))
      .returning({ imei: devices.imei }),
  );
  await transaction.update(pendants).set({ unpairedAt: now }).where(eq(pendants.imei, imei));
}

async function assertClaimable(
  database: Queryable,
  { imei, simNumber }: ClaimRequest,
): Promise<void> {
  const pendant = await findPendant(database, imei);
  if (pendant?.deviceId) throw createAlreadyClaimedError(imei);
  if (pendant?.simNumber !== simNumber) {
    throw new HttpError(
      'device_not_found',
      `No pendant has imei ${imei} and simNumber ${simNumber}`,
    );
  }
}

async function findPendant(
  database: Queryable,
  imei: string,
): Promise<{ simNumber: string; deviceId: string | null } | undefined> {
  const [pendant] = await database
    .select({ simNumber: pendants.simNumber, deviceId: devices.id })
    .from(pendants)
    .leftJoin(devices, eq(devices.imei, pendants.imei))
    .where(eq(pendants.imei, imei));
  return pendant;
}

function createAlreadyClaimedError(imei: string): HttpError {
  return new HttpError('device_already_claimed', `The pendant with imei ${imei} is already paired`);
}
