import type { ReactNode } from 'react';

import { formatBadgeCount } from '../../../lib/format-count';
import { useAssignedTasks } from '../../../sync/tasks/use-tasks';
import { Text } from '../../../ui/text';

/** The number beside My tasks in the drawer. It is always mounted, which also keeps that screen ready for offline use. */
export function OpenTaskCount(): ReactNode {
  const taskCount = useAssignedTasks().data?.length;
  if (!taskCount) return null;
  return (
    <Text aria-label={`Open tasks: ${taskCount}`} variant="subhead" color="textTertiary">
      {formatBadgeCount(taskCount)}
    </Text>
  );
}
