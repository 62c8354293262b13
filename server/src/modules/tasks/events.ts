import { z } from 'zod';

import { defineRoomEvent } from '../../realtime/event-schemas.js';
import { taskListSchema, taskSchema } from './schemas.js';

export const taskEventSchemas = [
  defineRoomEvent('task.created', taskSchema),
  defineRoomEvent('task.updated', taskSchema),
  defineRoomEvent(
    'task.moved',
    taskSchema.extend({ previousStage: z.string().describe('Equals `stage` if the task was only reordered') }),
  ),
  defineRoomEvent('task.deleted', taskSchema.pick({ id: true, listId: true, roomId: true })),
  defineRoomEvent('task.list.created', taskListSchema),
  defineRoomEvent('task.list.updated', taskListSchema.extend({ renamedStages: z.record(z.string(), z.string()) })),
  defineRoomEvent('task.list.deleted', taskListSchema),
  defineRoomEvent(
    'task.stage.renumbered',
    z.object({ listId: z.uuid(), taskIds: z.array(z.uuid()).describe('The tasks at positions 1 to n') }),
  ),
] as const;
