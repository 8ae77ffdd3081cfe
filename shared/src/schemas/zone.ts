import { z } from 'zod';

import { ZONE_RADIUS_RANGE_M } from '../limits';
import { idSchema, latitudeSchema, longitudeSchema, zoneNameSchema } from './fields';

export const zoneInputSchema = z.object({
  name: zoneNameSchema,
  centerLat: latitudeSchema,
  centerLng: longitudeSchema,
  radiusM: z.int().min(ZONE_RADIUS_RANGE_M.min).max(ZONE_RADIUS_RANGE_M.max),
  notifyEntry: z.boolean(),
  notifyExit: z.boolean(),
});
export type ZoneInput = z.infer<typeof zoneInputSchema>;

export const zoneUpdateSchema = zoneInputSchema.partial();
export type ZoneUpdate = z.infer<typeof zoneUpdateSchema>;

export const zoneSchema = zoneInputSchema.extend({
  id: idSchema,
  deviceId: idSchema,
  /** Null until a fix that is accurate enough for this zone sets the state. */
  lastInside: z.boolean().nullable(),
});
export type Zone = z.infer<typeof zoneSchema>;
