import { z } from 'zod';

import { convertSlackText } from '../../messages/markdown/convert-slack-text.js';
import { escapeMarkdown } from '../../messages/markdown/escape-markdown.js';
import { formatBold, formatLink, joinLines, joinParagraphs } from '../../messages/markdown/format-markdown.js';
import { createLenientArraySchema, createLenientObjectSchema, lenientTextSchema as text } from './lenient-schemas.js';

/** A block, an element or a text object. Block Kit nests all three under the same few keys. */
interface BlockNode {
  type: string;
  text: string | BlockNode;
  url: string;
  image_url: string;
  alt_text: string;
  fields: BlockNode[];
  elements: BlockNode[];
  accessory?: BlockNode;
}

const blockNodeSchema: z.ZodType<BlockNode> = z.lazy(() =>
  z.object({
    type: text,
    text: z.union([blockNodeSchema, text]).catch(''),
    url: text,
    image_url: text,
    alt_text: text,
    fields: blockNodesSchema,
    elements: blockNodesSchema,
    accessory: blockNodeSchema.optional().catch(undefined),
  }),
);
const blockNodesSchema = createLenientArraySchema(blockNodeSchema);

const attachmentSchema = createLenientObjectSchema({
  pretext: text,
  author_name: text,
  title: text,
  title_link: text,
  text,
  fields: createLenientArraySchema(createLenientObjectSchema({ title: text, value: text })),
  blocks: blockNodesSchema,
  footer: text,
  fallback: text,
});

const slackPayloadSchema = createLenientObjectSchema({
  text,
  blocks: blockNodesSchema,
  attachments: createLenientArraySchema(attachmentSchema),
});

function getPlainText(node: BlockNode): string {
  return typeof node.text === 'string' ? node.text : getPlainText(node.text);
}

function formatOwnText({ type, text: content }: BlockNode): string {
  if (typeof content !== 'string') return formatBlockNode(content);
  if (type === 'markdown') return content;
  return type === 'mrkdwn' ? convertSlackText(content) : escapeMarkdown(content);
}

function formatBlockNode(node: BlockNode): string {
  if (node.type === 'header') return formatBold(getPlainText(node));
  // Remote images never load, so an image becomes a link.
  if (node.type === 'image') return formatLink(node.alt_text, node.image_url);
  if (node.url) return formatLink(getPlainText(node) || node.url, node.url);
  // A button without a URL would call back to Slack.
  if (node.type === 'button') return '';

  const children = [...node.fields, ...node.elements, ...(node.accessory ? [node.accessory] : [])];
  const parts = [formatOwnText(node), ...children.map(formatBlockNode)].filter(Boolean);
  if (node.type === 'rich_text_section') return parts.join(' ');
  return parts.join(node.type === 'context' || node.type === 'actions' ? ' · ' : '\n');
}

function formatAttachment(attachment: z.output<typeof attachmentSchema>): string {
  const { pretext, author_name: authorName, title, title_link: titleUrl, fields, blocks, footer } = attachment;
  const markdown = joinLines([
    convertSlackText(pretext),
    escapeMarkdown(authorName),
    title && `**${formatLink(title, titleUrl)}**`,
    convertSlackText(attachment.text),
    ...fields.map((field) => [formatBold(field.title), convertSlackText(field.value)].filter(Boolean).join(': ')),
    ...blocks.map(formatBlockNode),
    convertSlackText(footer),
  ]);
  return markdown || convertSlackText(attachment.fallback);
}

/** Returns Markdown for Slack's `text`, `blocks` and `attachments`, or an empty string if they hold no text. */
export function formatSlackPayload(payload: unknown): string {
  const { text: fallbackText, blocks, attachments } = slackPayloadSchema.parse(payload);
  // As in Slack, `text` beside `blocks` is only their summary.
  const mainText = joinParagraphs(blocks.map(formatBlockNode)) || convertSlackText(fallbackText);
  return joinParagraphs([mainText, ...attachments.map(formatAttachment)]);
}
