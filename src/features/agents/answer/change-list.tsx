import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUser } from '../../../api/users/user-queries';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes } from '../../../theme/metrics';
import type { ProposedChange } from '../../../types/agents';
import { ListRow, type ListRowProps } from '../../../ui/list-row';
import { describeChange } from './proposal-labels';

/** A tinted card of ChangeRows inside a message. */
export function ChangeList({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <View style={styles.clippedDivider}>{children}</View>
    </View>
  );
}

export function ChangeRow({
  change,
  ...rowProps
}: Omit<ListRowProps, 'title'> & { change: ProposedChange }): ReactNode {
  const assignee = useUser(change.kind === 'moveTask' ? null : change.assigneeId);
  return (
    <ListRow
      title={change.title}
      subtitle={describeChange(change, assignee?.displayName)}
      numberOfLines={4}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: {
    overflow: 'hidden',
    borderRadius: radii.field,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
  clippedDivider: { marginBottom: -sizes.divider },
}));
