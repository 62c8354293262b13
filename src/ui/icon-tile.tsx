import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { tones, type Tone } from '../theme/tones';
import { Icon } from './icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The rounded square that stands for a room, file, agent or bot. People have an Avatar. */
export function IconTile({ icon, tone = 'primary', size = 40, style }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] };
  return (
    <View style={[styles.tile, shape, style]}>
      <Icon icon={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
