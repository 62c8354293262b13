import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRoomTitle } from '../../../components/use-room-title';
import { getDoneStage } from '../../../lib/task-stages';
import { useRoom } from '../../../sync/rooms/use-rooms';
import type { AssignedTask } from '../../../sync/tasks/use-tasks';
import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/metrics';
import { playImpactHaptic } from '../../../ui/haptics';
import { IconButton } from '../../../ui/icon-button';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { moveToStage, openOrRetryTask, showTaskActions } from '../task-actions';
import { TaskBadges } from '../task-badges';

export function MyTaskRow({ task, list }: AssignedTask): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const roomTitle = useRoomTitle(useRoom(task.roomId).data);

  function markAsDone(): void {
    playImpactHaptic();
    void moveToStage(task, getDoneStage(list));
  }

  return (
    <View>
      <Pressable
        feedback="highlight"
        onPress={() => openOrRetryTask(task)}
        onLongPress={() => showTaskActions(task, list)}
      >
        <View style={styles.body}>
          <Text variant="rowTitle" weight="bold" numberOfLines={hasLargeText ? 4 : 2}>
            {task.title}
          </Text>
          <Text variant="subhead" color="textTertiary" numberOfLines={hasLargeText ? 3 : 2} style={styles.location}>
            {roomTitle} · {list.name} · {task.stage}
          </Text>
          <TaskBadges task={task} />
        </View>
      </Pressable>
      <IconButton
        icon={Circle}
        label={`Mark “${task.title}” as done`}
        color="textTertiary"
        onPress={markAsDone}
        style={[styles.doneButton, hasLargeText && styles.largeTextDoneButton]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: {
    marginLeft: sizes.touchTarget + spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderBottomWidth: sizes.divider,
    borderBottomColor: colors.border,
  },
  location: { marginBottom: spacing.sm },
  doneButton: { position: 'absolute', top: spacing.xxs, left: spacing.xs },
  largeTextDoneButton: { top: 10 },
}));
