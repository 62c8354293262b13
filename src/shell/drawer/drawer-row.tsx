import type { ReactNode } from 'react';

import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import type { DrawerItem } from './drawer-items';

interface DrawerRowProps {
  item: DrawerItem;
  isActive: boolean;
  onPress: () => void;
}

export function DrawerRow({ item: { label, icon, Badge }, isActive, onPress }: DrawerRowProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'textPrimary';
  return (
    <Pressable
      feedback="highlight"
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="headline" weight={isActive ? 'bold' : 'regular'} color={color} style={styles.label}>
        {label}
      </Text>
      {Badge && <Badge />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.taskCard,
    borderCurve: 'continuous',
  },
  activeRow: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
