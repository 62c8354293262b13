import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { tones, type Tone } from '../theme/tones';
import { maxFontScales } from '../theme/typography';
import { useAnnouncement } from './announce';
import { TextButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

const OUTCOME_TONES: Tone[] = ['danger', 'warning', 'success'];

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Whether screen readers speak `message` as it appears. By default they do for the tones of an outcome. */
  isAnnounced?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon = CircleAlert,
  action,
  isAnnounced = OUTCOME_TONES.includes(tone),
  maxFontSizeMultiplier = maxFontScales.content,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={16} color={foreground} />
      <Text
        role="alert"
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton color={foreground} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.bubble,
    borderCurve: 'continuous',
  },
  // With large text, the minimum width moves the action to a line of its own.
  message: { flex: 1, minWidth: '55%', paddingVertical: spacing.sm },
});
