import { changeRoom } from '../../src/modules/rooms/change-room.js';
import { insertTask } from '../../src/modules/tasks/create-task.js';
import type { TestWorkspace } from './workspace.js';

interface NumberedTasksInput {
  creatorId: string;
  roomId: string;
  taskCount: number;
}

/** Adds "Task 1" and so on to the first stage of the room's first list. */
export function createNumberedTasks(
  { context }: TestWorkspace,
  { creatorId, roomId, taskCount }: NumberedTasksInput,
): Promise<void> {
  return changeRoom(context, roomId, async (transaction) => {
    for (let number = 1; number <= taskCount; number++) {
      await insertTask(transaction, { id: creatorId }, { title: `Task ${number}` });
    }
  });
}
