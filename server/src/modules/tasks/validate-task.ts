import { and, eq, inArray } from 'drizzle-orm';

import { roomMembers } from '../../db/schema/rooms.js';
import { ValidationError } from '../../lib/errors.js';
import { findMessage } from '../messages/read-message.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import type { TaskList } from './schemas.js';

/** Returns `stage`, or the list's first stage if it is undefined. */
export function requireStage(list: TaskList, stage = list.stages[0]): string {
  if (stage !== undefined && list.stages.includes(stage)) return stage;
  const detail = `stage is "${stage}", expected one of ${JSON.stringify(list.stages)}`;
  throw new ValidationError('stage', 'unknown_stage', detail);
}

export async function requireAssignees({ database, room }: RoomTransaction, assigneeIds: string[] = []): Promise<void> {
  if (assigneeIds.length === 0) return;
  const memberCount = await database.$count(
    roomMembers,
    and(eq(roomMembers.roomId, room.id), inArray(roomMembers.userId, assigneeIds)),
  );
  if (memberCount === assigneeIds.length) return;
  const detail = `assigneeIds names a user who is not a member of room "${room.id}"`;
  throw new ValidationError('assigneeIds', 'unknown_assignee', detail);
}

export async function requireSourceMessage({ database, room }: RoomTransaction, messageId: string): Promise<void> {
  const message = await findMessage(database, messageId);
  if (message?.roomId === room.id) return;
  const detail = `sourceMessageId "${messageId}" is not a message of room "${room.id}"`;
  throw new ValidationError('sourceMessageId', 'invalid_source_message', detail);
}
