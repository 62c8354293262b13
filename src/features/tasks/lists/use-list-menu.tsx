import { useQuery, useQueryClient } from '@tanstack/react-query';
import Columns3 from 'lucide-react-native/icons/columns-3';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Trash from 'lucide-react-native/icons/trash';

import { getErrorMessage, getMessageForErrorCode } from '../../../api/error-messages';
import { createTaskList, deleteTaskList, updateTaskList } from '../../../api/tasks/task-list-requests';
import { getTaskListsQuery } from '../../../api/tasks/task-queries';
import { runAction } from '../../../components/run-action';
import { nameSchema } from '../../../lib/account-schemas';
import type { TaskList } from '../../../types/tasks';
import { showActionSheet } from '../../../ui/action-sheet';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showPromptDialog } from '../../../ui/prompt-dialog';
import { SelectableRow } from '../../../ui/selectable-row';
import { showToast } from '../../../ui/toast';
import { selectList } from '../selected-list';
import { openStageEditor } from '../task-routes';

export interface ListMenuOptions {
  list: TaskList;
  hasTasks: boolean;
  canWrite: boolean;
  /** Undefined while the filters are already shown. */
  onShowFilters?: () => void;
}

/** Returns the function that opens the sheet in which a list is chosen, created, renamed or deleted. */
export function useListMenu({ list, hasTasks, canWrite, onShowFilters }: ListMenuOptions): () => Promise<void> {
  const queryClient = useQueryClient();
  const { data: lists = [list] } = useQuery(getTaskListsQuery(list.roomId));

  const promptToCreateList = () =>
    showPromptDialog({
      title: 'New list',
      confirmLabel: 'Create',
      field: { label: 'Name' },
      schema: nameSchema,
      submission: {
        submit: (name) => createTaskList(queryClient, list.roomId, name).then(selectList),
        getErrorMessage,
      },
    });

  const promptToRenameList = () =>
    showPromptDialog({
      title: 'Rename list',
      confirmLabel: 'Rename',
      field: { label: 'Name' },
      initialValue: list.name,
      schema: nameSchema,
      submission: { submit: (name) => updateTaskList(queryClient, list, { name }), getErrorMessage },
    });

  const confirmAndDeleteList = () =>
    runAction(() => deleteTaskList(queryClient, list), {
      confirmation: { title: `Delete “${list.name}”?`, message: 'Its stages go with it.', confirmLabel: 'Delete' },
      successMessage: 'List deleted',
    });

  const actions = [
    onShowFilters !== undefined && { label: 'Filter cards', icon: ListFilter, onPress: onShowFilters },
    canWrite && { label: 'Edit stages', icon: Columns3, onPress: () => openStageEditor(list.roomId) },
    canWrite && { label: 'Rename list', icon: Pencil, onPress: promptToRenameList },
    canWrite &&
      lists.length > 1 && {
        label: 'Delete list',
        icon: Trash,
        destructive: true,
        onPress: hasTasks ? () => showToast(getMessageForErrorCode('task_list_not_empty')) : confirmAndDeleteList,
      },
  ];

  return () =>
    showActionSheet({
      title: 'Lists',
      groups: [actions],
      renderHeader: (selectAction) => (
        <ListSection>
          {lists.map((option) => (
            <SelectableRow
              key={option.id}
              title={option.name}
              icon={SquareKanban}
              selected={option.id === list.id}
              onPress={() => selectAction(() => selectList(option))}
            />
          ))}
          {canWrite && <ListRow title="New list" icon={Plus} onPress={() => selectAction(promptToCreateList)} />}
        </ListSection>
      ),
    });
}
