import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { formatCount } from '../../../lib/format-count';
import { truncateText } from '../../../lib/truncate-text';
import { createStyles } from '../../../theme/create-styles';
import { durations, radii, spacing } from '../../../theme/metrics';
import { Chip } from '../../../ui/chip';
import { playSelectionHaptic } from '../../../ui/haptics';
import type { BoardColumn } from './board-columns';
import type { DragValues } from './use-drag-values';
import { useEdgeScroll } from './use-edge-scroll';

// A longer name would hide its count and the neighboring drop targets.
const MAX_NAME_LENGTH = 16;

interface StageChipsProps {
  columns: BoardColumn[];
  currentColumnIndex: number;
  drag: DragValues;
  isCardLifted: boolean;
  onSelect: (columnIndex: number) => void;
}

/** One chip per stage. Pressing it scrolls to its column, and dropping a card on it moves the task there. */
export function StageChips({ columns, currentColumnIndex, drag, isCardLifted, onSelect }: StageChipsProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const { phase, pointer, target, chipRowTop, chipCenters, chipScrollOffset } = drag;
  const [centersByIndex, setCentersByIndex] = useState<Record<number, number>>({});

  const { ref: scrollViewRef, ...scrollProps } = useEdgeScroll({
    horizontal: true,
    scrollOffset: chipScrollOffset,
    isCardLifted,
    getPointerPosition: () => {
      'worklet';
      return phase.get() === 'moving' && target.get()?.isChip ? pointer.get().x : null;
    },
  });

  useEffect(() => {
    chipCenters.set(columns.map((_column, index) => centersByIndex[index] ?? 0));
  }, [centersByIndex, chipCenters, columns]);

  const currentCenter = centersByIndex[currentColumnIndex] ?? 0;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(currentCenter - windowWidth / 2, 0) });
  }, [currentCenter, scrollViewRef, windowWidth]);

  function recordCenter(index: number, { x, width }: LayoutRectangle): void {
    setCentersByIndex((centers) => ({ ...centers, [index]: x + width / 2 }));
  }

  return (
    <View
      onLayout={(event) => chipRowTop.set(event.nativeEvent.layout.y)}
      style={[styles.row, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      <Animated.ScrollView ref={scrollViewRef} {...scrollProps} contentContainerStyle={styles.chips}>
        {columns.map(({ stage, tasks }, index) => (
          <View key={`${index}/${stage}`} onLayout={(event) => recordCenter(index, event.nativeEvent.layout)}>
            {isCardLifted && <DropRing columnIndex={index} target={target} />}
            <Chip
              label={`${truncateText(stage, MAX_NAME_LENGTH)} ${tasks.length}`}
              aria-label={`Show ${stage}, ${formatCount(tasks.length, 'task')}`}
              selected={index === currentColumnIndex}
              onPress={() => onSelect(index)}
            />
          </View>
        ))}
      </Animated.ScrollView>
    </View>
  );
}

/** Surrounds a chip while the lifted card is over it. */
function DropRing({ columnIndex, target }: Pick<DragValues, 'target'> & { columnIndex: number }): ReactNode {
  const styles = useStyles();
  const isTargeted = useDerivedValue(() => target.get()?.isChip === true && target.get()?.columnIndex === columnIndex);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTargeted.get() ? 1 : 0, { duration: durations.short }),
  }));
  // The finger covers the chip, so entering it is also felt.
  useAnimatedReaction(
    () => isTargeted.get(),
    (isEntered) => isEntered && scheduleOnRN(playSelectionHaptic),
  );
  return <Animated.View style={[styles.ring, opacityStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingTop: spacing.sm },
  chips: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.page },
  ring: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    borderRadius: radii.chip + spacing.xs,
    borderCurve: 'continuous',
    backgroundColor: colors.primary,
  },
}));
