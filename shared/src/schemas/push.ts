import { z } from 'zod';

import { ALERT_TYPES } from './alert';

export const PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PLATFORMS)[number];

/** Android fixes a channel's sound and importance at creation, so a change needs a new version. */
export const EMERGENCY_CHANNEL_ID = 'emergency_v1';
export const ROUTINE_CHANNEL_ID = 'routine_v1';
/** The alarm sound that is bundled with the app. */
export const EMERGENCY_SOUND_FILE = 'sos.wav';

export const pushTokenRequestSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'must have 1 to 1024 visible ASCII characters'),
  platform: z.enum(PLATFORMS),
  /** A language tag such as "es-ES". */
  locale: z.string().max(35).optional(),
  allowsCriticalAlerts: z.boolean().optional(),
  /** False while the phone's settings block emergency notifications. The default is true. */
  isPermitted: z.boolean().optional(),
});
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;

export const pushTokenResponseSchema = z.object({ isDeliverable: z.boolean() });
export type PushTokenResponse = z.infer<typeof pushTokenResponseSchema>;

export const PUSH_TYPES = [...ALERT_TYPES, 'acknowledged', 'device_offline', 'test'] as const;
export type PushType = (typeof PUSH_TYPES)[number];

export const pushDataSchema = z.object({
  /** The same for every attempt of one delivery, so that the app can drop repeats. */
  deliveryId: z.string(),
  type: z.enum(PUSH_TYPES),
  deviceId: z.string().optional(),
  alertId: z.string().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
