import { z } from 'zod';

import { emailSchema, idSchema, oneTimeCodeSchema, timestampSchema } from './fields';

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const membershipSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active']),
  /** The invited address; for an active caregiver, the account's email. */
  invitedEmail: z.string(),
  /** Null for an active caregiver. */
  inviteExpiresAt: timestampSchema.nullable(),
  /** `accountId`, `displayName` and `phone` are null while the status is "invited". */
  accountId: idSchema.nullable(),
  displayName: z.string().nullable(),
  phone: z.string().nullable(),
  /** Whether a phone of the account permits notifications, and the server can send to it. */
  receivesPushes: z.boolean(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const inviteRequestSchema = z.object({ email: emailSchema });
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const inviteAcceptanceSchema = z.object({ code: oneTimeCodeSchema });
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;

export const transferRequestSchema = z.object({ accountId: idSchema });
export type TransferRequest = z.infer<typeof transferRequestSchema>;
