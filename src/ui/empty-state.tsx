import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { Button, type ButtonProps } from './button';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

// In points at the default text size. Below it, the illustration would push the action off the screen.
const MIN_ILLUSTRATED_HEIGHT = 450;

interface IllustrationProps {
  icon: LucideIcon;
  tone?: Tone;
  /** The icons of the two small tiles, or `null` for the main tile alone. */
  sideIcons?: [LucideIcon, LucideIcon] | null;
}

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  description?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Fills the space of absent content with an illustration, one sentence and the next action. */
export function EmptyState({
  title,
  description,
  action,
  secondaryAction,
  ...illustrationProps
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, hasLargeText && styles.largeTextContainer]}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <Illustration {...illustrationProps} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {description ? (
        <Text
          variant={hasLargeText ? 'subhead' : 'body'}
          color="textSecondary"
          align="center"
          style={styles.description}
        >
          {description}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
      </View>
    </View>
  );
}

/** An EmptyState that fills a Screen, and scrolls when large text makes it taller. */
export function ScrollingEmptyState(stateProps: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <EmptyState {...stateProps} />
    </ScrollView>
  );
}

function Illustration({ icon, tone, sideIcons = [SquareKanban, Folder] }: IllustrationProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {sideIcons && <IconTile icon={sideIcons[0]} tone="info" size={60} style={styles.leftTile} />}
      <View style={styles.mainTile}>
        <IconTile icon={icon} tone={tone} size={88} />
      </View>
      {sideIcons && <IconTile icon={sideIcons[1]} tone="warning" size={60} style={styles.rightTile} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    paddingBottom: 2 * spacing.xxxl,
  },
  largeTextContainer: { paddingHorizontal: spacing.sm },
  description: { maxWidth: 300 },
  actions: { minWidth: 240, maxWidth: '100%', gap: spacing.md, marginTop: spacing.md },
  illustration: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  mainTile: {
    zIndex: 1,
    marginHorizontal: -spacing.md,
    padding: spacing.xs,
    borderRadius: 30,
    backgroundColor: colors.background,
  },
  leftTile: { marginTop: spacing.lg, transform: [{ rotate: '-12deg' }] },
  rightTile: { marginTop: spacing.lg, transform: [{ rotate: '12deg' }] },
}));
