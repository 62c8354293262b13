import { z } from 'zod';

import { hasContent } from './convert-message.js';
import type { ImportContext } from './import-context.js';
import { slackMessageSchema, type SlackMessage } from './schemas.js';

/** Bounds both the memory in use and the time for which a room is locked. */
export const IMPORT_BATCH_SIZE = 1000;

const NOTICE_SUBTYPE_PATTERN = /^(?:channel_|group_|(?:un)?pinned_item$|bot_(?:add|remove|enable|disable)$)/;

/** What Slack keeps of a deleted message that has replies. */
export function isTombstone(message: SlackMessage): boolean {
  return message.subtype === 'tombstone';
}

async function readDayFile({ archive, report }: ImportContext, filePath: string): Promise<SlackMessage[]> {
  const items = await archive.readList(filePath, z.unknown());
  const messages = items.flatMap((item) => slackMessageSchema.safeParse(item).data ?? []);
  const malformedCount = items.length - messages.length;
  if (malformedCount > 0) {
    report.addCount('malformedMessages', malformedCount);
    report.warnings.push(`${filePath}: ${malformedCount} of ${items.length} entries are not in Slack's message format`);
  }
  return messages.sort((first, second) => first.ts - second.ts);
}

/** Yields the messages after `importedUntil`, oldest first, and counts those that it skips. */
export async function* readMessageBatches(
  importContext: ImportContext,
  dayFilePaths: string[],
  importedUntil: number,
): AsyncGenerator<SlackMessage[]> {
  const { report } = importContext;
  let batch: SlackMessage[] = [];
  for (const filePath of dayFilePaths) {
    for (const message of await readDayFile(importContext, filePath)) {
      if (NOTICE_SUBTYPE_PATTERN.test(message.subtype ?? '')) report.addCount('notices');
      else if (!hasContent(message) && !isTombstone(message)) report.addCount('emptyMessages');
      else if (message.ts <= importedUntil) report.addCount('earlierMessages');
      else batch.push(message);

      if (batch.length < IMPORT_BATCH_SIZE) continue;
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}
