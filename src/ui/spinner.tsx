import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ color = 'primary', style }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="In progress" color={colors[color]} style={style} />;
}
