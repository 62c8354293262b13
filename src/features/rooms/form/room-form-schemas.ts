import { z } from 'zod';

import { nameSchema } from '../../../lib/account-schemas';

const MAX_TOPIC_LENGTH = 250;
export const MIN_TEAM_COUNT = 2;
const MAX_DIRECT_MEMBER_COUNT = 8;

export const roomDetailsSchema = z.object({
  name: nameSchema,
  topic: z.string().trim().max(MAX_TOPIC_LENGTH, `Use at most ${MAX_TOPIC_LENGTH} characters`),
});

export const newRoomSchema = roomDetailsSchema
  .extend({
    type: z.enum(['channel', 'group', 'crossTeam']),
    memberIds: z.array(z.string()),
    teamIds: z.array(z.string()),
  })
  .refine(({ type, teamIds }) => type !== 'crossTeam' || teamIds.length >= MIN_TEAM_COUNT, {
    path: ['teamIds'],
    error: 'Choose at least two teams',
  });

export type NewRoomValues = z.infer<typeof newRoomSchema>;

export const newDirectRoomSchema = z.object({
  otherUserIds: z
    .array(z.string())
    .min(1, 'Choose at least one person')
    .max(
      MAX_DIRECT_MEMBER_COUNT - 1,
      `A direct message holds up to ${MAX_DIRECT_MEMBER_COUNT} people, including you. For more, create a private group.`,
    ),
});

export const ROOM_FIELDS_BY_ERROR_CODE = { channel_name_taken: 'name' } as const;
