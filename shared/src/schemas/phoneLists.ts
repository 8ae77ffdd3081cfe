import { z } from 'zod';

import { SOS_CONTACT_MAX_COUNT } from '../limits';
import { createPhoneSchema, idSchema, nameSchema } from './fields';
import { reportAs } from './validation';

export const sosContactSchema = z.object({
  deviceId: idSchema,
  /** The call order, from 1. */
  order: z.int(),
  name: z.string(),
  phone: z.string(),
});
export type SosContact = z.infer<typeof sosContactSchema>;
export type SosContactInput = Pick<SosContact, 'name' | 'phone'>;

export interface SosContactsUpdate {
  items: SosContactInput[];
}

export const autoAnswerNumberSchema = z.object({ deviceId: idSchema, phone: z.string() });
export type AutoAnswerNumber = z.infer<typeof autoAnswerNumberSchema>;

export interface AutoAnswerNumbersUpdate {
  items: { phone: string }[];
}

export function createSosContactInputSchema(
  region?: string,
): z.ZodType<SosContactInput, SosContactInput> {
  return z.object({ name: nameSchema, phone: createPhoneSchema(region) });
}

export function createSosContactsUpdateSchema(region?: string): z.ZodType<SosContactsUpdate> {
  return z.object({
    items: z
      .array(createSosContactInputSchema(region))
      .min(1, reportAs('sos_contact_count'))
      .max(SOS_CONTACT_MAX_COUNT, reportAs('sos_contact_count'))
      .refine(hasUniquePhones, reportAs('phone_duplicate')),
  });
}

export function createAutoAnswerNumbersUpdateSchema(
  region?: string,
): z.ZodType<AutoAnswerNumbersUpdate> {
  return z.object({
    items: z
      .array(z.object({ phone: createPhoneSchema(region) }))
      .refine(hasUniquePhones, reportAs('phone_duplicate')),
  });
}

function hasUniquePhones(items: { phone: string }[]): boolean {
  return new Set(items.map((item) => item.phone)).size === items.length;
}
