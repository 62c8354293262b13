import { z } from 'zod';

import { idListSchema, idParamsSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { createTextSchema, nameSchema } from '../../lib/text.js';
import { messageSchema } from '../messages/schemas.js';
import { roomRoleSchema, roomSchema, roomTypeSchema } from '../rooms/schemas.js';
import { MAX_RETENTION_DAYS } from '../workspace/schemas.js';

export const MAX_BADGE_COUNT = 100;
export const MAX_PREVIEW_LENGTH = 200;
export const MAX_TOPIC_LENGTH = 250;

const topicSchema = createTextSchema({ min: 0, max: MAX_TOPIC_LENGTH }).nullish();

const messagePreviewSchema = messageSchema
  .pick({
    id: true,
    sequence: true,
    senderKind: true,
    senderId: true,
    senderName: true,
    plainText: true,
    attachmentIds: true,
    createdAt: true,
  })
  .meta({ id: 'MessagePreview', description: `\`plainText\` is cut to ${MAX_PREVIEW_LENGTH} code points` });

export const roomListEntrySchema = roomSchema
  .extend({
    role: roomRoleSchema,
    muted: z.boolean(),
    unreadCount: z
      .int()
      .describe(`Other senders' top-level messages after the read marker, at most ${MAX_BADGE_COUNT}`),
    mentionCount: z.int().describe(`Unread mentions, including those in threads, at most ${MAX_BADGE_COUNT}`),
    threadMentionCount: z.int().describe('The part of `mentionCount` that only reading the threads clears'),
    lastMessage: messagePreviewSchema.nullable().describe('The newest undeleted top-level message that is no notice'),
    lastSequence: z.int(),
    lastReadSequence: z.int(),
    lastReadAt: timestampSchema,
  })
  .meta({ id: 'RoomListEntry' });

export const createRoomSchema = z.object({
  type: roomTypeSchema,
  name: nameSchema.optional().describe('Required unless `type` is `direct`'),
  topic: topicSchema,
  memberIds: idListSchema.optional().describe('The caller is always a member'),
  teamIds: idListSchema.optional().describe('At least two if `type` is `crossTeam`; otherwise none'),
});

export const updateRoomSchema = z.object({
  name: nameSchema.optional(),
  topic: topicSchema,
  archived: z.boolean().optional(),
  retentionDays: z.int().min(1).max(MAX_RETENTION_DAYS).nullish().describe('null keeps messages forever'),
  inheritsRetention: z.boolean().optional().describe("true returns to the workspace's default"),
});

export const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const setRoomMemberSchema = z.object({ role: roomRoleSchema.optional() }).nullish();

export const addRoomMembersSchema = z.object({ userIds: idListSchema.min(1) });

export const removeRoomMemberQuerySchema = z.object({
  successorId: idSchema.optional().describe('A member who becomes an owner first. The last owner must name one.'),
});

export type RoomListEntry = z.infer<typeof roomListEntrySchema>;
export type CreateRoomInput = z.infer<typeof createRoomSchema>;
export type UpdateRoomInput = z.infer<typeof updateRoomSchema>;
