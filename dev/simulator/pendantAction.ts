import { z } from 'zod';

export const pendantActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['sos', 'fall', 'fall_cancel']) }),
  z.object({ type: z.enum(['walk_out', 'walk_home', 'stroll', 'go_silent', 'resume']) }),
  z.object({ type: z.literal('set_battery'), batteryPct: z.int().min(0).max(100) }),
]);
export type PendantAction = z.infer<typeof pendantActionSchema>;
