import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { spacing } from '../theme/metrics';
import { ScrollEdgeFade } from './scroll-edge-fade';

interface ScreenProps {
  /** Stays above the content: a Header, and any tabs or banner. */
  header?: ReactNode;
  children?: ReactNode;
}

/** The page background below the status bar. Its content does not scroll and has no margin. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {children}
    </View>
  );
}

/** The `contentContainerStyle` of a full-screen list: page margins, and room for the home indicator. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: insets.bottom + spacing.xxl };
}

/** A scrolling page of sections, with the page margin around them and a gap between them. */
export function ScrollScreen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  return (
    <Screen header={header}>
      <ScrollEdgeFade />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentStyle]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

interface FormScreenProps extends ScreenProps {
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A ScrollScreen that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({ header, footer, scrollRef, children }: FormScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <ScrollEdgeFade />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

// Space below the caret for the rest of the field and its error message.
const FIELD_MESSAGE_CLEARANCE = 48;

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
    // Fades the content out where it scrolls under the footer.
    boxShadow: `0 0 8px 6px ${colors.background}`,
  },
}));
