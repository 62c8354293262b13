import { and, desc, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';

import type { Queryable } from '../../../db/connection.js';
import type { AgentRunRow } from '../../../db/schema/agents.js';
import { messages } from '../../../db/schema/messages.js';
import { roomMembers } from '../../../db/schema/rooms.js';
import { taskLists, tasks } from '../../../db/schema/tasks.js';
import { users } from '../../../db/schema/users.js';
import { isOpenTask } from '../../tasks/read-tasks.js';

const MAX_MESSAGE_COUNT = 200;
const MAX_TASK_COUNT = 100;
const MAX_MEMBER_COUNT = 200;

export interface ContextMessage {
  id: string;
  threadParentId: string | null;
  senderId: string;
  senderName: string;
  text: string;
  createdAt: Date;
}

export interface ContextMember {
  id: string;
  username: string;
  displayName: string;
}

export interface ContextTask {
  id: string;
  title: string;
  stage: string;
  stages: string[];
  assigneeIds: string[];
  dueAt: string | null;
}

/** Everything of a room that a model may be given. It holds nothing of any file. */
export interface RoomContext {
  /** Oldest first. */
  messages: ContextMessage[];
  /** The requester and the senders of `messages` first. */
  members: ContextMember[];
  /** Open tasks, last changed first. */
  tasks: ContextTask[];
}

type RunScope = Pick<AgentRunRow, 'roomId' | 'threadParentId' | 'requestedBy'>;

async function readMessages(database: Queryable, { roomId, threadParentId }: RunScope): Promise<ContextMessage[]> {
  const isInThread = threadParentId
    ? or(eq(messages.id, threadParentId), eq(messages.threadParentId, threadParentId))
    : undefined;
  const rows = await database
    .select({
      id: messages.id,
      threadParentId: messages.threadParentId,
      senderId: messages.senderId,
      senderKind: messages.senderKind,
      senderName: sql<string>`coalesce(${messages.senderName}, ${users.displayName})`,
      text: messages.plainText,
      createdAt: messages.createdAt,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.roomId, roomId), isInThread, isNull(messages.deletedAt), ne(messages.senderKind, 'system')))
    .orderBy(desc(messages.sequence))
    .limit(MAX_MESSAGE_COUNT);
  // An earlier answer is no source, and may quote a message that was deleted since. Its own thread is about it.
  return rows.filter((row) => row.senderKind !== 'agent' || row.id === threadParentId).reverse();
}

function readMembers(database: Queryable, roomId: string, participantIds: string[]): Promise<ContextMember[]> {
  return database
    .select({ id: users.id, username: users.username, displayName: users.displayName })
    .from(roomMembers)
    .innerJoin(users, eq(users.id, roomMembers.userId))
    .where(and(eq(roomMembers.roomId, roomId), eq(users.active, true)))
    .orderBy(desc(inArray(users.id, participantIds)), users.username)
    .limit(MAX_MEMBER_COUNT);
}

function readOpenTasks(database: Queryable, roomId: string): Promise<ContextTask[]> {
  const { id, title, stage, assigneeIds, dueAt } = tasks;
  return database
    .select({ id, title, stage, assigneeIds, dueAt, stages: taskLists.stages })
    .from(tasks)
    .innerJoin(taskLists, eq(taskLists.id, tasks.listId))
    .where(and(eq(taskLists.roomId, roomId), isOpenTask))
    .orderBy(desc(tasks.updatedSequence))
    .limit(MAX_TASK_COUNT);
}

export async function readRoomContext(
  database: Queryable,
  run: RunScope,
  { includesTasks }: { includesTasks: boolean },
): Promise<RoomContext> {
  const contextMessages = await readMessages(database, run);
  if (!includesTasks) return { messages: contextMessages, members: [], tasks: [] };

  const participantIds = new Set([run.requestedBy, ...contextMessages.map((message) => message.senderId)]);
  const [members, openTasks] = await Promise.all([
    readMembers(database, run.roomId, [...participantIds]),
    readOpenTasks(database, run.roomId),
  ]);
  return { messages: contextMessages, members, tasks: openTasks };
}
