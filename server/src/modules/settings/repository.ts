import type { SosContactInput } from '@nearwell/shared';
import { and, eq, isNull } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database';
import { autoAnswerNumbers, sosContacts } from '../../db/schema';
import { selectCaregivers } from '../members/repository';

export function selectSosContacts(
  database: Queryable,
  deviceKey: number,
): Promise<(typeof sosContacts.$inferSelect)[]> {
  return database
    .select()
    .from(sosContacts)
    .where(eq(sosContacts.deviceKey, deviceKey))
    .orderBy(sosContacts.callOrder);
}

/** Replaces the device's SOS list with `contacts`, which are in call order. */
export async function saveSosContacts(
  transaction: Transaction,
  deviceKey: number,
  contacts: SosContactInput[],
): Promise<void> {
  await transaction.delete(sosContacts).where(eq(sosContacts.deviceKey, deviceKey));
  await transaction
    .insert(sosContacts)
    .values(contacts.map((contact, index) => ({ ...contact, deviceKey, callOrder: index + 1 })));
}

export function selectAutoAnswerNumbers(
  database: Queryable,
  deviceKey: number,
): Promise<(typeof autoAnswerNumbers.$inferSelect)[]> {
  return database
    .select()
    .from(autoAnswerNumbers)
    .where(eq(autoAnswerNumbers.deviceKey, deviceKey))
    .orderBy(autoAnswerNumbers.listIndex);
}

/**
 * Replaces the device's auto-answer list, and links each number to the caregiver whose phone it is.
 * An existing link is kept, so that a caregiver cannot detach a number by editing their profile.
 */
export async function saveAutoAnswerNumbers(
  transaction: Transaction,
  deviceKey: number,
  phones: string[],
): Promise<void> {
  const previousRows = await transaction
    .delete(autoAnswerNumbers)
    .where(eq(autoAnswerNumbers.deviceKey, deviceKey))
    .returning();
  if (phones.length === 0) return;

  const caregivers = await selectCaregivers(transaction, deviceKey);
  const previousLinks = new Map(previousRows.map((row) => [row.phone, row.membershipId]));
  const rows = phones.map((phone, listIndex) => {
    const caregiver = caregivers.find((candidate) => candidate.phone === phone);
    const membershipId = previousLinks.get(phone) ?? caregiver?.membershipId ?? null;
    return { deviceKey, phone, listIndex, membershipId };
  });
  await transaction.insert(autoAnswerNumbers).values(rows);
}

/** Links `phone` to a caregiver, if it was on the list before it was known to be theirs. */
export async function linkAutoAnswerNumber(
  transaction: Transaction,
  membership: { id: string; deviceKey: number },
  phone: string,
): Promise<void> {
  // Otherwise a caregiver could link every number of the list by editing their profile repeatedly.
  const isLinkedToCaregiver = eq(autoAnswerNumbers.membershipId, membership.id);
  if ((await transaction.$count(autoAnswerNumbers, isLinkedToCaregiver)) > 0) return;

  await transaction
    .update(autoAnswerNumbers)
    .set({ membershipId: membership.id })
    .where(
      and(
        eq(autoAnswerNumbers.deviceKey, membership.deviceKey),
        eq(autoAnswerNumbers.phone, phone),
        isNull(autoAnswerNumbers.membershipId),
      ),
    );
}
