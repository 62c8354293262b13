import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../lib/format-count';
import { spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { useAnnouncement } from '../../ui/announce';
import { Text } from '../../ui/text';

const WARNING_THRESHOLD = 500;

/** Appears when few characters remain. `remainingCount` is negative past the limit. */
export function LengthCounter({ remainingCount }: { remainingCount: number }): ReactNode {
  const isOverLimit = remainingCount < 0;
  useAnnouncement(isOverLimit ? 'This message is too long to send' : undefined);
  if (remainingCount > WARNING_THRESHOLD) return null;

  return (
    <Text
      variant="caption"
      color={isOverLimit ? 'danger' : 'textTertiary'}
      maxFontSizeMultiplier={maxFontScales.compact}
      style={styles.counter}
    >
      {`${formatCount(Math.abs(remainingCount), 'character')} ${isOverLimit ? 'too many' : 'left'}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.xl },
});
