import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { Icon } from '../../../ui/icon';
import { IconButtonGroup } from '../../../ui/icon-button';
import { Pressable } from '../../../ui/pressable';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { openNewTask } from '../task-routes';
import { updateListView, type ListView } from './list-view-store';
import { useListMenu, type ListMenuOptions } from './use-list-menu';

const LAYOUTS = [
  { value: 'board', label: 'Board' },
  { value: 'table', label: 'Table' },
] as const;

export function ListToolbar({ view, ...menuOptions }: ListMenuOptions & { view: ListView }): ReactNode {
  const { list, canWrite } = menuOptions;
  const showListMenu = useListMenu(menuOptions);
  const addTask = () => openNewTask({ roomId: list.roomId, stage: view.filters.stage });
  const setLayout = (layout: ListView['layout']) => updateListView(list.id, { layout });

  // One button then replaces the toggle, so that the list's name stays readable.
  const isNarrow = useIsNarrow();
  const layoutAction =
    view.layout === 'board'
      ? { icon: Table2, label: 'Show as table', onPress: () => setLayout('table') }
      : { icon: SquareKanban, label: 'Show as board', onPress: () => setLayout('board') };
  const actions = [isNarrow && layoutAction, canWrite && { icon: Plus, label: 'New task', onPress: addTask }].filter(
    (action) => action !== false,
  );

  return (
    <View style={styles.toolbar}>
      <Pressable aria-label={`${list.name}, choose or edit list`} onPress={showListMenu} style={styles.listButton}>
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact} style={styles.name}>
          {list.name}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Pressable>
      {!isNarrow && <SegmentedControl compact segments={LAYOUTS} value={view.layout} onChange={setLayout} />}
      {actions.length > 0 && <IconButtonGroup actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  listButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  name: { flexShrink: 1 },
});
