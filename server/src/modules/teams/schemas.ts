import { z } from 'zod';

import { idSchema, timestampSchema } from '../../lib/schemas.js';
import { nameSchema } from '../../lib/text.js';

export const MAX_TEAM_SIZE = 5000;

const memberIdsSchema = z
  .array(idSchema)
  .max(MAX_TEAM_SIZE)
  .overwrite((memberIds) => [...new Set(memberIds)]);

export const teamSchema = z
  .object({ id: idSchema, name: z.string(), memberIds: z.array(idSchema), createdAt: timestampSchema })
  .meta({ id: 'Team' });

export const createTeamSchema = z.object({ name: nameSchema, memberIds: memberIdsSchema.default([]) });

export const updateTeamSchema = z
  .object({
    name: nameSchema,
    memberIds: memberIdsSchema.describe('Replaces the whole member list'),
    addedMemberIds: memberIdsSchema.describe('Added to the member list, so that concurrent changes all apply'),
    removedMemberIds: memberIdsSchema.describe('Removed from the member list, after any addition'),
  })
  .partial();

export type Team = z.infer<typeof teamSchema>;
export type CreateTeamInput = z.infer<typeof createTeamSchema>;
export type UpdateTeamInput = z.infer<typeof updateTeamSchema>;
