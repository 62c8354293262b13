import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '../../../theme/create-styles';
import { radii } from '../../../theme/metrics';
import { CARD_GAP } from './board-layout';
import { getGapIndex } from './drag-geometry';
import type { DragValues } from './use-drag-values';

interface DropPlaceholderProps extends Pick<DragValues, 'target'> {
  columnIndex: number;
  cardOffsets: number[];
  gapHeight: number;
}

/** Outlines the slot of this column into which the lifted card would be dropped. */
export function DropPlaceholder({ columnIndex, cardOffsets, gapHeight, target }: DropPlaceholderProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const top = cardOffsets[getGapIndex(target.get(), columnIndex)];
    return { opacity: top === undefined ? 0 : 0.4, transform: [{ translateY: top ?? 0 }] };
  });
  return <Animated.View style={[styles.placeholder, { height: gapHeight - CARD_GAP }, positionStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    position: 'absolute',
    width: '100%',
    borderRadius: radii.taskCard,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
