import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { rooms } from '../../db/schema/rooms.js';
import { slackConversations } from '../../db/schema/slack-import.js';
import { SECOND_MS } from '../../lib/clock.js';
import { foldCase, MAX_NAME_LENGTH, truncateText } from '../../lib/text.js';
import { insertRoom, MAX_DIRECT_MEMBER_COUNT, MIN_DIRECT_MEMBER_COUNT } from '../membership/create-room.js';
import { createRoomNameColumns } from '../membership/room-name.js';
import { MAX_TOPIC_LENGTH } from '../membership/schemas.js';
import type { User } from '../users/schemas.js';
import { convertText } from './convert-message.js';
import type { ImportContext } from './import-context.js';
import type { SlackConversation } from './schemas.js';

const UNKNOWN_CREATOR_ID = 'UNKNOWN';

type ImportedConversation = typeof slackConversations.$inferSelect;

/** Returns the room's owner, an active member if there is one, and all of its members. */
async function resolveMembers({ userDirectory }: ImportContext, { type, members, creator }: SlackConversation) {
  const slackIds = members ?? [];
  if (type === 'direct') for (const slackId of slackIds) await userDirectory.importUnlistedUser(slackId);
  const memberUsers = slackIds.flatMap((slackId) => userDirectory.findUser(slackId) ?? []);
  const creatorUser = userDirectory.findUser(creator);
  const activeUsers = memberUsers.filter((user) => user.active);

  // Slack removes every member when it archives a channel.
  const owner: User =
    activeUsers.find((user) => user.id === creatorUser?.id) ??
    activeUsers[0] ??
    memberUsers[0] ??
    creatorUser ??
    (await userDirectory.findOrInsertAccount({ id: UNKNOWN_CREATOR_ID, deleted: true }));
  return { ownerId: owner.id, userIds: [...new Set([owner, ...memberUsers].map((user) => user.id))] };
}

/** Returns `name`, or the first of `name-slack`, `name-slack-2`... that no channel has. */
async function findAvailableChannelName({ context, report }: ImportContext, name: string): Promise<string> {
  const isTaken = (candidate: string) =>
    context.database.$count(rooms, eq(rooms.normalizedChannelName, foldCase(candidate)));
  let availableName = name;
  for (let attemptNumber = 1; await isTaken(availableName); attemptNumber++) {
    const suffix = attemptNumber === 1 ? '-slack' : `-slack-${attemptNumber}`;
    availableName = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  if (availableName !== name) report.warnings.push(`#${name} already exists, so Slack's became #${availableName}`);
  return availableName;
}

function formatDirectGroupName({ userDirectory }: ImportContext, { members }: SlackConversation): string {
  const names = [...new Set(members)].map(
    (id) => userDirectory.findUser(id)?.displayName ?? userDirectory.findBotName(id),
  );
  return truncateText(`Slack: ${names.join(', ')}`, MAX_NAME_LENGTH);
}

async function insertImportedRoom(
  importContext: ImportContext,
  conversation: SlackConversation,
  id: string,
): Promise<void> {
  const { context, report } = importContext;
  const { type, created } = conversation;
  const { ownerId, userIds } = await resolveMembers(importContext, conversation);
  const createdAt = created ? new Date(created * SECOND_MS) : context.clock.getCurrentTime();
  const room = { id, createdBy: ownerId, createdAt };

  if (type !== 'direct') {
    const slackName = truncateText(conversation.name?.trim() || conversation.id, MAX_NAME_LENGTH);
    const name = type === 'channel' ? await findAvailableChannelName(importContext, slackName) : slackName;
    const description = conversation.topic?.value || conversation.purpose?.value;
    const topic = description
      ? truncateText(convertText(importContext, description).plainText, MAX_TOPIC_LENGTH)
      : null;
    const archived = conversation.is_archived ?? false;
    await insertRoom(context, { ...room, type, ...createRoomNameColumns(type, name), topic, archived }, userIds);
    return;
  }

  // A direct conversation that cannot have a direct room of its own becomes a private group of the same people.
  const name = formatDirectGroupName(importContext, conversation);
  if (userIds.length >= MIN_DIRECT_MEMBER_COUNT && userIds.length <= MAX_DIRECT_MEMBER_COUNT) {
    const { isCreated } = await insertRoom(context, { ...room, type }, userIds);
    if (isCreated) return;
    report.warnings.push(
      `The people in ${conversation.id} already have a direct room, so it became the group "${name}"`,
    );
  }
  await insertRoom(context, { ...room, type: 'group', name }, userIds);
}

/** Returns the conversation's room, and creates it the first time. Returns undefined if an owner has deleted it. */
export async function importRoom(
  importContext: ImportContext,
  conversation: SlackConversation,
): Promise<ImportedConversation | undefined> {
  const { context, report } = importContext;
  const slackId = conversation.id;
  // The id is recorded before the room exists, so that an interrupted import never leaves a room it does not know.
  const importedConversation = await context.database
    .insert(slackConversations)
    .values({ slackId })
    .onConflictDoUpdate({ target: slackConversations.slackId, set: { slackId } })
    .returning()
    .then(getSingleRow);
  if (await context.database.$count(rooms, eq(rooms.id, importedConversation.roomId))) return importedConversation;

  if (importedConversation.importedUntil !== null) {
    report.warnings.push(`${conversation.name ?? slackId} was deleted after an earlier import, so it was skipped`);
    return undefined;
  }
  await insertImportedRoom(importContext, conversation, importedConversation.roomId);
  report.addCount('rooms');
  return importedConversation;
}
