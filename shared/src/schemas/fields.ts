import { z } from 'zod';

import {
  EMERGENCY_NOTES_MAX_LENGTH,
  IMEI_LENGTH,
  NAME_MAX_LENGTH,
  ONE_TIME_CODE_LENGTH,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_LENGTH,
  ZONE_NAME_MAX_LENGTH,
} from '../limits';
import { normalizePhone, normalizeSimNumber } from '../phone';
import { reportAs } from './validation';
import type { ValidationCode } from './validation';

const EMAIL_MAX_LENGTH = 254;

/** Lower case, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

// PostgreSQL rejects NUL in text, and unpaired surrogates in JSON.
const singleLineTextSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, reportAs('text_invalid'))
  .min(1, reportAs('required'));

export const nameSchema = singleLineTextSchema.max(NAME_MAX_LENGTH, reportAs('name_too_long'));

export const zoneNameSchema = singleLineTextSchema.max(
  ZONE_NAME_MAX_LENGTH,
  reportAs('zone_name_too_long'),
);

export const emergencyNotesSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n'))
  .trim()
  .normalize('NFC')
  .regex(/^(?:[\n\t]|[^\p{Cc}\p{Cs}])*$/u, reportAs('text_invalid'))
  .max(EMERGENCY_NOTES_MAX_LENGTH, reportAs('notes_too_long'));

export const emailSchema = z
  .string()
  .toLowerCase()
  .overwrite(extractEmailAddress)
  .min(1, reportAs('required'))
  .max(EMAIL_MAX_LENGTH, reportAs('email_invalid'))
  .pipe(z.email(reportAs('email_invalid')));

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_MIN_LENGTH, reportAs('password_too_short'))
  .refine(fitsPasswordLimit, reportAs('password_too_long'));

export const currentPasswordSchema = z
  .string()
  .min(1, reportAs('required'))
  .refine(fitsPasswordLimit, reportAs('password_too_long'));

export const imeiSchema = createDigitsSchema(IMEI_LENGTH, 'imei_invalid');
export const oneTimeCodeSchema = createDigitsSchema(ONE_TIME_CODE_LENGTH, 'code_invalid');

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isIanaTimeZone, 'must be an IANA time zone, such as Europe/Madrid');

/** `region` (ISO 3166-1 alpha-2) is the country assumed for a number in national format. */
export function createPhoneSchema(region?: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => normalizePhone(text, region))
    .pipe(z.string(reportAs('phone_invalid')));
}

/** Like `createPhoneSchema`, and parses null or blank text to null. */
export function createNullablePhoneSchema(
  region?: string,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .nullable()
    .transform((text) => (text === '' ? null : text))
    .pipe(createPhoneSchema(region).nullable());
}

export function createSimNumberSchema(region?: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => normalizeSimNumber(text, region))
    .pipe(z.string(reportAs('phone_invalid')));
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<{ items: Item[] }> {
  return z.object({ items: z.array(itemSchema) });
}

function createDigitsSchema(digitCount: number, code: ValidationCode): z.ZodString {
  return z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s/\p{Pd}\p{Cf}]/gu, ''))
    .regex(new RegExp(`^\\d{${digitCount}}$`), reportAs(code));
}

function fitsPasswordLimit(password: string): boolean {
  return new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES;
}

function isIanaTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Newer engines also accept a UTC offset such as "+01:00", which has no daylight saving rules.
  return /^[A-Za-z]/.test(timeZone);
}

/** Mail and contact apps copy an address as "Name <address>", as a link, or with direction marks. */
function extractEmailAddress(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '');
}
