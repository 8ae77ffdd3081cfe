import { z } from 'zod';

import { INACTIVITY_RANGE_MIN, OUT_OF_ZONE_RANGE_MIN } from '../limits';
import { DAY_MIN } from '../time';
import { idSchema, timestampSchema } from './fields';
import { reportAs } from './validation';

/** A time of day in the device's time zone. "8:00" parses to "08:00". */
const timeOfDaySchema = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, { ...reportAs('time_invalid'), abort: true })
  .overwrite((time) => time.padStart(5, '0'));

const outOfZoneFieldsSchema = z.object({
  type: z.literal('out_of_zone'),
  zoneIds: z.array(idSchema).min(1, reportAs('zones_required')),
  minutes: z
    .int(reportAs('out_of_zone_minutes'))
    .min(OUT_OF_ZONE_RANGE_MIN.min, reportAs('out_of_zone_minutes'))
    .max(OUT_OF_ZONE_RANGE_MIN.max, reportAs('out_of_zone_minutes')),
  enabled: z.boolean(),
});

const inactivityFieldsSchema = z.object({
  type: z.literal('inactivity'),
  minutes: z
    .int(reportAs('inactivity_minutes'))
    .min(INACTIVITY_RANGE_MIN.min, reportAs('inactivity_minutes'))
    .max(INACTIVITY_RANGE_MIN.max, reportAs('inactivity_minutes')),
  activeFrom: timeOfDaySchema.nullable(),
  activeTo: timeOfDaySchema.nullable(),
  enabled: z.boolean(),
});

export const outOfZoneRuleInputSchema = outOfZoneFieldsSchema.extend({
  enabled: z.boolean().default(true),
});
export type OutOfZoneRuleInput = z.infer<typeof outOfZoneRuleInputSchema>;

export const inactivityRuleInputSchema = inactivityFieldsSchema
  .extend({
    activeFrom: timeOfDaySchema.nullable().default(null),
    activeTo: timeOfDaySchema.nullable().default(null),
    enabled: z.boolean().default(true),
  })
  .refine(hasValidActiveHours, { ...reportAs('active_hours_invalid'), path: ['activeTo'] })
  .refine(fitsActiveHours, { ...reportAs('inactivity_exceeds_hours'), path: ['minutes'] });
export type InactivityRuleInput = z.infer<typeof inactivityRuleInputSchema>;

export const ruleInputSchema = z.discriminatedUnion('type', [
  outOfZoneRuleInputSchema,
  inactivityRuleInputSchema,
]);
export type RuleInput = z.infer<typeof ruleInputSchema>;

export const outOfZoneRuleUpdateSchema = outOfZoneFieldsSchema.partial();
export const inactivityRuleUpdateSchema = inactivityFieldsSchema.partial();
export type RuleUpdate = Partial<OutOfZoneRuleInput> | Partial<InactivityRuleInput>;

const storedRuleShape = { id: idSchema, deviceId: idSchema, firedAt: timestampSchema.nullable() };

const outOfZoneRuleSchema = outOfZoneFieldsSchema.extend({
  ...storedRuleShape,
  /** Empty once all its zones are deleted, which also disables the rule. */
  zoneIds: z.array(idSchema),
  outsideSince: timestampSchema.nullable(),
});
export type OutOfZoneRule = z.infer<typeof outOfZoneRuleSchema>;

const inactivityRuleSchema = inactivityFieldsSchema.extend(storedRuleShape);
export type InactivityRule = z.infer<typeof inactivityRuleSchema>;

export const ruleSchema = z.discriminatedUnion('type', [outOfZoneRuleSchema, inactivityRuleSchema]);
export type Rule = z.infer<typeof ruleSchema>;

type InactivityFields = z.infer<typeof inactivityFieldsSchema>;

function hasValidActiveHours({ activeFrom, activeTo }: InactivityFields): boolean {
  if (activeFrom === null || activeTo === null) return activeFrom === activeTo;
  return activeFrom !== activeTo;
}

/** The count restarts when the active hours begin, so a longer window could never elapse. */
function fitsActiveHours({ minutes, activeFrom, activeTo }: InactivityFields): boolean {
  if (activeFrom === null || activeTo === null || activeFrom === activeTo) return true;
  const spanMin = getMinuteOfDay(activeTo) - getMinuteOfDay(activeFrom);
  return minutes < (spanMin + DAY_MIN) % DAY_MIN;
}

/** Converts "HH:mm" to the minutes since midnight. */
export function getMinuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}
