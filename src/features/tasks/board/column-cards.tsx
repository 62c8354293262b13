import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../../theme/metrics';
import { TextButton } from '../../../ui/button';
import { openNewTask } from '../task-routes';
import { BoardCard, type BoardCardProps } from './board-card';
import { COLUMN_HEADER_HEIGHT, COLUMN_PADDING, isNearViewport } from './board-layout';
import { getGapIndex } from './drag-geometry';
import type { BoardColumn } from './board-columns';
import { DropPlaceholder } from './drop-placeholder';
import { useEdgeScroll } from './use-edge-scroll';

/** The mounted range follows the scroll offset in steps of this size, so that scrolling does not render every frame. */
const SCROLL_STEP = 200;

interface ColumnCardsProps extends Omit<BoardCardProps, 'task' | 'cardIndex' | 'top' | 'isLifted'> {
  column: BoardColumn;
  cardOffsets: number[];
  isNearScreen: boolean;
  liftedTaskId: string | undefined;
}

/** A column's scrolling content. It mounts only the cards near the viewport, each at its offset. */
export function ColumnCards({
  column: { stage, tasks },
  cardOffsets,
  isNearScreen,
  liftedTaskId,
  ...cardProps
}: ColumnCardsProps): ReactNode {
  const { list, columnIndex, canWrite, drag, gapHeight } = cardProps;
  const { phase, pointer, target, columnScrollOffsets } = drag;
  const { height: windowHeight } = useWindowDimensions();
  const scrollOffset = useSharedValue(0);
  const [steppedScrollOffset, setSteppedScrollOffset] = useState(0);

  const scrollProps = useEdgeScroll({
    horizontal: false,
    scrollOffset,
    isCardLifted: liftedTaskId !== undefined,
    getPointerPosition: () => {
      'worklet';
      const isTargeted = phase.get() === 'moving' && getGapIndex(target.get(), columnIndex) < Infinity;
      return isTargeted ? pointer.get().y - COLUMN_HEADER_HEIGHT : null;
    },
  });
  useAnimatedReaction(
    () => scrollOffset.get(),
    (offset) => columnScrollOffsets.set({ ...columnScrollOffsets.get(), [columnIndex]: offset }),
  );
  useAnimatedReaction(
    () => Math.round(scrollOffset.get() / SCROLL_STEP) * SCROLL_STEP,
    (offset, previousOffset) => offset !== previousOffset && scheduleOnRN(setSteppedScrollOffset, offset),
  );

  const cards = tasks.flatMap((task, cardIndex) => {
    const top = cardOffsets[cardIndex] ?? 0;
    // The lifted card stays mounted, because the touch belongs to its view.
    const isLifted = task.id === liftedTaskId;
    if (!isLifted && !(isNearScreen && isNearViewport(top, steppedScrollOffset, windowHeight))) return [];
    return <BoardCard key={task.id} task={task} cardIndex={cardIndex} top={top} isLifted={isLifted} {...cardProps} />;
  });

  return (
    <Animated.ScrollView {...scrollProps} alwaysBounceVertical={false} style={styles.scrollView}>
      <View style={[styles.cards, { height: (cardOffsets.at(-1) ?? 0) + gapHeight }]}>
        {gapHeight > 0 && (
          <DropPlaceholder columnIndex={columnIndex} cardOffsets={cardOffsets} gapHeight={gapHeight} target={target} />
        )}
        {cards}
      </View>
      {canWrite && (
        <TextButton
          icon={Plus}
          label="Add task"
          aria-label={`Add task to ${stage}`}
          onPress={() => openNewTask({ roomId: list.roomId, stage })}
          style={styles.addButton}
        />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  cards: { marginHorizontal: COLUMN_PADDING },
  addButton: { justifyContent: 'flex-start', marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
