import { z } from 'zod';

import {
  createNullablePhoneSchema,
  currentPasswordSchema,
  emailSchema,
  idSchema,
  nameSchema,
  newPasswordSchema,
  oneTimeCodeSchema,
  timestampSchema,
} from './fields';

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  createdAt: timestampSchema,
  deletionRequestedAt: timestampSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: nameSchema.optional(),
  phone: createNullablePhoneSchema().optional(),
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

export const accountUpdateSchema = signUpRequestSchema.pick({ displayName: true, phone: true });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const accountDeletionRequestSchema = z.object({ password: currentPasswordSchema });
export type AccountDeletionRequest = z.infer<typeof accountDeletionRequestSchema>;
