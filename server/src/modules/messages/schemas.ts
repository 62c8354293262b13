import { z } from 'zod';

import { senderKind } from '../../db/schema/messages.js';
import { createListSchema, idParamsSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { createTextSchema } from '../../lib/text.js';
import { imageSizeSchema } from '../files/schemas.js';
import { agentAnswerSchema } from './agent-answer-schema.js';
import { isEmoji, normalizeEmoji } from './emoji.js';
import { messageBodySchema } from './markdown/body-schema.js';

export const MAX_MESSAGE_LENGTH = 10_000;
const MAX_ATTACHMENTS = 10;

const reactionSchema = z.object({ emoji: z.string(), userIds: z.array(z.uuid()) }).meta({ id: 'Reaction' });

export const messageSchema = z
  .object({
    id: z.uuid(),
    roomId: z.uuid(),
    sequence: z.int().describe('The room event that created the message'),
    updatedSequence: z.int().describe('The room event that last changed the message; the higher copy is newer'),
    threadParentId: z.uuid().nullable(),
    senderKind: z.enum(senderKind.enumValues).meta({ id: 'SenderKind' }),
    senderId: z.uuid().describe('For a `system` notice, the user who caused it'),
    senderName: z.string().nullable().describe("An agent's or bot's name at the time of sending; otherwise null"),
    clientTempId: z.string().nullable(),
    text: z.string().describe('The Markdown as typed'),
    body: messageBodySchema,
    plainText: z.string(),
    mentions: z.array(z.uuid()).describe('The users named in the text, whether or not they are in the room'),
    mentionsAll: z.boolean(),
    attachmentIds: z.array(z.uuid()),
    photoSizes: z
      .array(imageSizeSchema.extend({ fileId: z.uuid() }))
      .describe('The attached images as they were when sent, so that a client can lay them out before they load'),
    approvalId: z.uuid().nullable().describe('The approval that a bot requests with this message'),
    agentAnswer: agentAnswerSchema.nullable(),
    reactions: z.array(reactionSchema).describe('In order of first use'),
    replyCount: z.int().describe('Counts undeleted replies'),
    replierIds: z.array(z.uuid()).describe('The last three users who replied, latest first'),
    lastReplyAt: timestampSchema.nullable(),
    pinnedBy: z.uuid().nullable(),
    pinnedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const messagePageSchema = createListSchema(messageSchema)
  .extend({ previousCursor: z.string().nullable() })
  .meta({
    id: 'MessagePage',
    description: 'Newest first. `nextCursor` pages to older messages, `previousCursor` to newer.',
  });

export const messagePageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^(before|after)-\d{1,15}$/, 'Invalid cursor: expected a cursor from a previous page')
    .optional(),
  aroundMessageId: idSchema.optional().describe('Centers the page on this message. Ignored if `cursor` is given.'),
  aroundSequence: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('Centers the page on a sequence, such as a read marker'),
});

export const editMessageSchema = z.object({ text: createTextSchema({ max: MAX_MESSAGE_LENGTH }) });

export const sendMessageSchema = z
  .object({
    text: createTextSchema({ min: 0, max: MAX_MESSAGE_LENGTH }).describe('May be empty if there is an attachment'),
    attachmentIds: z.array(idSchema).max(MAX_ATTACHMENTS).optional(),
    clientTempId: createTextSchema({ max: 100 }).describe('Repeating it returns the original message'),
    threadParentId: idSchema.nullish(),
  })
  .refine(({ text, attachmentIds }) => text || attachmentIds?.length, {
    path: ['text'],
    error: 'Too small: expected text or attachmentIds',
  });

export const reactionParamsSchema = idParamsSchema.extend({
  emoji: z.string().overwrite(normalizeEmoji).refine(isEmoji, 'Invalid emoji: expected exactly one Unicode emoji'),
});

export const readMarkerSchema = z
  .object({ roomId: z.uuid(), threadParentId: z.uuid().nullable(), sequence: z.int() })
  .meta({ id: 'ReadMarker' });

export const advanceReadMarkerSchema = z.object({ sequence: z.int().min(0), threadParentId: idSchema.nullish() });

export const typingSchema = z.object({ threadParentId: idSchema.nullish() });

export type Reaction = z.infer<typeof reactionSchema>;
export type Message = z.infer<typeof messageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;
export type SendMessageInput = z.infer<typeof sendMessageSchema>;
export type ReadMarker = z.infer<typeof readMarkerSchema>;
export type AdvanceReadMarkerInput = z.infer<typeof advanceReadMarkerSchema>;
