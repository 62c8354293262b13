import { z } from 'zod';

import { sanitizeText } from '../../lib/text.js';

// The parts of a Slack export that the import reads. Slack omits empty fields, and other exporters write null.

const slackIdSchema = z.string().regex(/^\w{1,40}$/, 'expected a Slack id such as U012AB3CD');
const optionalIdSchema = slackIdSchema.optional().catch(undefined);
const textSchema = z.string().overwrite(sanitizeText).nullish();

/** Converts a `ts` such as "1700000000.000100", which identifies a message in its conversation, to microseconds. */
const slackTimestampSchema = z
  .string()
  .regex(/^\d{1,10}\.\d{1,6}$/)
  .transform((ts) => Math.round(Number(ts) * 1e6));

const profileSchema = z.object({ email: textSchema, real_name: textSchema, display_name: textSchema });

export const slackUserSchema = z.object({
  id: slackIdSchema,
  name: textSchema,
  real_name: textSchema,
  deleted: z.boolean().nullish(),
  is_bot: z.boolean().nullish(),
  profile: profileSchema.nullish(),
});

const descriptionSchema = z.object({ value: textSchema }).nullish();

export const slackConversationSchema = z.object({
  id: slackIdSchema,
  name: textSchema,
  created: z.number().min(0).max(1e10).nullish(),
  creator: optionalIdSchema,
  is_archived: z.boolean().nullish(),
  members: z.array(slackIdSchema).nullish(),
  topic: descriptionSchema,
  purpose: descriptionSchema,
});

export const slackMessageSchema = z.object({
  ts: slackTimestampSchema,
  thread_ts: slackTimestampSchema.nullish(),
  subtype: textSchema,
  text: textSchema,
  user: optionalIdSchema,
  user_profile: profileSchema.nullish(),
  bot_id: optionalIdSchema,
  bot_profile: z.object({ name: textSchema }).nullish(),
  username: textSchema,
  edited: z.object({ ts: slackTimestampSchema }).optional().catch(undefined),
  reactions: z.array(z.object({ name: z.string(), users: z.array(z.string()) })).nullish(),
  files: z.array(z.object({ name: textSchema, permalink: textSchema })).nullish(),
  attachments: z.array(z.looseObject({ from_url: textSchema })).nullish(),
  blocks: z.unknown().optional(),
});

export type SlackUser = z.infer<typeof slackUserSchema>;
export type SlackConversation = z.infer<typeof slackConversationSchema> & { type: 'channel' | 'group' | 'direct' };
export type SlackMessage = z.infer<typeof slackMessageSchema>;
