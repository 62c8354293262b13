import { z } from 'zod';

import { roomRole, roomType } from '../../db/schema/rooms.js';
import { timestampSchema } from '../../lib/schemas.js';

export const roomTypeSchema = z.enum(roomType.enumValues).meta({ id: 'RoomType' });

export const roomRoleSchema = z.enum(roomRole.enumValues).meta({ id: 'RoomRole' });

export const roomSchema = z
  .object({
    id: z.uuid(),
    type: roomTypeSchema,
    name: z.string().nullable().describe('null for a direct room'),
    topic: z.string().nullable(),
    directMemberIds: z.array(z.uuid()).describe('Empty unless the room is direct'),
    teamIds: z.array(z.uuid()).describe('Empty unless the room is cross-team'),
    memberCount: z.int(),
    inheritsRetention: z.boolean().describe("Whether the workspace's default applies instead of `retentionDays`"),
    retentionDays: z.int().nullable().describe('null keeps messages forever'),
    archived: z.boolean(),
    createdBy: z.uuid(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Room' });

export const channelSchema = roomSchema.extend({ isMember: z.boolean() }).meta({ id: 'Channel' });

export const roomMemberSchema = z
  .object({ roomId: z.uuid(), userId: z.uuid(), role: roomRoleSchema, joinedAt: timestampSchema })
  .meta({ id: 'RoomMember' });

export const roomPreferencesSchema = z.object({ muted: z.boolean() }).meta({ id: 'RoomPreferences' });

export type Room = z.infer<typeof roomSchema>;
export type Channel = z.infer<typeof channelSchema>;
export type RoomMember = z.infer<typeof roomMemberSchema>;
export type RoomPreferences = z.infer<typeof roomPreferencesSchema>;
