import { useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStyles } from '../theme/create-styles';
import { durations, floatingShadow, radii, sizes, spacing, zIndices } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { announceMessage } from './announce';
import { TextButton } from './button';
import { Text } from './text';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
// Clears a composer or a footer button.
const BOTTOM_OFFSET = sizes.button + spacing.xxl;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message in place of the current toast. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  announceMessage(message);
}

/** Confirms a reversible action that has already happened. */
export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: 'Undo', onPress: onUndo });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeIn.duration(durations.long)} style={styles.toast}>
        <Text
          role="status"
          variant="subhead"
          weight="semibold"
          color="onInverseSurface"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="inversePrimary"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    zIndex: zIndices.toast,
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.inverseSurface,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
}));
