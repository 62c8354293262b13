import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '../theme/create-styles';
import { durations, radii, sizes } from '../theme/metrics';
import { playSelectionHaptic } from './haptics';
import { ListRow, type ListRowProps } from './list-row';
import { Pressable, type PressableProps } from './pressable';
import { useHasLargeText } from './use-has-large-text';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
// Below it, a one-word title such as "Notifications" does not fit beside the switch.
const MIN_INLINE_SWITCH_WIDTH = 180;

interface SwitchState {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A switch on its own, for the `control` of a row that has another action. `label` is read by screen readers. */
export function Switch({ label, disabled, ...state }: SwitchState & { label: string; disabled?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} disabled={disabled} style={styles.touchTarget} {...createSwitchProps(state)}>
      <SwitchTrack value={state.value} />
    </Pressable>
  );
}

/** A row that toggles when any part of it is pressed. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchState & Omit<ListRowProps, 'value'>): ReactNode {
  const track = <SwitchTrack value={value} />;
  const trackProps = useHasLargeText(MIN_INLINE_SWITCH_WIDTH) ? { trailing: track } : { indicator: track };
  return <ListRow {...trackProps} {...createSwitchProps({ value, onValueChange })} {...rowProps} />;
}

function createSwitchProps({
  value,
  onValueChange,
}: SwitchState): Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  return {
    role: 'switch',
    'aria-checked': value,
    onPress: () => {
      playSelectionHaptic();
      onValueChange(!value);
    },
  };
}

function SwitchTrack({ value }: { value: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.capsule, backgroundColor: colors.switchThumb },
}));
