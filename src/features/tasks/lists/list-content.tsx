import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../../../components/query-state';
import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import { useTasks } from '../../../sync/tasks/use-tasks';
import { spacing } from '../../../theme/metrics';
import type { TaskList } from '../../../types/tasks';
import { CardListSkeleton } from '../../../ui/card-list';
import { ScrollingEmptyState } from '../../../ui/empty-state';
import { Board } from '../board/board';
import { BoardSkeleton } from '../board/board-skeleton';
import { TaskTable } from '../table/task-table';
import { openNewTask } from '../task-routes';
import { FilterBar } from './filter-bar';
import { ListToolbar } from './list-toolbar';
import { updateListView, useListView, type ListView } from './list-view-store';
import { hasFilters, matchesFilters } from './task-filters';

interface ListContentProps {
  list: TaskList;
  canWrite: boolean;
}

export function ListContent({ list, canWrite }: ListContentProps): ReactNode {
  const view = useListView(list);
  const tasksQuery = useTasks(list);
  const [areFiltersRequested, setAreFiltersRequested] = useState(false);
  const hasTasks = Boolean(tasksQuery.data?.length);
  // The board gives its height to the cards until the user filters them.
  const isFilterBarShown = view.layout === 'table' || areFiltersRequested || hasFilters(view.filters);

  return (
    <>
      <ListToolbar
        list={list}
        view={view}
        hasTasks={hasTasks}
        canWrite={canWrite}
        onShowFilters={hasTasks && !isFilterBarShown ? () => setAreFiltersRequested(true) : undefined}
      />
      {hasTasks && isFilterBarShown && <FilterBar list={list} view={view} />}
      <View style={styles.content}>
        <QueryState query={tasksQuery} skeleton={view.layout === 'board' ? <BoardSkeleton /> : <CardListSkeleton />}>
          {(tasks) => <FilteredTasks list={list} view={view} tasks={tasks} canWrite={canWrite} />}
        </QueryState>
      </View>
    </>
  );
}

function FilteredTasks({
  list,
  view: { layout, filters, sort },
  tasks,
  canWrite,
}: ListContentProps & { view: ListView; tasks: OverlaidTask[] }): ReactNode {
  const matches = useMemo(() => tasks.filter((task) => matchesFilters(task, filters, list)), [filters, list, tasks]);

  if (tasks.length === 0) {
    return (
      <ScrollingEmptyState
        icon={SquareKanban}
        sideIcons={[CalendarCheck, Flag]}
        title={canWrite ? 'No tasks yet – add one' : 'No tasks yet'}
        description="Tasks live beside the conversation. Any message can become one."
        action={canWrite ? { label: 'Add task', onPress: () => openNewTask({ roomId: list.roomId }) } : undefined}
      />
    );
  }
  if (matches.length === 0) {
    return (
      <ScrollingEmptyState
        icon={ListFilter}
        tone="neutral"
        sideIcons={null}
        title="No matches"
        description="No task in this list fits all of the filters."
        secondaryAction={{ label: 'Clear filters', onPress: () => updateListView(list.id, { filters: {} }) }}
      />
    );
  }
  if (layout === 'board') return <Board list={list} tasks={matches} canWrite={canWrite} />;
  return (
    <TaskTable
      list={list}
      tasks={matches}
      totalCount={tasks.length}
      canWrite={canWrite}
      sort={sort}
      onChangeSort={(nextSort) => updateListView(list.id, { sort: nextSort })}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, marginTop: spacing.sm },
});
