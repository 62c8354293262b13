import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { radii, sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of filling the width. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  compact,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  // With large text, the longest label needs more than an equal share.
  const widthStyle = useHasLargeText() ? styles.proportionalWidth : styles.equalWidth;

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'primary' : 'textTertiary';
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(segment.value)}
            style={[styles.touchTarget, !compact && widthStyle]}
          >
            <View style={[styles.segment, compact && styles.compactSegment, isSelected && styles.selectedSegment]}>
              {segment.icon && <Icon icon={segment.icon} size={16} color={color} />}
              <Text
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.compact}
                style={styles.label}
              >
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.capsule, backgroundColor: colors.surfaceMuted },
  touchTarget: { height: sizes.touchTarget, padding: 3 },
  equalWidth: { flex: 1 },
  proportionalWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
  compactSegment: { paddingHorizontal: 10 },
  selectedSegment: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
}));
