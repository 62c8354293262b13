import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyles } from '../theme/create-styles';
import { durations, radii, spacing, zIndices } from '../theme/metrics';
import { getTitleVariant, maxFontScales } from '../theme/typography';
import { Button, ButtonRow } from './button';
import { Card } from './card';
import { Text } from './text';
import { useHardwareBack } from './use-hardware-back';
import { useHasLargeText } from './use-has-large-text';

export interface DialogOptions {
  /** A question that names the object, such as `Delete “design”?`. */
  title: string;
  message?: string;
  /** Repeats the verb of the title. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogProps extends DialogOptions {
  onConfirm: () => void;
  onCancel: () => void;
  isSubmitting?: boolean;
  children?: ReactNode;
}

/**
 * Not a native Modal, which on Android is a window of its own: it does not open the keyboard for an `autoFocus` field,
 * and the screen below it misses the keyboard's events.
 */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
  isSubmitting,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  useHardwareBack(true, onCancel);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      entering={FadeIn.duration(durations.short)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, hasLargeText && styles.largeTextContent]}
        >
          <Card style={styles.card}>
            <Text role="heading" variant={getTitleVariant(title)} maxFontSizeMultiplier={maxFontScales.heading}>
              {title}
            </Text>
            {message ? (
              <Text variant={hasLargeText ? 'subhead' : 'body'} color="textSecondary">
                {message}
              </Text>
            ) : null}
            {children}
            <ButtonRow>
              <Button label={cancelLabel} variant="neutral" size="small" onPress={onCancel} />
              <Button
                label={confirmLabel}
                variant={destructive ? 'destructive' : 'filled'}
                size="small"
                loading={isSubmitting}
                onPress={onConfirm}
              />
            </ButtonRow>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { zIndex: zIndices.dialog, backgroundColor: colors.scrim },
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: 2 * spacing.xxxl,
  },
  largeTextContent: { paddingHorizontal: spacing.sm },
  card: { width: '100%', maxWidth: 380, gap: spacing.lg, padding: spacing.xl, borderRadius: radii.sheet },
}));
