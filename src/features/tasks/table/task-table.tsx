import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserNames } from '../../../components/use-user-names';
import { formatCount } from '../../../lib/format-count';
import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import type { TaskList } from '../../../types/tasks';
import { Footnote } from '../../../ui/footnote';
import { sortTasks } from './sort-tasks';
import { TableHeader, type SortProps } from './table-header';
import { calculateTableLayout } from './table-layout';
import { TableRow } from './table-row';

interface TaskTableProps extends SortProps {
  list: TaskList;
  tasks: OverlaidTask[];
  /** The list's task count before filtering. */
  totalCount: number;
  canWrite: boolean;
}

export function TaskTable({ list, tasks, totalCount, canWrite, sort, onChangeSort }: TaskTableProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const getUserName = useUserNames();
  const layout = useMemo(() => calculateTableLayout(width, fontScale), [fontScale, width]);
  const rows = useMemo(() => sortTasks(tasks, sort, { list, getUserName }), [getUserName, list, sort, tasks]);
  const total = formatCount(totalCount, 'task');

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + spacing.sm }]}>
      <View style={[styles.card, { maxHeight: sizes.touchTarget + rows.length * layout.rowHeight }]}>
        <ScrollView horizontal bounces={false}>
          <View style={{ width: layout.contentWidth }}>
            <TableHeader layout={layout} sort={sort} onChangeSort={onChangeSort} />
            <FlashList
              // A new order starts again from its first row.
              key={`${sort.column}/${sort.isDescending}`}
              data={rows}
              keyExtractor={(task) => task.id}
              renderItem={({ item }) => <TableRow task={item} list={list} layout={layout} canWrite={canWrite} />}
              maintainVisibleContentPosition={{ disabled: true }}
              alwaysBounceVertical={false}
            />
          </View>
        </ScrollView>
      </View>
      <Footnote text={rows.length === totalCount ? total : `${rows.length.toLocaleString('en')} of ${total}`} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.page },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
}));
