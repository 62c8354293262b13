import { z } from 'zod';

import { signInMethod } from '../../db/schema/sessions.js';
import { idSchema, timestampSchema } from '../../lib/schemas.js';
import { createTextSchema } from '../../lib/text.js';
import { displayNameSchema, emailSchema, usernameSchema, userRoleSchema, userSchema } from '../users/schemas.js';

const MAX_PASSWORD_LENGTH = 256;

export const newPasswordSchema = createTextSchema({ min: 10, max: MAX_PASSWORD_LENGTH, trim: false });

const existingPasswordSchema = createTextSchema({ max: MAX_PASSWORD_LENGTH, trim: false });

const deviceNameSchema = createTextSchema({ min: 0, max: 200 }).optional().describe("Shown in the user's device list");

export const logInSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
  deviceName: deviceNameSchema,
});

export const signInResultSchema = z
  .object({ token: z.string(), expiresAt: timestampSchema, user: userSchema })
  .meta({ id: 'SignInResult' });

export const requestMagicLinkSchema = z.object({ email: emailSchema });

export const verifyMagicCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'Invalid code: expected 8 digits'),
  deviceName: deviceNameSchema,
});

export const sessionExpirySchema = z.object({ expiresAt: timestampSchema });

export const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    signInMethod: z.enum(signInMethod.enumValues),
    createdAt: timestampSchema,
    lastActiveAt: timestampSchema.describe('The time of the last refresh, which the app makes at most daily'),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Session' });

export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema.optional().describe('Required unless the session began with a magic link'),
  newPassword: newPasswordSchema,
});

export const createInvitationSchema = z.object({ email: emailSchema, role: userRoleSchema.default('member') });

export const invitationSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: userRoleSchema,
    invitedBy: idSchema.nullable().describe('Null if the operator issued it'),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });

export const issuedInvitationSchema = invitationSchema
  .extend({
    code: z.string().nullable().describe('Null for an imported account, whose invitation is only mailed'),
    url: z.string().nullable().describe('Null if `code` is null'),
    isMailed: z.boolean().describe('False if mail is not configured, `email` is a placeholder or sending failed'),
  })
  .meta({ id: 'IssuedInvitation' });

export const invitationCodeSchema = z.object({ code: createTextSchema({ max: 100 }) });

export const invitationPreviewSchema = z
  .object({
    email: z.string(),
    username: z.string().describe('The username that accepting assigns by default'),
    inviterName: z.string().nullable().describe('Null if the operator issued the invitation'),
    workspaceName: z.string(),
  })
  .meta({ id: 'InvitationPreview' });

export const acceptInvitationSchema = invitationCodeSchema.extend({
  displayName: displayNameSchema,
  password: newPasswordSchema,
  username: usernameSchema.optional(),
  deviceName: deviceNameSchema,
});

export type LogInInput = z.infer<typeof logInSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
export type VerifyMagicCodeInput = z.infer<typeof verifyMagicCodeSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
export type CreateInvitationInput = z.infer<typeof createInvitationSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type IssuedInvitation = z.infer<typeof issuedInvitationSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type AcceptInvitationInput = z.infer<typeof acceptInvitationSchema>;
