import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import type { Task, TaskList } from '../../../types/tasks';
import { Pressable } from '../../../ui/pressable';
import { openOrRetryTask } from '../task-actions';
import { getGapIndex } from './drag-geometry';
import { TaskCard } from './task-card';
import { DRAG_SPRING, type DragValues } from './use-drag-values';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Move or delete' }];

export interface BoardCardProps {
  task: OverlaidTask;
  list: TaskList;
  columnIndex: number;
  cardIndex: number;
  /** The card's offset in its column, with the lifted card left out. */
  top: number;
  /** The height of the gap for the lifted card, or 0 while there is none. */
  gapHeight: number;
  isLifted: boolean;
  canWrite: boolean;
  drag: DragValues;
  onMeasureCard: (task: Task, height: number) => void;
  onShowActions: (taskId: string) => void;
}

/** A card in its column. It moves aside for the lifted card on the UI thread. */
export const BoardCard = memo(function BoardCard({
  task,
  list,
  columnIndex,
  cardIndex,
  top,
  gapHeight,
  isLifted,
  canWrite,
  drag: { target },
  onMeasureCard,
  onShowActions,
}: BoardCardProps): ReactNode {
  // A lift or a drop changes `top` and `gapHeight` together and by the same amount, so neither moves the card.
  const positionStyle = useAnimatedStyle(() => {
    // While hidden, the lifted card follows the target, so that it is in place when it shows again.
    if (isLifted) return { transform: [{ translateY: target.get()?.top ?? top }] };
    const isBelowGap = cardIndex >= getGapIndex(target.get(), columnIndex);
    return { transform: [{ translateY: withSpring(isBelowGap ? top + gapHeight : top, DRAG_SPRING) }] };
  });

  return (
    <Animated.View
      onLayout={(event) => onMeasureCard(task, event.nativeEvent.layout.height)}
      style={[styles.card, isLifted && styles.liftedCard, positionStyle]}
    >
      <Pressable
        accessibilityActions={canWrite ? ACCESSIBILITY_ACTIONS : undefined}
        onAccessibilityAction={() => onShowActions(task.id)}
        onPress={() => openOrRetryTask(task)}
      >
        <TaskCard task={task} list={list} />
      </Pressable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', width: '100%' },
  liftedCard: { opacity: 0 },
});
