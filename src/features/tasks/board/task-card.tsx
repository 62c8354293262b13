import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getDoneStage } from '../../../lib/task-stages';
import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/metrics';
import type { TaskList } from '../../../types/tasks';
import { Text } from '../../../ui/text';
import { AssigneeAvatars } from '../assignee-avatars';
import { TaskBadges } from '../task-badges';
import { CARD_FOOTER_HEIGHT, CARD_PADDING, MAX_TITLE_LINE_COUNT } from './board-layout';

export const TaskCard = memo(function TaskCard({ task, list }: { task: OverlaidTask; list: TaskList }): ReactNode {
  const styles = useStyles();
  const isDone = task.stage === getDoneStage(list);
  return (
    <View style={styles.card}>
      <Text
        variant="rowTitle"
        weight="bold"
        color={isDone ? 'textSecondary' : 'textPrimary'}
        numberOfLines={MAX_TITLE_LINE_COUNT}
      >
        {task.title}
      </Text>
      <View style={styles.footer}>
        <TaskBadges task={task} isDone={isDone} />
        <AssigneeAvatars userIds={task.assigneeIds} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: CARD_PADDING,
    borderRadius: radii.taskCard,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  footer: {
    minHeight: CARD_FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
