import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardChatScrollView, KeyboardGestureArea, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPOSER_MIN_HEIGHT } from '../../components/composer/composer';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

/** Links the composer's input to the gesture that drags the keyboard down. */
export const COMPOSER_NATIVE_ID = 'message-composer';

const FOOTER_MARGIN = spacing.sm;

/** Returns the part of the bottom inset that the open keyboard covers, by which content rises less than the keyboard. */
function useKeyboardOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - FOOTER_MARGIN, 0);
}

/** The feed's scroll view, which lifts its content with the keyboard. `props` includes FlashList's ref. */
export function FeedScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardChatScrollView
      // The insets that iOS adds on its own would conflict with those for the keyboard.
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      offset={useKeyboardOffset()}
      {...props}
    />
  );
}

/** Moves with the keyboard by the same distance as the feed's content. */
export function AboveKeyboardView(props: ViewProps): ReactNode {
  return <KeyboardStickyView offset={{ opened: useKeyboardOffset() }} {...props} />;
}

/** Lays out a feed above `footer`. Nothing is resized for the keyboard, as the Android window is not. */
export function KeyboardLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useKeyboardOffset() + FOOTER_MARGIN;

  return (
    <KeyboardGestureArea
      interpolator="ios"
      offset={COMPOSER_MIN_HEIGHT + FOOTER_MARGIN}
      textInputNativeID={COMPOSER_NATIVE_ID}
      style={styles.container}
    >
      {children}
      <AboveKeyboardView style={[styles.footer, { paddingBottom, backgroundColor: colors.background }]}>
        {footer}
      </AboveKeyboardView>
    </KeyboardGestureArea>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
