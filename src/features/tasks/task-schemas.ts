import { z } from 'zod';

import { PRIORITY_ORDER } from '../../components/task-priorities';
import type { TaskFields } from '../../types/tasks';

export const MAX_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 10_000;
const MAX_STAGE_NAME_LENGTH = 40;
export const MAX_STAGE_COUNT = 20;

/** Whitespace collapses, as it does on the server. */
function createLineSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters`);
}

export const taskFormSchema: z.ZodType<TaskFields, TaskFields> = z.object({
  title: createLineSchema('Give the task a title', MAX_TITLE_LENGTH),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'Use at most 10,000 characters'),
  assigneeIds: z.array(z.string()),
  priority: z.enum(PRIORITY_ORDER),
  stage: z.string(),
  dueAt: z.string().nullable(),
});

export const stagesFormSchema = z.object({
  stages: z
    .array(
      z.object({
        name: createLineSchema('Name this stage', MAX_STAGE_NAME_LENGTH),
        /** Undefined for a stage that is being added. */
        savedName: z.string().optional(),
      }),
    )
    .superRefine((stages, context) => {
      const names = stages.map(({ name }) => name.toLowerCase());
      names.forEach((name, index) => {
        if (names.indexOf(name) === index) return;
        context.addIssue({ code: 'custom', path: [index, 'name'], message: 'Another stage has this name' });
      });
    }),
});

export type StagesFormValues = z.infer<typeof stagesFormSchema>;
