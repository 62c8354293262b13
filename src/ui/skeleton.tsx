import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles } from '../theme/create-styles';
import { radii, spacing } from '../theme/metrics';
import { Card } from './card';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the SkeletonBlocks inside it and announces them as one "Loading" element. */
export function Skeleton({ children, style }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height = 12, radius = radii.chip }: SkeletonBlockProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** The first-load placeholder of a list card. */
export function ListSkeleton({ rowCount = 6, style }: { rowCount?: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={style}>
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '45%' : '60%'} height={14} />
              <SkeletonBlock width={index % 2 === 0 ? '80%' : '70%'} />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { backgroundColor: colors.border },
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
