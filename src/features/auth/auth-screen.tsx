import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../theme/metrics';
import { Header } from '../../ui/header';
import { Logo } from '../../ui/logo';
import { FormScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/use-has-large-text';

interface AuthScreenProps {
  title: string;
  description?: string;
  /** Shows a back button in place of the logo. */
  hasBackButton?: boolean;
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The page layout of every screen that precedes sign-in. */
export function AuthScreen({
  title,
  description,
  hasBackButton,
  footer,
  scrollRef,
  children,
}: AuthScreenProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <FormScreen header={hasBackButton && <Header />} footer={footer} scrollRef={scrollRef}>
      {!hasBackButton && <View style={styles.spacer} />}
      <View style={styles.heading}>
        {!hasBackButton && (
          <View style={styles.logo}>
            <Logo size={72} />
          </View>
        )}
        <Text role="heading" variant={hasLargeText ? 'title' : 'display'}>
          {title}
        </Text>
        {description ? (
          <Text variant={hasLargeText ? 'subhead' : 'body'} color="textSecondary" style={styles.description}>
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Collapses when the screen is too short for its content.
  spacer: { flexGrow: 1, maxHeight: sizes.touchTarget },
  heading: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  logo: { marginBottom: spacing.md },
  description: { marginBottom: spacing.sm },
});
