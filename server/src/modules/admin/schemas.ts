import { z } from 'zod';

import { userRoleSchema } from '../users/schemas.js';

export const updateUserSchema = z.object({ role: userRoleSchema, active: z.boolean() }).partial();

export type UpdateUserInput = z.infer<typeof updateUserSchema>;
