import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { calculateBoardGeometry, CARD_GAP, COLUMN_GAP, COLUMN_HEADER_HEIGHT, COLUMN_PADDING } from './board-layout';

const CARD_COUNTS = [4, 2];

export function BoardSkeleton(): ReactNode {
  const styles = useStyles();
  const { columnWidth } = calculateBoardGeometry(useWindowDimensions().width, CARD_COUNTS.length, useHasLargeText());
  return (
    <Skeleton style={styles.board}>
      {CARD_COUNTS.map((cardCount) => (
        <View key={cardCount} style={[styles.column, { width: columnWidth }]}>
          {Array.from({ length: cardCount }, (_, index) => (
            <View key={index} style={styles.card}>
              <SkeletonBlock width={index % 2 === 0 ? '80%' : '60%'} height={14} />
              <SkeletonBlock width={64} height={20} />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  board: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: COLUMN_GAP,
    overflow: 'hidden',
    paddingHorizontal: spacing.page,
  },
  column: {
    gap: CARD_GAP,
    padding: COLUMN_PADDING,
    paddingTop: COLUMN_HEADER_HEIGHT,
    borderRadius: radii.bubble,
    backgroundColor: colors.surfaceMuted,
  },
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.taskCard, backgroundColor: colors.surface },
}));
