import { ValidationError } from '../../lib/errors.js';
import { findMessage } from '../messages/read-message.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { filterActiveMembers } from '../rooms/member-filters.js';
import type { TaskList } from './schemas.js';

/** Returns `stage`, or the list's first stage if it is undefined. */
export function requireStage(list: TaskList, stage = list.stages[0]): string {
  if (stage !== undefined && list.stages.includes(stage)) return stage;
  const detail = `stage is "${stage}", expected one of ${JSON.stringify(list.stages)}`;
  throw new ValidationError('stage', 'unknown_stage', detail);
}

/** Checks only the added assignees, so that a task keeps one who has since been deactivated. */
export async function requireAssignees(
  transaction: RoomTransaction,
  assigneeIds: string[] = [],
  previousAssigneeIds: string[] = [],
): Promise<void> {
  const addedIds = assigneeIds.filter((userId) => !previousAssigneeIds.includes(userId));
  if (addedIds.length === 0) return;
  const memberIds = await filterActiveMembers(transaction, addedIds);
  if (memberIds.length === addedIds.length) return;
  const detail = `assigneeIds names a user who is not an active member of room "${transaction.room.id}"`;
  throw new ValidationError('assigneeIds', 'unknown_assignee', detail);
}

export async function requireSourceMessage({ database, room }: RoomTransaction, messageId: string): Promise<void> {
  const message = await findMessage(database, messageId);
  if (message?.roomId === room.id) return;
  const detail = `sourceMessageId "${messageId}" is not a message of room "${room.id}"`;
  throw new ValidationError('sourceMessageId', 'invalid_source_message', detail);
}
