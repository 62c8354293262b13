import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStyles } from '../../../theme/create-styles';
import { durations, floatingShadow, sizes, spacing } from '../../../theme/metrics';
import { CountBadge } from '../../../ui/badge';
import { IconButton } from '../../../ui/icon-button';
import { AboveKeyboardView } from '../keyboard-layout';

export function JumpToLatestButton({ unreadCount, onPress }: { unreadCount: number; onPress: () => void }): ReactNode {
  const styles = useStyles();

  return (
    <AboveKeyboardView style={styles.container}>
      <Animated.View entering={FadeIn.duration(durations.short)}>
        <IconButton icon={ArrowDown} label="Jump to latest" onPress={onPress} style={styles.button} />
        <View style={styles.badge}>
          <CountBadge count={unreadCount} label={`${unreadCount} unread below`} />
        </View>
      </Animated.View>
    </AboveKeyboardView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', right: spacing.page, bottom: spacing.md },
  // The border separates the button from a bubble of the same color beneath it.
  button: {
    borderWidth: sizes.divider,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  badge: { position: 'absolute', top: -spacing.lg, alignSelf: 'center', pointerEvents: 'none' },
}));
