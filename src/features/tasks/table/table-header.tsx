import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { toggleSort, type SortColumn, type TaskSort } from './sort-tasks';
import { TABLE_PADDING, type TableLayout } from './table-layout';

const COLUMNS: { column: SortColumn; label: string }[] = [
  { column: 'title', label: 'Title' },
  { column: 'priority', label: 'Priority' },
  { column: 'due', label: 'Due' },
  { column: 'assignee', label: 'Who' },
  { column: 'stage', label: 'Stage' },
];

export interface SortProps {
  sort: TaskSort;
  onChangeSort: (sort: TaskSort) => void;
}

export function TableHeader({ layout, sort, onChangeSort }: SortProps & { layout: TableLayout }): ReactNode {
  const direction = sort.isDescending ? 'descending' : 'ascending';
  return (
    <View style={styles.header}>
      {COLUMNS.map(({ column, label }) => {
        const isSorted = column === sort.column;
        return (
          <Pressable
            key={column}
            aria-label={isSorted ? `Sort by ${column}, now ${direction}` : `Sort by ${column}`}
            onPress={() => onChangeSort(toggleSort(sort, column))}
            style={[styles.cell, { width: layout.columnWidths[column] }]}
          >
            <Text
              variant="caption"
              color={isSorted ? 'primary' : 'textTertiary'}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {label}
            </Text>
            {isSorted && <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={12} color="primary" />}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: TABLE_PADDING },
  cell: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
