import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { radii, sizes, spacing } from '../theme/metrics';
import { TextButton } from './button';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; 'aria-label'?: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="textTertiary" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

interface ListSectionProps extends Partial<SectionHeaderProps> {
  /** An explanation below the card. */
  footer?: string;
  children: ReactNode;
}

/** A card of ListRows with an optional title. */
export function ListSection({ title, action, footer, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title ? <SectionHeader title={title} action={action} /> : null}
      <ListCell isFirst isLast>
        {children}
      </ListCell>
      {footer ? (
        <Text variant="caption" color="textTertiary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a list card. A virtualized list wraps each of its rows in one. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <View style={isLast && styles.clippedDivider}>{children}</View>
    </View>
  );
}

const HEADER_HEIGHT = 32;

const useStyles = createStyles(({ colors }) => ({
  header: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  // The touch target extends past the header, so that a header has the same height with and without an action.
  action: { marginVertical: (HEADER_HEIGHT - sizes.touchTarget) / 2, paddingHorizontal: spacing.sm },
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  cell: { overflow: 'hidden', backgroundColor: colors.surface, borderCurve: 'continuous' },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // Every row draws a divider below itself; the last one falls outside the cell, also after pixel rounding.
  clippedDivider: { marginBottom: -2 * sizes.divider },
}));
