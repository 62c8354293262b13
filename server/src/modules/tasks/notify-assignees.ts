import { and, eq, inArray } from 'drizzle-orm';

import { notifications } from '../../db/schema/notifications.js';
import { users } from '../../db/schema/users.js';
import type { Actor } from '../context.js';
import { deleteNotifications, notifyUsers } from '../notifications/write-notifications.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import type { Task } from './schemas.js';

export async function deleteAssignmentNotifications(
  transaction: RoomTransaction,
  taskId: string,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await deleteNotifications(
    transaction,
    and(eq(notifications.subjectId, taskId), inArray(notifications.userId, userIds)),
  );
}

/** Notifies the task's new assignees, other than whoever assigned them, and withdraws the notification of former ones. */
export async function notifyAssignees(
  transaction: RoomTransaction,
  actor: Actor,
  { id, title, assigneeIds }: Task,
  previousAssigneeIds: string[] = [],
): Promise<void> {
  const removedIds = previousAssigneeIds.filter((userId) => !assigneeIds.includes(userId));
  await deleteAssignmentNotifications(transaction, id, removedIds);

  const addedIds = assigneeIds.filter((userId) => userId !== actor.id && !previousAssigneeIds.includes(userId));
  if (addedIds.length === 0) return;
  const [assigner] = await transaction.database
    .select({ displayName: users.displayName })
    .from(users)
    .where(eq(users.id, actor.id));
  await notifyUsers(transaction, addedIds, {
    kind: 'taskAssigned',
    subjectId: id,
    title: `${assigner?.displayName ?? actor.serviceAccountName ?? 'A bot'} assigned you a task`,
    body: title,
  });
}
