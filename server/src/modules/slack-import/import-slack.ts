import { eq, sql } from 'drizzle-orm';

import { messages, reactions } from '../../db/schema/messages.js';
import { slackConversations } from '../../db/schema/slack-import.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { ServerContext } from '../context.js';
import { changeRoom } from '../rooms/change-room.js';
import { openSlackArchive, type SlackArchive } from './archive.js';
import type { ImportContext } from './import-context.js';
import { importRoom } from './import-room.js';
import { insertMessages } from './insert-messages.js';
import { readMessageBatches } from './read-messages.js';
import { ImportReport } from './report.js';
import { slackConversationSchema, slackUserSchema, type SlackConversation } from './schemas.js';
import { UserDirectory } from './user-directory.js';

const ROOM_TYPES_BY_FILE_NAME = {
  'channels.json': 'channel',
  'groups.json': 'group',
  'dms.json': 'direct',
  'mpims.json': 'direct',
} as const;

export interface ImportProgress {
  /** Starts at 1. */
  conversationNumber: number;
  conversationCount: number;
  /** Imported so far, in all conversations. */
  messageCount: number;
}

async function readConversations(archive: SlackArchive): Promise<SlackConversation[]> {
  const conversations: SlackConversation[] = [];
  for (const [fileName, type] of Object.entries(ROOM_TYPES_BY_FILE_NAME)) {
    for (const item of await archive.readList(fileName, slackConversationSchema)) conversations.push({ ...item, type });
  }
  return conversations;
}

function getDirectoryName({ id, name }: SlackConversation): string {
  return (name || id).normalize('NFC');
}

/** Without its entry in a list, a conversation's members and privacy are unknown. */
function reportUnlistedDirectories({ archive, report }: ImportContext, conversations: SlackConversation[]): void {
  const listedNames = new Set(conversations.map(getDirectoryName));
  const listFileNames = Object.keys(ROOM_TYPES_BY_FILE_NAME).join(', ');
  for (const name of archive.listDirectoryNames()) {
    if (listedNames.has(name) || archive.listDayFiles(name).length === 0) continue;
    report.warnings.push(`The directory ${name} was skipped, because none of ${listFileNames} lists it`);
  }
}

async function importConversation(
  importContext: ImportContext,
  conversation: SlackConversation,
  onBatch: () => void,
): Promise<void> {
  const { context, archive, userDirectory } = importContext;
  const dayFilePaths = archive.listDayFiles(getDirectoryName(conversation));
  // Slack lists a direct conversation as soon as someone opens it.
  if (conversation.type === 'direct' && dayFilePaths.length === 0) return;
  const importedConversation = await importRoom(importContext, conversation);
  if (!importedConversation) return;

  const { slackId, roomId } = importedConversation;
  let importedUntil = importedConversation.importedUntil ?? 0;
  for await (const batch of readMessageBatches(importContext, dayFilePaths, importedUntil)) {
    for (const { user, user_profile } of batch) if (user) await userDirectory.importUnlistedUser(user, user_profile);
    await changeRoom(context, roomId, (transaction) => insertMessages(importContext, transaction, batch));
    importedUntil = Math.max(importedUntil, ...batch.map((message) => message.ts));
    onBatch();
  }
  await context.database
    .update(slackConversations)
    .set({ importedUntil })
    .where(eq(slackConversations.slackId, slackId));
}

async function importArchive(
  context: ServerContext,
  archive: SlackArchive,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  // Both lists are validated before anything is written.
  const slackUsers = await archive.readList('users.json', slackUserSchema);
  const conversations = await readConversations(archive);

  const report = new ImportReport();
  const userDirectory = new UserDirectory(context, report);
  const channels = conversations.filter((conversation) => conversation.type === 'channel');
  const channelNamesBySlackId = new Map(channels.map(({ id, name }) => [id, name ?? id]));
  const importContext = { context, archive, userDirectory, channelNamesBySlackId, report };

  reportUnlistedDirectories(importContext, conversations);
  await recordAuditEvent(context, context.database, { action: 'workspace.slackImported', actorId: null });
  for (const slackUser of slackUsers) await userDirectory.importUser(slackUser);
  for (const [index, conversation] of conversations.entries()) {
    const position = { conversationNumber: index + 1, conversationCount: conversations.length };
    const onBatch = () => onProgress?.({ ...position, messageCount: report.counts.messages ?? 0 });
    await importConversation(importContext, conversation, onBatch);
  }
  // Queries would otherwise be planned for nearly empty tables until autovacuum runs.
  await context.database.execute(sql`analyze ${messages}, ${reactions}`);
  return report;
}

/** Imports a Slack export. Each batch commits on its own, and running it again continues where it stopped. */
export async function importSlackExport(
  context: ServerContext,
  archivePath: string,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  const archive = await openSlackArchive(archivePath);
  return importArchive(context, archive, onProgress).finally(archive.close);
}
