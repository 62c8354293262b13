import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../theme/create-styles';
import { playImpactHaptic } from './haptics';

// A touch that turns into a scroll within this time does not flash the pressed state.
const PRESS_DELAY_MS = 60;

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  /** The pressed state: `opacity` for controls, `highlight` for rows. */
  feedback?: 'opacity' | 'highlight';
  onPress?: () => void;
  /** Also plays a haptic and is offered to screen readers as an action named `longPressLabel`. */
  onLongPress?: () => void;
  longPressLabel?: string;
}

export function Pressable({
  style,
  feedback = 'opacity',
  onPress,
  onLongPress,
  longPressLabel = 'More actions',
  disabled,
  ...pressableProps
}: PressableProps): ReactNode {
  const styles = useStyles();
  return (
    <NativePressable
      role="button"
      disabled={disabled}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={({ pressed }) => [style, pressed && styles[feedback], disabled && styles.disabled]}
      onPress={() => onPress?.()}
      {...(onLongPress && createLongPressProps(onLongPress, longPressLabel))}
      {...pressableProps}
    />
  );
}

function createLongPressProps(onLongPress: () => void, label: string): NativePressableProps {
  return {
    onLongPress: () => {
      playImpactHaptic('medium');
      onLongPress();
    },
    delayLongPress: 350,
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: () => onLongPress(),
  };
}

const useStyles = createStyles(({ colors }) => ({
  opacity: { opacity: 0.6 },
  highlight: { backgroundColor: colors.border },
  disabled: { opacity: 0.5 },
}));
