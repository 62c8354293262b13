import { z } from 'zod';

import { TASK_FIELDS, taskPriority } from '../../db/schema/tasks.js';
import { createListSchema, idListSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { createNameSchema, createTextSchema, foldCase, nameSchema } from '../../lib/text.js';

export const MAX_TASK_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 10_000;
const MAX_STAGE_COUNT = 20;

const prioritySchema = z.enum(taskPriority.enumValues);
const stageNameSchema = createNameSchema(40);
const dueDateSchema = z.iso.date().refine((date) => date >= '1900', 'Invalid date: expected a year from 1900');
const changeTimeSchema = z.iso
  .datetime({ offset: true })
  .describe('When the user made the change. A time in the future counts as now.');

export const taskListSchema = z
  .object({
    id: z.uuid(),
    roomId: z.uuid(),
    name: z.string(),
    stages: z.array(z.string()).describe('In board order. The last one means done.'),
    updatedSequence: z.int(),
  })
  .meta({ id: 'TaskList' });

export const taskSchema = z
  .object({
    id: z.uuid(),
    listId: z.uuid(),
    roomId: z.uuid(),
    title: z.string(),
    description: z.string(),
    assigneeIds: z.array(z.uuid()),
    priority: prioritySchema,
    stage: z.string(),
    position: z.number().describe('Ascending and unique within a stage'),
    dueAt: z.iso.date().nullable(),
    sourceMessageId: z.uuid().nullable(),
    createdBy: z.uuid(),
    createdAt: timestampSchema,
    updatedBy: z.uuid(),
    updatedAt: timestampSchema,
    updatedSequence: z.int().describe('The room event that last changed the task; the higher copy is newer'),
  })
  .meta({ id: 'Task' });

export const changedTaskSchema = taskSchema
  .extend({
    rejectedFields: z.array(z.enum(TASK_FIELDS)).describe('The fields that kept a value with a later `updatedAt`'),
  })
  .meta({ id: 'ChangedTask' });

export const listedTasksSchema = createListSchema(taskSchema)
  .extend({ lastSequence: z.int().describe('The items reflect every room event up to this one') })
  .meta({ id: 'ListedTasks' });

export const assignedTasksSchema = createListSchema(taskSchema)
  .extend({ lists: z.array(taskListSchema).describe('The lists that hold the tasks') })
  .meta({ id: 'AssignedTasks' });

export const createTaskListSchema = z.object({
  name: nameSchema.optional(),
  stages: z
    .array(stageNameSchema)
    .min(1)
    .max(MAX_STAGE_COUNT)
    .refine((stages) => new Set(stages.map(foldCase)).size === stages.length, 'Invalid stages: expected distinct names')
    .optional(),
});

// Zod has no size limit for a record, and would validate every entry of a 1 MiB body before a refinement ran.
const renamedStagesSchema = z.preprocess(
  (input, context) => {
    if (input instanceof Object && Object.keys(input).length > MAX_STAGE_COUNT) {
      context.addIssue(`Too big: expected at most ${MAX_STAGE_COUNT} entries`);
    }
    return input;
  },
  z.record(z.string(), stageNameSchema),
);

export const updateTaskListSchema = createTaskListSchema.extend({
  renamedStages: renamedStagesSchema.optional().describe('Maps old stage names to new ones. Their tasks follow.'),
  expectedStages: z
    .array(stageNameSchema)
    .max(MAX_STAGE_COUNT)
    .optional()
    .describe("The stages that the change is based on. If the list's differ, the answer is 409 `stages_changed`."),
});

export const taskFieldsSchema = z.object({
  title: createNameSchema(MAX_TASK_TITLE_LENGTH),
  description: createTextSchema({ min: 0, max: MAX_DESCRIPTION_LENGTH }).optional(),
  assigneeIds: idListSchema.optional().describe('Members of the room'),
  priority: prioritySchema.optional(),
  stage: stageNameSchema.optional(),
  dueAt: dueDateSchema.nullish(),
});

export const createTaskSchema = taskFieldsSchema.extend({
  id: idSchema.optional().describe('Repeating it returns the original task'),
  sourceMessageId: idSchema.nullish().describe('A message of the same room'),
  updatedAt: changeTimeSchema.optional(),
});

export const updateTaskSchema = taskFieldsSchema.partial().extend({ updatedAt: changeTimeSchema });

export const moveTaskSchema = z.object({
  updatedAt: changeTimeSchema,
  stage: stageNameSchema,
  previousTaskId: idSchema.nullish().describe('The task goes directly after this one'),
  nextTaskId: idSchema
    .nullish()
    .describe('Otherwise directly before this one. If neither is in `stage`, it goes last.'),
});

export type TaskList = z.infer<typeof taskListSchema>;
export type Task = z.infer<typeof taskSchema>;
export type ChangedTask = z.infer<typeof changedTaskSchema>;
export type ListedTasks = z.infer<typeof listedTasksSchema>;
export type AssignedTasks = z.infer<typeof assignedTasksSchema>;
export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type CreateTaskListInput = z.infer<typeof createTaskListSchema>;
export type UpdateTaskListInput = z.infer<typeof updateTaskListSchema>;
export type CreateTaskInput = z.infer<typeof createTaskSchema>;
export type MoveTaskInput = z.infer<typeof moveTaskSchema>;
