import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBadgeCount } from '../lib/format-count';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { tones, type Tone } from '../theme/tones';
import { maxFontScales } from '../theme/typography';
import { Icon } from './icon';
import { Text, type TextProps } from './text';

const BADGE_TEXT_PROPS: TextProps = {
  variant: 'caption',
  weight: 'bold',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.compact,
};

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted status label, such as "Owner" or "Urgent". */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text color={foreground} {...BADGE_TEXT_PROPS}>
        {label}
      </Text>
    </View>
  );
}

interface CountBadgeProps {
  count: number;
  /** Read by screen readers in place of the number, such as "4 unread". */
  label: string;
  color?: 'primary' | 'danger';
  /** Shown before the number, such as "@". */
  prefix?: string;
}

/** A filled counter that shows up to "99+", and nothing for zero. */
export function CountBadge({ count, label, color = 'primary', prefix }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, styles.count, { backgroundColor: colors[color] }]}
    >
      <Text color="onPrimary" {...BADGE_TEXT_PROPS}>
        {prefix ? `${prefix} ${formatBadgeCount(count)}` : formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
  },
  count: { minWidth: 22, paddingHorizontal: 6 },
});
