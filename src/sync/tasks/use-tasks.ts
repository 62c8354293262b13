import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findCachedTask, getCachedTaskLists } from '../../api/tasks/task-cache';
import { getAssignedTasksQuery, getTaskListsQuery, getTaskQuery, getTasksQuery } from '../../api/tasks/task-queries';
import { getDoneStage } from '../../lib/task-stages';
import { useOutboxStore } from '../../store/outbox-store';
import { useCurrentUserId } from '../../store/session-store';
import type { OutboxItem } from '../../types/outbox';
import type { AssignedTasks, TaskList } from '../../types/tasks';
import { isItemOfKind } from '../outbox/outbox-handler';
import { createTaskHandler } from './task-outbox';
import { isTaskItem, overlayTasks, type OverlaidTask } from './task-overlay';

/** A query's state, with the user's queued changes applied to its data. */
export interface OverlaidQuery<Data> extends Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'> {
  data: Data | undefined;
}

export interface AssignedTask {
  task: OverlaidTask;
  list: TaskList;
}

function useTaskOutbox(): OutboxItem[] {
  return useOutboxStore(useShallow((state) => state.items.filter(isTaskItem)));
}

/** Returns a list's tasks in board order. A task that has not changed keeps its identity between renders. */
export function useTasks({ id: listId, roomId }: TaskList): OverlaidQuery<OverlaidTask[]> {
  const userId = useCurrentUserId();
  const items = useTaskOutbox();
  const { data, error, isPaused, refetch } = useQuery(getTasksQuery({ roomId, listId }));
  const tasks = useMemo(
    () => data && overlayTasks(data.items, items, userId).filter((task) => task.listId === listId),
    [data, items, listId, userId],
  );
  return { data: tasks, error, isPaused, refetch };
}

export function useTask(taskId: string): OverlaidQuery<OverlaidTask> {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const items = useTaskOutbox().filter((item) => item.entityId === taskId);
  const { data, error, isPaused, refetch } = useQuery({
    ...getTaskQuery(taskId),
    enabled: !items.some((item) => isItemOfKind(item, createTaskHandler)),
    initialData: () => findCachedTask(queryClient, taskId),
    initialDataUpdatedAt: 0,
  });
  return { data: overlayTasks(data ? [data] : [], items, userId)[0], error, isPaused, refetch };
}

/** Returns the room's list with `listId`, or else its first one. */
export function useTaskList(roomId: string, listId: string | undefined): OverlaidQuery<TaskList> {
  const queryClient = useQueryClient();
  const { data: lists, error, isPaused, refetch } = useQuery(getTaskListsQuery(roomId));
  // Offline, the list of an assigned task is cached even if its room's lists are not.
  const list = (lists ?? getCachedTaskLists(queryClient)).find(({ id }) => id === listId);
  return { data: list ?? lists?.[0], error, isPaused, refetch };
}

/** Returns the user's open tasks in every room. */
export function useAssignedTasks(): UseQueryResult<AssignedTask[]> {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const items = useTaskOutbox();
  const selectAssignedTasks = useCallback(
    (data: AssignedTasks) => {
      // A queued change can assign or reopen a task that the server does not list yet.
      const queuedTasks = items.flatMap((item) => findCachedTask(queryClient, item.entityId) ?? []);
      const tasksById = new Map([...queuedTasks, ...data.items].map((task) => [task.id, task]));
      const listsById = new Map([...data.lists, ...getCachedTaskLists(queryClient)].map((list) => [list.id, list]));

      return overlayTasks([...tasksById.values()], items, userId).flatMap((task) => {
        const list = listsById.get(task.listId);
        return list && task.assigneeIds.includes(userId) && task.stage !== getDoneStage(list) ? { task, list } : [];
      });
    },
    [items, queryClient, userId],
  );
  return useQuery({ ...getAssignedTasksQuery(), select: selectAssignedTasks });
}
