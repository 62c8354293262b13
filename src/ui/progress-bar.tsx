import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { radii, spacing } from '../theme/metrics';

/** `progress` is between 0 and 1; `label` is read by screen readers. */
export function ProgressBar({ progress, label }: { progress: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { marginTop: spacing.xs, borderRadius: radii.capsule, backgroundColor: colors.surfaceMuted },
  fill: { height: 5, borderRadius: radii.capsule, backgroundColor: colors.primary },
}));
