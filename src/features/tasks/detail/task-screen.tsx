import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { updateTask } from '../../../sync/tasks/task-writes';
import { useTask, useTaskList } from '../../../sync/tasks/use-tasks';
import type { Task, TaskFields } from '../../../types/tasks';
import { confirmAndDeleteTask } from '../task-actions';
import { TaskForm } from './task-form';
import { TaskFormLoader } from './task-form-loader';

export function TaskScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <TaskFormLoader title="Task" query={useTask(taskId)} notFoundTitle="This task was deleted">
      {(task) => <SavedTaskForm key={task.id} task={task} />}
    </TaskFormLoader>
  );
}

function SavedTaskForm({ task }: { task: Task }): ReactNode {
  const { title, description, assigneeIds, priority, stage, dueAt } = task;

  async function saveChanges(changes: Partial<TaskFields>): Promise<void> {
    if (Object.keys(changes).length > 0) await updateTask(task, changes);
  }

  return (
    <TaskFormLoader title="Task" query={useTaskList(task.roomId, task.listId)}>
      {(list) => (
        <TaskForm
          isNew={false}
          list={list}
          savedFields={{ title, description, assigneeIds, priority, stage, dueAt }}
          sourceMessageId={task.sourceMessageId}
          onSave={saveChanges}
          onDelete={(leaveScreen) => confirmAndDeleteTask(task, leaveScreen)}
        />
      )}
    </TaskFormLoader>
  );
}
