import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { sizes, spacing } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

export interface ListRowProps extends Omit<PressableProps, 'children' | 'style' | 'feedback'> {
  /** This and `subtitle` are each a string, or inline Text elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** The line limit of the title and of the subtitle. */
  numberOfLines?: number;
  /** A plain leading icon, or a small tile when `tone` is set. */
  icon?: LucideIcon;
  tone?: Tone;
  /** An Avatar or IconTile, in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Non-interactive content after the text, such as badges. */
  trailing?: ReactNode;
  /** A button or switch that is pressed independently of the row. */
  control?: ReactNode;
  chevron?: boolean;
  /** Makes the title bold, for unread content. */
  emphasized?: boolean;
  destructive?: boolean;
  /** Content below the subtitle, such as a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  numberOfLines = 2,
  icon,
  tone,
  leading,
  value,
  trailing,
  control,
  chevron,
  emphasized,
  destructive,
  children,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const color = destructive ? 'danger' : 'textPrimary';
  const iconElement =
    icon && (tone ? <IconTile icon={icon} tone={tone} size={30} /> : <Icon icon={icon} color={color} />);
  const leadingElement = leading ?? iconElement;
  const content = (
    <>
      {leadingElement && <View style={styles.leading}>{leadingElement}</View>}
      <View style={[styles.body, styles.divider, Boolean(control) && styles.bodyBeforeControl]}>
        <View style={styles.labels}>
          <Text variant="rowTitle" color={color} weight={emphasized ? 'bold' : undefined} numberOfLines={numberOfLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subhead" color="textTertiary" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text variant="subhead" color="textTertiary" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {chevron && <Icon icon={ChevronRight} size={16} color="textTertiary" />}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {pressableProps.onPress || pressableProps.onLongPress ? (
        <Pressable feedback="highlight" style={styles.content} {...pressableProps}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content} testID={pressableProps.testID}>
          {content}
        </View>
      )}
      {control && <View style={[styles.control, styles.divider]}>{control}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.row, flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  leading: { justifyContent: 'center', paddingVertical: 10 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingRight: spacing.lg,
  },
  bodyBeforeControl: { paddingRight: spacing.sm },
  divider: { borderBottomWidth: sizes.divider, borderBottomColor: colors.border },
  labels: { flex: 1 },
  value: { maxWidth: '55%' },
  trailing: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  control: { justifyContent: 'center', paddingRight: spacing.lg },
}));
