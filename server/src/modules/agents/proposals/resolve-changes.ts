import { randomUUID } from 'node:crypto';

import { tool, type ToolSet } from 'ai';
import { z } from 'zod';

import { foldCase } from '../../../lib/text.js';
import type { ProposedChange } from '../../messages/agent-answer-schema.js';
import { taskFieldsSchema } from '../../tasks/schemas.js';
import type { ToolCall } from '../model/model-client.js';
import type { ContextTask, RoomContext } from '../runs/read-context.js';
import { MAX_CHANGE_COUNT } from './schemas.js';

const createTaskInputSchema = z.object({
  title: z.string(),
  assignee: z.string().nullish().describe('Username'),
  dueDate: z.string().nullish().describe('YYYY-MM-DD'),
  source: z.coerce.number().nullish().describe('Number of the message that the task comes from'),
});
const taskReferenceSchema = z.coerce.string().describe('As in T1');
const assignTaskInputSchema = z.object({ task: taskReferenceSchema, assignee: z.string().describe('Username') });
const moveTaskInputSchema = z.object({ task: taskReferenceSchema, stage: z.string() });

/** None has an `execute` function: a call only becomes a line of the proposal. */
export const PROPOSAL_TOOLS: ToolSet = {
  create_task: tool({ description: 'Propose a new task', inputSchema: createTaskInputSchema }),
  assign_task: tool({ description: 'Propose an assignee for an open task', inputSchema: assignTaskInputSchema }),
  move_task: tool({ description: 'Propose another stage for an open task', inputSchema: moveTaskInputSchema }),
};

function findMemberId({ members }: RoomContext, name: string): string | undefined {
  const foldedName = foldCase(name.trim().replace(/^@/, ''));
  const member =
    members.find(({ username }) => foldCase(username) === foldedName) ??
    members.find(({ displayName }) => foldCase(displayName) === foldedName);
  return member?.id;
}

function findTask({ tasks }: RoomContext, reference: string): ContextTask | undefined {
  return tasks[Number(reference.replace(/^T/i, '')) - 1];
}

/** An invalid assignee, date or source is left out, since the task is useful without it. */
function resolveCreation(input: unknown, sources: RoomContext): ProposedChange | undefined {
  const call = createTaskInputSchema.safeParse(input).data;
  const title = taskFieldsSchema.shape.title.safeParse(call?.title).data;
  if (!call || !title || sources.tasks.some((task) => foldCase(task.title) === foldCase(title))) return undefined;
  return {
    kind: 'createTask',
    taskId: randomUUID(),
    title,
    assigneeId: findMemberId(sources, call.assignee ?? '') ?? null,
    dueAt: taskFieldsSchema.shape.dueAt.safeParse(call.dueDate).data ?? null,
    sourceMessageId: sources.messages[(call.source ?? 0) - 1]?.id ?? null,
  };
}

function resolveAssignment(input: unknown, sources: RoomContext): ProposedChange | undefined {
  const call = assignTaskInputSchema.safeParse(input).data;
  if (!call) return undefined;
  const task = findTask(sources, call.task);
  const assigneeId = findMemberId(sources, call.assignee);
  if (!task || !assigneeId || task.assigneeIds.includes(assigneeId)) return undefined;
  return { kind: 'assignTask', taskId: task.id, title: task.title, assigneeId };
}

function resolveMove(input: unknown, sources: RoomContext): ProposedChange | undefined {
  const call = moveTaskInputSchema.safeParse(input).data;
  if (!call) return undefined;
  const task = findTask(sources, call.task);
  const stage = task?.stages.find((name) => foldCase(name) === foldCase(call.stage));
  if (!task || !stage || stage === task.stage) return undefined;
  return { kind: 'moveTask', taskId: task.id, title: task.title, stage };
}

function resolveChange({ toolName, input }: ToolCall, sources: RoomContext): ProposedChange | undefined {
  if (toolName === 'create_task') return resolveCreation(input, sources);
  if (toolName === 'assign_task') return resolveAssignment(input, sources);
  return toolName === 'move_task' ? resolveMove(input, sources) : undefined;
}

/** Keeps the distinct calls that are valid, change something, and refer only to what the model was given. */
export function resolveProposedChanges(toolCalls: ToolCall[], sources: RoomContext): ProposedChange[] {
  const distinctCalls = new Map(toolCalls.map((call) => [JSON.stringify([call.toolName, call.input]), call]));
  return [...distinctCalls.values()].flatMap((call) => resolveChange(call, sources) ?? []).slice(0, MAX_CHANGE_COUNT);
}
