import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { Header } from '../../ui/header';
import { Logo } from '../../ui/logo';
import { FormScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface AuthScreenProps {
  title: string;
  description?: string;
  /** Shows a back button in place of the logo. */
  hasBackButton?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The page layout of every screen that precedes sign-in. */
export function AuthScreen({ title, description, hasBackButton, footer, children }: AuthScreenProps): ReactNode {
  return (
    <FormScreen header={hasBackButton && <Header />} footer={footer}>
      {!hasBackButton && <View style={styles.spacer} />}
      <View style={styles.heading}>
        {!hasBackButton && (
          <View style={styles.logo}>
            <Logo size={72} />
          </View>
        )}
        <Text role="heading" variant="display">
          {title}
        </Text>
        {description ? (
          <Text color="textSecondary" style={styles.description}>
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
