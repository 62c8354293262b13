import { z } from 'zod';

import { userRole } from '../../db/schema/users.js';
import { idSchema, timestampSchema } from '../../lib/schemas.js';
import { createNameSchema, nameSchema } from '../../lib/text.js';
import { isReservedUsername, MAX_USERNAME_LENGTH, USERNAME_PATTERN } from './username.js';

// The HTML pattern, unlike Zod's default, accepts intranet hosts without a dot and punycode top-level domains.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'Invalid email address');

export const displayNameSchema = nameSchema;

export const usernameSchema = createNameSchema(MAX_USERNAME_LENGTH)
  .overwrite((username) => username.replace(/^@/, ''))
  .refine(
    (username) => USERNAME_PATTERN.test(username),
    'Invalid username: expected letters and digits, with ".", "_" or "-" only between them',
  )
  .refine((username) => !isReservedUsername(username), 'Invalid username: the name is reserved');

export const userRoleSchema = z.enum(userRole.enumValues).meta({ id: 'UserRole' });

export const userSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    username: z.string(),
    email: z.string(),
    avatarFileId: idSchema.nullable(),
    role: userRoleSchema,
    active: z.boolean(),
    claimed: z.boolean().describe('False for an imported account, which cannot sign in until it is invited'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const updateProfileSchema = z.object({ displayName: displayNameSchema, username: usernameSchema }).partial();

export type User = z.infer<typeof userSchema>;
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;
