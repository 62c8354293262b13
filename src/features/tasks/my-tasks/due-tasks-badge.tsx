import type { ReactNode } from 'react';

import { useAssignedTasks } from '../../../sync/tasks/use-tasks';
import { CountBadge } from '../../../ui/badge';
import { getDueGroup } from '../due-dates';

/** Counts the user's tasks that are due today or overdue. Its query also keeps My tasks ready for offline use. */
export function DueTasksBadge(): ReactNode {
  const { data: assignedTasks = [] } = useAssignedTasks();
  const dueCount = assignedTasks.filter(({ task }) => ['overdue', 'today'].includes(getDueGroup(task.dueAt))).length;
  return <CountBadge count={dueCount} label={`Tasks due: ${dueCount}`} />;
}
