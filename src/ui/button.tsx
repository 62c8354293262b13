import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { tones } from '../theme/tones';
import { maxFontScales } from '../theme/typography';
import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

const VARIANT_COLORS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  destructive: { foreground: 'onPrimary', background: 'danger' },
  neutral: { foreground: 'textPrimary', background: 'surfaceMuted' },
  tonal: tones.primary,
  agent: tones.agent,
} as const;

interface BaseButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
}

export interface ButtonProps extends BaseButtonProps {
  /** A screen has at most one `filled` button. */
  variant?: keyof typeof VARIANT_COLORS;
  /** `small` is for cards and headers. */
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  size = 'regular',
  loading = false,
  onPress,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...pressableProps}
    >
      {loading ? <Spinner color={foreground} /> : icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant={size === 'small' ? 'label' : 'headline'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** A button without a background, such as "Add" beside a section title. */
export function TextButton({
  label,
  icon,
  color = 'primary',
  style,
  ...pressableProps
}: BaseButtonProps & { color?: ColorName }): ReactNode {
  return (
    <Pressable style={[styles.button, styles.text, style]} {...pressableProps}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={maxFontScales.control} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays buttons side by side at equal width, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.rowItem}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.capsule,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  text: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowItem: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
