import { z } from 'zod';

// The body is two levels deep, blocks and their inlines. Nesting in the source becomes attributes (`marks`,
// `indentLevel`, `isQuoted`), so no consumer recurses.

const markSchema = z.enum(['bold', 'italic', 'strikethrough', 'code']).meta({ id: 'RichTextMark' });

const inlineFields = { text: z.string(), marks: z.array(markSchema).optional() };

const inlineSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('text'), ...inlineFields }),
    z.object({ type: z.literal('link'), ...inlineFields, href: z.string().describe('An http, https or mailto URL') }),
    z.object({ type: z.literal('mention'), ...inlineFields, userId: z.uuid().nullable().describe('null for @all') }),
    z.object({ type: z.literal('citation'), ...inlineFields, messageId: z.uuid().describe("An agent's source") }),
  ])
  .meta({ id: 'RichTextInline' });

const blockFields = {
  isQuoted: z.boolean().optional(),
  indentLevel: z.int().optional().describe('The number of lists that contain the block'),
  listMarker: z.string().optional().describe('The bullet, number or checkbox of the list item that the block starts'),
};

const blockSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('paragraph'), ...blockFields, inlines: z.array(inlineSchema) }),
    z.object({ type: z.literal('heading'), ...blockFields, inlines: z.array(inlineSchema) }),
    z.object({ type: z.literal('code'), ...blockFields, text: z.string() }),
  ])
  .meta({ id: 'RichTextBlock' });

export const messageBodySchema = z.object({ blocks: z.array(blockSchema) }).meta({ id: 'MessageBody' });

export type RichTextMark = z.infer<typeof markSchema>;
export type RichTextInline = z.infer<typeof inlineSchema>;
export type RichTextBlock = z.infer<typeof blockSchema>;
export type MessageBody = z.infer<typeof messageBodySchema>;
