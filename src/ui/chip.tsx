import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { radii, sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** `radio` and `checkbox` announce `selected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** A chevron for a chip that opens a picker, a cross for one that clears itself. */
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  trailingIcon,
  onPress,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'primary' : 'textPrimary';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View style={[styles.chip, selected && styles.selectedChip]}>
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** A full-width line of chips that scrolls horizontally and includes the page margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
