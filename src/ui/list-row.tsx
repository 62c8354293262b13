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
import { useHasLargeText } from './use-has-large-text';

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
  /** Non-interactive content after the text, such as badges. At large text sizes it moves below the text. */
  trailing?: ReactNode;
  /** A fixed-size mark of the row's state, in place of `chevron`. It stays beside the text. */
  indicator?: ReactNode;
  /** A button or switch that is pressed independently of the row. */
  control?: ReactNode;
  /** Keeps a `control` without text, which does not grow, beside the text at large text sizes. */
  isControlFixed?: boolean;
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
  indicator,
  control,
  isControlFixed,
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
  const isStacked = useHasLargeText();
  const lineLimit = isStacked ? 2 * numberOfLines : numberOfLines;
  const hasStackedControl = isStacked && Boolean(control) && !isControlFixed;
  // A lone title keeps its details beside it for as long as both fit.
  const isWrapping = isStacked && !subtitle && !children;

  const details = (value || trailing) && (
    <View
      style={[
        styles.details,
        isStacked ? styles.stackedDetails : styles.inlineDetails,
        isWrapping && styles.wrappingDetails,
      ]}
    >
      {value ? (
        <Text variant="subhead" color="textTertiary" numberOfLines={isStacked ? 2 : 1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
  const content = (
    <>
      {leadingElement && <View style={styles.leading}>{leadingElement}</View>}
      <View
        style={[
          styles.body,
          Boolean(control) && styles.bodyBeforeControl,
          hasStackedControl ? styles.bodyAboveControl : styles.divider,
        ]}
      >
        <View style={[styles.labels, isWrapping && styles.wrappingLabels]}>
          <Text variant="rowTitle" color={color} weight={emphasized ? 'bold' : undefined} numberOfLines={lineLimit}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subhead" color="textTertiary" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          ) : null}
          {children}
          {isStacked && details}
        </View>
        {!isStacked && details}
        {chevron ? <Icon icon={ChevronRight} size={16} color="textTertiary" /> : indicator}
      </View>
    </>
  );
  const contentStyle = [styles.content, !hasStackedControl && styles.inlineContent];

  return (
    <View style={!hasStackedControl && styles.row}>
      {pressableProps.onPress || pressableProps.onLongPress ? (
        <Pressable feedback="highlight" style={contentStyle} {...pressableProps}>
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle} testID={pressableProps.testID}>
          {content}
        </View>
      )}
      {control && (
        <View style={[styles.control, hasStackedControl && styles.stackedControl, styles.divider]}>{control}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.row, flexDirection: 'row' },
  content: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  inlineContent: { flex: 1 },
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
  bodyAboveControl: { paddingBottom: 0 },
  divider: { borderBottomWidth: sizes.divider, borderBottomColor: colors.border },
  labels: { flex: 1 },
  wrappingLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { flexShrink: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  inlineDetails: { maxWidth: '50%' },
  stackedDetails: { flexWrap: 'wrap', paddingTop: spacing.xs },
  wrappingDetails: { maxWidth: '100%', paddingTop: 0 },
  control: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: spacing.lg },
  stackedControl: { paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
