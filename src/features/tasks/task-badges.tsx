import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRIORITY_BADGES } from '../../components/task-priorities';
import { formatDate } from '../../lib/format-date';
import type { OverlaidTask } from '../../sync/tasks/task-overlay';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { getDueTone } from './due-dates';

/** A task's priority, due date and sync status. */
export function TaskBadges({ task, isDone = false }: { task: OverlaidTask; isDone?: boolean }): ReactNode {
  return (
    <View style={styles.badges}>
      <Badge {...PRIORITY_BADGES[task.priority]} />
      {task.dueAt !== null && (
        <Badge icon={Calendar} label={formatDate(task.dueAt)} tone={getDueTone(task.dueAt, isDone)} />
      )}
      <SyncStatus task={task} />
    </View>
  );
}

export function SyncStatus({ task: { syncStatus } }: { task: OverlaidTask }): ReactNode {
  if (!syncStatus) return null;
  if (syncStatus === 'pending') return <Icon icon={Clock} size={14} color="textTertiary" label="Waiting to sync" />;
  return (
    <Text variant="caption" weight="bold" color="danger">
      Not sent – tap to retry
    </Text>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
