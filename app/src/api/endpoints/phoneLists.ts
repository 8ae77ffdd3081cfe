import { autoAnswerNumberSchema, createListSchema, sosContactSchema } from '@nearwell/shared';
import type { SosContactInput } from '@nearwell/shared';
import type { z } from 'zod';

import { requestJson } from '../httpClient';

/** `phone` is unique within a list, so it identifies the entry. */
export interface PhoneEntry {
  phone: string;
}

/** One of a device's lists of phone numbers. The server replaces a list as a whole. */
export interface PhoneList<Entry extends PhoneEntry> {
  path: string;
  entrySchema: z.ZodType<Entry>;
}

/** In call order. Only the owner can read it. */
export const SOS_LIST: PhoneList<SosContactInput> = {
  path: 'sos-contacts',
  entrySchema: sosContactSchema.pick({ name: true, phone: true }),
};

export const AUTO_ANSWER_LIST: PhoneList<PhoneEntry> = {
  path: 'auto-answer-numbers',
  entrySchema: autoAnswerNumberSchema.pick({ phone: true }),
};

export async function getPhoneList<Entry extends PhoneEntry>(
  deviceId: string,
  { path, entrySchema }: PhoneList<Entry>,
  signal?: AbortSignal,
): Promise<Entry[]> {
  const { items } = await requestJson(createListSchema(entrySchema), {
    url: `/devices/${deviceId}/${path}`,
    signal,
  });
  return items;
}

export async function replacePhoneList<Entry extends PhoneEntry>(
  deviceId: string,
  { path, entrySchema }: PhoneList<Entry>,
  entries: Entry[],
): Promise<Entry[]> {
  const { items } = await requestJson(createListSchema(entrySchema), {
    method: 'PUT',
    url: `/devices/${deviceId}/${path}`,
    data: { items: entries },
  });
  return items;
}
