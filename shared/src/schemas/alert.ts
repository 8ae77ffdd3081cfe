import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { positionDescriptionSchema } from './position';

export const EMERGENCY_TYPES = ['sos', 'fall'] as const;
export type EmergencyType = (typeof EMERGENCY_TYPES)[number];

export const ALWAYS_ON_ALERT_TYPES = [...EMERGENCY_TYPES, 'battery'] as const;

export const ALERT_TYPES = [
  ...ALWAYS_ON_ALERT_TYPES,
  'zone_entry',
  'zone_exit',
  'out_of_zone',
  'inactivity',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const ALERT_STATES = ['pending', 'open', 'cancelled', 'acknowledged'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export function isEmergencyType(type: string): type is EmergencyType {
  return EMERGENCY_TYPES.some((emergencyType) => emergencyType === type);
}

const alertEventSchema = z.object({
  type: z.enum([
    /** The alert's cause occurred. */
    'raised',
    /** A pending fall reached its deadline. */
    'opened',
    /** The push channel accepted a push for the caregivers in `names`. */
    'sent',
    /** The SOS button was pressed again. */
    'repeated',
    'reminded',
    'cancelled',
    /** A `fall_cancel` arrived after the deadline. */
    'late_cancel',
    'acknowledged',
  ]),
  at: timestampSchema,
  /** The display names of the caregivers that a "sent" or "acknowledged" event refers to. */
  names: z.array(z.string()),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const alertSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  wearerName: z.string(),
  type: z.enum(ALERT_TYPES),
  state: z.enum(ALERT_STATES),
  /** The zone or rule that raised the alert. It may since have been deleted. */
  refId: idSchema.nullable(),
  createdAt: timestampSchema,
  /** When it happened on the device; earlier than `createdAt` for a delayed message. */
  occurredAt: timestampSchema,
  /** When a fall opens unless it is cancelled; null for other types. */
  fallDeadlineAt: timestampSchema.nullable(),

  /** The position fields are all null when the device had no fix. `fixAt` gives the fix's age. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  fixAt: timestampSchema.nullable(),
  positionDescription: positionDescriptionSchema.nullable(),
  batteryPct: z.int().nullable(),
  /** The zone of an entry or exit, or the zones of an out-of-zone rule, as named at the time. */
  zoneNames: z.array(z.string()),
  /** The `minutes` of the rule that raised the alert. */
  ruleMinutes: z.int().nullable(),

  ackAt: timestampSchema.nullable(),
  /** The `ackBy` fields are null again once that account is deleted. */
  ackBy: idSchema.nullable(),
  ackByName: z.string().nullable(),
  /** Also null once the account is no longer a caregiver of the device. */
  ackByPhone: z.string().nullable(),
  /** Oldest first. An event type from a later server is dropped, so that the alert still shows. */
  events: z
    .array(alertEventSchema.nullable().catch(null))
    .transform((events) => events.filter((event) => event !== null)),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = z.object({
  items: z.array(alertSchema),
  nextCursor: z.string().nullable(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;
