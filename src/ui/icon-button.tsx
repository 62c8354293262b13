import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/create-styles';
import { floatingShadow, radii, sizes } from '../theme/metrics';
import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  /** Marks the icon with a dot, for unread content behind the button. */
  hasBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 22,
  hasBadge,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} feedback="highlight" style={[styles.button, style]} {...pressableProps}>
      <Icon icon={icon} size={iconSize} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Pressable>
  );
}

/** A floating group of icon buttons: a circle for one action, a capsule for several. */
export function IconButtonGroup({ actions }: { actions: IconButtonProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  badge: {
    position: 'absolute',
    top: 8,
    right: 10,
    width: 12,
    height: 12,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  group: {
    flexDirection: 'row',
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));
