import { useMemo } from 'react';

import { createAccountStore } from '../../../store/account-store';
import type { TaskList } from '../../../types/tasks';
import type { TaskSort } from '../table/sort-tasks';
import type { TaskFilters } from './task-filters';

/** How the user looks at one list. */
export interface ListView {
  layout: 'board' | 'table';
  filters: TaskFilters;
  sort: TaskSort;
}

const DEFAULT_VIEW: ListView = { layout: 'board', filters: {}, sort: { column: 'stage', isDescending: false } };

/** Views by list id. */
const useListViewStore = createAccountStore<Record<string, ListView>>({
  name: 'taskListViews',
  version: 1,
  initialState: {},
});

export function updateListView(listId: string, changes: Partial<ListView>): void {
  useListViewStore.setState((views) => ({ [listId]: { ...DEFAULT_VIEW, ...views[listId], ...changes } }));
}

/** Returns the stored view, without a stage filter that cannot apply: on the board, or of a stage that is gone. */
export function useListView({ id, stages }: TaskList): ListView {
  const view = useListViewStore((views) => views[id] ?? DEFAULT_VIEW);
  const stage = view.layout === 'table' ? stages.find((name) => name === view.filters.stage) : undefined;
  return useMemo(() => ({ ...view, filters: { ...view.filters, stage } }), [stage, view]);
}
