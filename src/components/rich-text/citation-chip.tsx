import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';

const CHIP_SIZE = 18;
const VERTICAL_SLOP = (sizes.touchTarget - CHIP_SIZE) / 2;
// A wider target would cover an adjacent chip. The answer's source list has a full-size row for each.
const HIT_SLOP = { top: VERTICAL_SLOP, bottom: VERTICAL_SLOP, left: spacing.xs, right: VERTICAL_SLOP };

/** The number of an agent's source, inside a paragraph. It opens the cited message. */
export function CitationChip({ label, messageId }: { label: string; messageId: string }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="link"
      aria-label={`Source ${label}`}
      hitSlop={HIT_SLOP}
      onPress={() => router.push(`/messages/${messageId}`)}
      style={styles.chip}
    >
      <Text variant="caption" weight="bold" color="agent">
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minWidth: CHIP_SIZE + spacing.xxs,
    minHeight: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.agentContainer,
    // An inline view rests on the text's baseline.
    transform: [{ translateY: spacing.xxs }],
  },
}));
