import { isDeepStrictEqual } from 'node:util';

import { getPhoneRegion } from '@nearwell/shared';
import type {
  AutoAnswerNumber,
  AutoAnswerNumbersUpdate,
  SosContact,
  SosContactInput,
  SosContactsUpdate,
} from '@nearwell/shared';

import {
  saveAutoAnswerNumbers,
  saveSosContacts,
  selectAutoAnswerNumbers,
  selectSosContacts,
} from './repository';
import type { ServerContext } from '../../context';
import { createInputError } from '../../errors';
import { runAsOwner } from '../devices/deviceAccess';
import type { DeviceAccess } from '../devices/deviceAccess';
import { getDevice } from '../devices/service';
import { incrementConfigVersion } from '../gateway/configVersion';

/** Returns the region in which the pendant would dial a number in national format. */
export async function getSimRegion(
  context: ServerContext,
  access: DeviceAccess,
): Promise<string | undefined> {
  const { simNumber } = await getDevice(context, access);
  return getPhoneRegion(simNumber);
}

export async function listSosContacts(
  { database }: ServerContext,
  { deviceId, deviceKey }: DeviceAccess,
): Promise<SosContact[]> {
  return toSosContacts(deviceId, await selectSosContacts(database, deviceKey));
}

export async function replaceSosContacts(
  context: ServerContext,
  access: DeviceAccess,
  { items }: SosContactsUpdate,
): Promise<SosContact[]> {
  const { simNumber } = await getDevice(context, access);
  if (getPhones(items).includes(simNumber)) throw createInputError({ items: 'phone_is_device' });

  const { deviceId, deviceKey } = access;
  return runAsOwner(context.database, access, async (transaction) => {
    const previousItems = await selectSosContacts(transaction, deviceKey);
    await saveSosContacts(transaction, deviceKey, items);
    if (!hasSamePhones(previousItems, items)) await incrementConfigVersion(transaction, deviceKey);
    return toSosContacts(deviceId, items);
  });
}

export async function listAutoAnswerNumbers(
  { database }: ServerContext,
  { deviceId, deviceKey }: DeviceAccess,
): Promise<AutoAnswerNumber[]> {
  const rows = await selectAutoAnswerNumbers(database, deviceKey);
  return rows.map(({ phone }) => ({ deviceId, phone }));
}

export function replaceAutoAnswerNumbers(
  { database }: ServerContext,
  access: DeviceAccess,
  { items }: AutoAnswerNumbersUpdate,
): Promise<AutoAnswerNumber[]> {
  const { deviceId, deviceKey } = access;
  return runAsOwner(database, access, async (transaction) => {
    const previousItems = await selectAutoAnswerNumbers(transaction, deviceKey);
    await saveAutoAnswerNumbers(transaction, deviceKey, getPhones(items));
    if (!hasSamePhones(previousItems, items)) await incrementConfigVersion(transaction, deviceKey);
    return items.map(({ phone }) => ({ deviceId, phone }));
  });
}

function toSosContacts(deviceId: string, contacts: SosContactInput[]): SosContact[] {
  return contacts.map(({ name, phone }, index) => ({ deviceId, order: index + 1, name, phone }));
}

function getPhones(items: { phone: string }[]): string[] {
  return items.map((item) => item.phone);
}

function hasSamePhones(previousItems: { phone: string }[], items: { phone: string }[]): boolean {
  return isDeepStrictEqual(getPhones(previousItems), getPhones(items));
}
