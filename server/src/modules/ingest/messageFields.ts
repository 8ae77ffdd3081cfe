import {
  FIX_SOURCES,
  IMEI_LENGTH,
  imeiSchema,
  latitudeSchema,
  longitudeSchema,
  SECOND_MS,
} from '@nearwell/shared';
import { z } from 'zod';

export const MESSAGE_TYPES = [
  'pos',
  'sos',
  'fall',
  'fall_cancel',
  'battery',
  'heartbeat',
  'config_ack',
] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

/** PostgreSQL's `real` refuses both 1e-308 and 1e308. */
const ACCURACY_RANGE_M = { min: 0.1, max: 1_000_000 };
/** As seconds this is the year 5138, and as milliseconds 1973, so the unit is never in doubt. */
const MIN_UNIX_TIME_IN_MS = 1e11;

const isoTimeSchema = z
  .string()
  .trim()
  .toUpperCase()
  // Accepts a space in place of "T", and an offset without its colon.
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  // A time without an offset is invalid, because it could be in any time zone.
  .pipe(z.iso.datetime({ offset: true }));

const unixTimeSchema = acceptNumericText(z.number()).transform((time) =>
  time < MIN_UNIX_TIME_IN_MS ? time * SECOND_MS : time,
);

const fieldSchemas = {
  imei: dropInvalid(z.preprocess(restoreImeiText, imeiSchema)),
  type: dropInvalid(z.preprocess(normalizeKeyword, z.enum(MESSAGE_TYPES))),
  at: dropInvalid(z.union([isoTimeSchema, unixTimeSchema]).pipe(z.coerce.date())),
  lat: dropInvalid(acceptNumericText(latitudeSchema)),
  lng: dropInvalid(acceptNumericText(longitudeSchema)),
  acc: dropInvalid(acceptNumericText(z.number().positive()).transform(clampAccuracy)),
  src: dropInvalid(z.preprocess(normalizeKeyword, z.enum(FIX_SOURCES))),
  moving: dropInvalid(z.union([z.boolean(), z.preprocess(normalizeKeyword, z.stringbool())])),
  // Rounding down keeps 19.6 below the threshold of 20.
  bat: dropInvalid(acceptNumericText(z.number().min(0).max(100)).transform(Math.floor)),
  configVersion: dropInvalid(acceptNumericText(z.int32().nonnegative())),
};

/** Parses each field of a gateway message, in every spelling that has only one meaning. */
export const messageFieldsSchema = z.compile(z.object(fieldSchemas));
export type MessageFields = z.infer<typeof messageFieldsSchema>;

function dropInvalid<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return schema.optional().catch(undefined);
}

/** Unlike z.coerce.number(), does not read null, "" or true as a number. */
function acceptNumericText(schema: z.ZodType<number>): z.ZodType<number> {
  const parseNumericText = (value: unknown): unknown =>
    typeof value === 'string' && /^[+-]?\d+(\.\d+)?$/.test(value.trim()) ? Number(value) : value;
  return z.preprocess(parseNumericText, schema);
}

/** A JSON number has lost the IMEI's leading zeros. */
function restoreImeiText(value: unknown): unknown {
  return typeof value === 'number' ? String(value).padStart(IMEI_LENGTH, '0') : value;
}

function normalizeKeyword(value: unknown): unknown {
  if (typeof value !== 'string' && typeof value !== 'number') return value;
  return String(value)
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function clampAccuracy(accuracyM: number): number {
  return Math.min(Math.max(accuracyM, ACCURACY_RANGE_M.min), ACCURACY_RANGE_M.max);
}
