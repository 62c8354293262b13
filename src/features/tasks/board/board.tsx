import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import { spacing } from '../../../theme/metrics';
import type { TaskList } from '../../../types/tasks';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { calculateBoardGeometry, calculateCardOffsets, CARD_GAP, COLUMN_GAP } from './board-layout';
import { ColumnCards } from './column-cards';
import { ColumnFrame } from './column-frame';
import { findNearestIndex } from './drag-geometry';
import { LiftedCard } from './lifted-card';
import { StageChips } from './stage-chips';
import { useCardHandlers } from './use-card-handlers';
import { useCardHeights } from './use-card-heights';
import { useDragGesture } from './use-drag-gesture';
import { useDragValues } from './use-drag-values';
import { useEdgeScroll } from './use-edge-scroll';

interface BoardProps {
  list: TaskList;
  /** In board order. */
  tasks: OverlaidTask[];
  canWrite: boolean;
}

export function Board({ list, tasks, canWrite }: BoardProps): ReactNode {
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const columns = useMemo(
    () => list.stages.map((stage) => ({ stage, tasks: tasks.filter((task) => task.stage === stage) })),
    [list.stages, tasks],
  );
  const geometry = useMemo(
    () => calculateBoardGeometry(width, columns.length, hasLargeText),
    [width, columns.length, hasLargeText],
  );
  const { snapOffsets } = geometry;

  const { liftedTask, handleLift, handleDrop, showActions } = useCardHandlers({ list, columns });
  const liftedTaskId = liftedTask?.id;
  const { getCardHeight, recordCardHeight } = useCardHeights(geometry.cardWidth);
  const cardOffsets = useMemo(() => {
    const getLayoutHeight = (task: OverlaidTask) => (task.id === liftedTaskId ? 0 : getCardHeight(task));
    return columns.map((column) => calculateCardOffsets(column.tasks.map(getLayoutHeight)));
  }, [columns, getCardHeight, liftedTaskId]);

  const drag = useDragValues(cardOffsets);
  const { phase, pointer, target, boardScrollOffset } = drag;
  const { ref: scrollViewRef, ...scrollProps } = useEdgeScroll({
    horizontal: true,
    scrollOffset: boardScrollOffset,
    isCardLifted: liftedTask !== undefined,
    getPointerPosition: () => {
      'worklet';
      return phase.get() === 'moving' && !target.get()?.isChip ? pointer.get().x : null;
    },
  });
  const scrollToColumn = useCallback(
    (columnIndex: number) => scrollViewRef.current?.scrollTo({ x: snapOffsets[columnIndex] }),
    [scrollViewRef, snapOffsets],
  );
  const gesture = useDragGesture(drag, geometry, {
    isEnabled: canWrite,
    onLift: handleLift,
    onRelease: scrollToColumn,
    onDrop: handleDrop,
  });

  const [currentColumnIndex, setCurrentColumnIndex] = useState(0);
  useAnimatedReaction(
    () => findNearestIndex(snapOffsets, boardScrollOffset.get()),
    (index, previousIndex) => index !== previousIndex && scheduleOnRN(setCurrentColumnIndex, index),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.board}>
        <Animated.ScrollView
          ref={scrollViewRef}
          {...scrollProps}
          snapToOffsets={snapOffsets}
          decelerationRate="fast"
          contentContainerStyle={styles.columns}
        >
          {columns.map((column, columnIndex) => (
            <ColumnFrame
              key={column.stage}
              list={list}
              column={column}
              width={geometry.columnWidth}
              canWrite={canWrite}
            >
              <ColumnCards
                list={list}
                column={column}
                columnIndex={columnIndex}
                cardOffsets={cardOffsets[columnIndex] ?? []}
                isNearScreen={Math.abs(columnIndex - currentColumnIndex) <= geometry.mountedColumnRadius}
                canWrite={canWrite}
                drag={drag}
                liftedTaskId={liftedTaskId}
                gapHeight={liftedTask ? getCardHeight(liftedTask) + CARD_GAP : 0}
                onMeasureCard={recordCardHeight}
                onShowActions={showActions}
              />
            </ColumnFrame>
          ))}
        </Animated.ScrollView>
        <StageChips
          columns={columns}
          currentColumnIndex={currentColumnIndex}
          drag={drag}
          isCardLifted={liftedTask !== undefined}
          onSelect={scrollToColumn}
        />
        {liftedTask && <LiftedCard task={liftedTask} list={list} geometry={geometry} drag={drag} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: spacing.page },
});
