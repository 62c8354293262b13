import {
  refreshAssignedTasks,
  removeTask,
  removeTaskList,
  updateCachedTasks,
  upsertTask,
  upsertTaskList,
} from '../../api/tasks/task-cache';
import { patchTask } from '../../api/tasks/task-cache-rules';
import type { EventHandlers } from '../realtime/event-handler';

export const taskEventHandlers: EventHandlers = {
  'task.created': ({ data }, { queryClient }) => upsertTask(queryClient, data),
  'task.updated': ({ data }, { queryClient }) => upsertTask(queryClient, data),
  'task.moved': ({ data: { previousStage, ...task } }, { queryClient }) => upsertTask(queryClient, task),
  'task.deleted': ({ data, sequence }, { queryClient }) => removeTask(queryClient, data, sequence),
  'task.stage.renumbered': ({ roomId, sequence, data: { listId, taskIds } }, { queryClient }) => {
    const changesById = new Map(taskIds.map((id, index) => [id, { position: index + 1 }]));
    updateCachedTasks(queryClient, { roomId, listId }, (task) => patchTask(task, changesById.get(task.id), sequence));
  },
  'task.list.created': ({ data }, { queryClient }) => upsertTaskList(queryClient, data),
  'task.list.updated': ({ roomId, sequence, data: { renamedStages, ...list } }, { queryClient }) => {
    const changesByStage = new Map(Object.entries(renamedStages).map(([oldName, stage]) => [oldName, { stage }]));
    upsertTaskList(queryClient, list);
    updateCachedTasks(queryClient, { roomId, listId: list.id }, (task) =>
      patchTask(task, changesByStage.get(task.stage), sequence),
    );
    // A new last stage changes which tasks are done.
    void refreshAssignedTasks(queryClient);
  },
  'task.list.deleted': ({ data }, { queryClient }) => removeTaskList(queryClient, data),
  // The tasks of an archived room are not among the assigned ones.
  'room.updated': (_event, { queryClient }) => refreshAssignedTasks(queryClient),
};
