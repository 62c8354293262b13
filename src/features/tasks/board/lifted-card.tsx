import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import { createStyles } from '../../../theme/create-styles';
import { liftedShadow, radii, sizes } from '../../../theme/metrics';
import type { TaskList } from '../../../types/tasks';
import type { BoardGeometry } from './board-layout';
import { getSlotOrigin } from './drag-geometry';
import { TaskCard } from './task-card';
import { DRAG_SPRING, type DragValues } from './use-drag-values';

const TILT_DEGREES = 2.5;
// Over the stage chips, the card shrinks and rises so that it does not cover them.
const CHIP_HOVER_SCALE = 0.6;
const CHIP_HOVER_RISE = 64;

interface LiftedCardProps {
  task: OverlaidTask;
  list: TaskList;
  geometry: BoardGeometry;
  drag: DragValues;
}

/** The copy of a card that follows the finger. It is outside the columns, which would clip it. */
export function LiftedCard({ task, list, geometry, drag }: LiftedCardProps): ReactNode {
  const styles = useStyles();
  const { pointer, grabOffset, target, liftProgress, measurements } = drag;
  const chipHoverProgress = useDerivedValue(() => withSpring<number>(target.get()?.isChip ? 1 : 0, DRAG_SPRING));

  const positionStyle = useAnimatedStyle(() => {
    const slot = target.get();
    const progress = liftProgress.get();
    const heldOrigin = {
      x: pointer.get().x - grabOffset.get().x,
      y: pointer.get().y - grabOffset.get().y - CHIP_HOVER_RISE * chipHoverProgress.get(),
    };
    // A card that is dropped on a chip has no visible slot, and fades where it is.
    const restOrigin = slot && !slot.isChip ? getSlotOrigin(slot, geometry, measurements.get()) : heldOrigin;
    return {
      opacity: slot?.isChip ? progress : 1,
      transform: [
        { translateX: interpolate(progress, [0, 1], [restOrigin.x, heldOrigin.x]) },
        { translateY: interpolate(progress, [0, 1], [restOrigin.y, heldOrigin.y]) },
        { rotate: `${(TILT_DEGREES * progress).toFixed(2)}deg` },
        { scale: interpolate(chipHoverProgress.get(), [0, 1], [1, CHIP_HOVER_SCALE]) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden testID="lifted-card" style={[styles.card, { width: geometry.cardWidth }, positionStyle]}>
      <TaskCard task={task} list={list} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: radii.taskCard,
    boxShadow: liftedShadow,
    // In the dark theme, the shadow alone does not separate it from the cards below.
    outlineWidth: sizes.divider,
    outlineStyle: 'solid',
    outlineColor: colors.control,
  },
}));
