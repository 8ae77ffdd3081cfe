import { z } from 'zod';

import { POSITION_INTERVALS_MIN } from '../limits';
import {
  createSimNumberSchema,
  emergencyNotesSchema,
  idSchema,
  imeiSchema,
  nameSchema,
  timestampSchema,
  timeZoneSchema,
} from './fields';
import { ROLES } from './membership';
import { createSosContactInputSchema } from './phoneLists';
import type { SosContactInput } from './phoneLists';
import { fixSchema, positionDescriptionSchema } from './position';

export const positionIntervalSchema = z.literal(POSITION_INTERVALS_MIN);
export type PositionIntervalMin = z.infer<typeof positionIntervalSchema>;

/** A paired pendant, as one of its caregivers sees it. */
export const deviceSchema = z.object({
  id: idSchema,
  imei: z.string(),
  simNumber: z.string(),
  ownerId: idSchema,
  /** The role of the requesting account. */
  role: z.enum(ROLES),
  wearerName: z.string(),
  /** Relative to the API's base URL. It changes whenever the photo does. */
  wearerPhotoUrl: z.string().nullable(),
  timeZone: z.string(),
  emergencyNotes: z.string(),
  positionIntervalMin: positionIntervalSchema,
  configVersion: z.int(),
  /** When the pendant confirmed `configVersion`; null while it has not. */
  firmwareAckAt: timestampSchema.nullable(),
  /** In call order. */
  sosContactNames: z.array(z.string()),
  /** Whether the requesting account's phone is on the auto-answer list. */
  autoAnswersCaller: z.boolean(),
  batteryPct: z.int().nullable(),
  online: z.boolean(),
  /** The receipt time of the latest message; null when the pendant has never reported. */
  lastSeenAt: timestampSchema.nullable(),
  lastFixAt: timestampSchema.nullable(),
  lastFix: fixSchema.nullable(),
  /** Describes `lastFix`. */
  positionDescription: positionDescriptionSchema.nullable(),
  /** When the wearer entered the zone of an "in_zone" description; null when no entry was seen. */
  inZoneSince: timestampSchema.nullable(),
  /** Alerts in the state "open". */
  openAlertCount: z.int(),
});
export type Device = z.infer<typeof deviceSchema>;

export const latestResponseSchema = z.object({
  serverTime: timestampSchema,
  device: deviceSchema,
  fix: fixSchema.nullable(),
});
export type LatestResponse = z.infer<typeof latestResponseSchema>;

export interface ClaimRequest {
  imei: string;
  simNumber: string;
  wearerName: string;
  timeZone: string;
  sosContact: SosContactInput;
}

export function createClaimRequestSchema(region?: string): z.ZodType<ClaimRequest, ClaimRequest> {
  return z.object({
    imei: imeiSchema,
    simNumber: createSimNumberSchema(region),
    wearerName: nameSchema,
    timeZone: timeZoneSchema,
    sosContact: createSosContactInputSchema(region),
  });
}

export const deviceUpdateSchema = z
  .object({
    wearerName: nameSchema,
    timeZone: timeZoneSchema,
    positionIntervalMin: positionIntervalSchema,
    emergencyNotes: emergencyNotesSchema,
  })
  .partial();
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;

export const unpairRequestSchema = z.object({ wearerName: nameSchema });
export type UnpairRequest = z.infer<typeof unpairRequestSchema>;
