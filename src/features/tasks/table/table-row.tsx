import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PRIORITY_BADGES } from '../../../components/task-priorities';
import { formatDate } from '../../../lib/format-date';
import { getDoneStage } from '../../../lib/task-stages';
import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/metrics';
import { tones } from '../../../theme/tones';
import type { TaskList } from '../../../types/tasks';
import { Badge } from '../../../ui/badge';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { AssigneeAvatars } from '../assignee-avatars';
import { getDueTone } from '../due-dates';
import { StageDot } from '../stage-dot';
import { openOrRetryTask, showTaskActions } from '../task-actions';
import { SyncStatus } from '../task-badges';
import type { SortColumn } from './sort-tasks';
import { TABLE_PADDING, TITLE_LINE_COUNT, type TableLayout } from './table-layout';

interface TableRowProps {
  task: OverlaidTask;
  list: TaskList;
  layout: TableLayout;
  canWrite: boolean;
}

export const TableRow = memo(function TableRow({ task, list, layout, canWrite }: TableRowProps): ReactNode {
  const styles = useStyles();
  const getCellStyle = (column: SortColumn) => [styles.cell, { width: layout.columnWidths[column] }];
  const dueTone = getDueTone(task.dueAt, task.stage === getDoneStage(list));

  return (
    <Pressable
      feedback="highlight"
      onPress={() => openOrRetryTask(task)}
      onLongPress={canWrite ? () => showTaskActions(task, list) : undefined}
    >
      <View style={[styles.row, { height: layout.rowHeight }]}>
        <View style={[getCellStyle('title'), styles.titleCell]}>
          <Text variant="label" numberOfLines={task.syncStatus ? 1 : TITLE_LINE_COUNT}>
            {task.title}
          </Text>
          <SyncStatus task={task} />
        </View>
        <View style={getCellStyle('priority')}>
          <Badge {...PRIORITY_BADGES[task.priority]} />
        </View>
        <View style={getCellStyle('due')}>
          <Text variant="subhead" weight={dueTone === 'neutral' ? 'regular' : 'bold'} color={tones[dueTone].foreground}>
            {task.dueAt === null ? '–' : formatDate(task.dueAt)}
          </Text>
        </View>
        <View style={getCellStyle('assignee')}>
          <AssigneeAvatars userIds={task.assigneeIds} maxCount={2} />
        </View>
        <View style={getCellStyle('stage')}>
          <StageDot list={list} stage={task.stage} />
          <Text variant="subhead" color="textSecondary" numberOfLines={TITLE_LINE_COUNT} style={styles.stageName}>
            {task.stage}
          </Text>
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    marginLeft: TABLE_PADDING,
    borderTopWidth: sizes.divider,
    borderTopColor: colors.border,
  },
  cell: { flexDirection: 'row', alignItems: 'center' },
  titleCell: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', paddingRight: spacing.sm },
  stageName: { flex: 1, paddingHorizontal: spacing.sm },
}));
