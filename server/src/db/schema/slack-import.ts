import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** The rooms that `import-slack` created. */
export const slackConversations = pgTable('slack_conversations', {
  slackId: text().primaryKey(),
  /** No foreign key: the row outlives a deleted room, so that a repeated import does not bring it back. */
  roomId: uuid().notNull().defaultRandom(),
  /** The newest `ts` of a completed import, in microseconds. Null until the first one completes. */
  importedUntil: bigint({ mode: 'number' }),
});
