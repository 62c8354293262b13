import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { radii, sizes, spacing } from '../theme/metrics';
import { useAnnouncement } from './announce';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

const BORDER_WIDTH = 2;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** Tints the field, for use on a card. */
  onSurface?: boolean;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  onSurface,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label" color="textTertiary" style={styles.label}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          onSurface && styles.tintedFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon icon={icon} color="textTertiary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(secureTextEntry && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textTertiary"
            iconSize={20}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** The line below a form control: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" variant="subhead" color="danger" style={styles.message}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textTertiary" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xxs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderRadius: radii.field,
    borderCurve: 'continuous',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  tintedFrame: { borderColor: colors.background, backgroundColor: colors.background },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: { flex: 1, minHeight: sizes.button - 2 * BORDER_WIDTH },
  multilineInput: { minHeight: 104, maxHeight: 240, paddingVertical: spacing.md, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md },
  message: { paddingHorizontal: spacing.xs },
}));
