import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyToClipboard } from '../../ui/copy-to-clipboard';
import { Icon } from '../../ui/icon';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { discardSecrets, useRevealedSecrets, type Secret } from './revealed-secrets';

interface SecretsScreenProps {
  /** The screen's own route, as passed to `revealSecrets`. */
  route: string;
  header: ReactNode;
  children: ReactNode;
}

/** A ScrollScreen that begins with the secrets that were just issued, if any. */
export function SecretsScreen({ route, header, children }: SecretsScreenProps): ReactNode {
  const secrets = useRevealedSecrets(route);
  return (
    // A new key resets the scroll position, which brings a new secret into view.
    <ScrollScreen key={secrets?.at(-1)?.value} header={header}>
      {secrets && <SecretsCard secrets={secrets} onDismiss={() => discardSecrets(route)} />}
      {children}
    </ScrollScreen>
  );
}

function SecretsCard({ secrets, onDismiss }: { secrets: Secret[]; onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const isSingle = secrets.length === 1;
  return (
    <Card color="warningContainer" style={styles.card}>
      <View style={styles.title}>
        <Icon icon={KeyRound} size={18} color="warning" />
        <Text
          role="alert"
          variant="rowTitle"
          weight="bold"
          color="warning"
          maxFontSizeMultiplier={maxFontScales.heading}
          style={styles.text}
        >
          {isSingle ? "Copy this now. It's shown once." : "Copy these now. They're shown once."}
        </Text>
      </View>
      {secrets.map(({ label, value }) => (
        <View key={label} style={styles.secret}>
          <View style={styles.text}>
            <Text variant="caption" color="textTertiary">
              {label}
            </Text>
            <Text variant="subhead" selectable maxFontSizeMultiplier={maxFontScales.compact}>
              {value}
            </Text>
          </View>
          <TextButton
            label="Copy"
            aria-label={`Copy ${label}`}
            onPress={() => copyToClipboard(value, `${label} copied`)}
          />
        </View>
      ))}
      <TextButton
        label={isSingle ? "I've saved it" : "I've saved them"}
        color="warning"
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
  secret: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.field,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  dismissButton: { marginTop: -spacing.xs },
}));
