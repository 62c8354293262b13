import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Read by screen readers. Without it the icon is decorative. */
  label?: string;
}

export function Icon({ icon: Glyph, size = 20, color = 'textPrimary', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
