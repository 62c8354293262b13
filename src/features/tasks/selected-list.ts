import { router } from 'expo-router';

import { createAccountStore } from '../../store/account-store';
import { useTaskList, type OverlaidQuery } from '../../sync/tasks/use-tasks';
import type { TaskList } from '../../types/tasks';

/** List ids by room id. */
const useSelectedListStore = createAccountStore<Record<string, string>>({
  name: 'selectedTaskLists',
  version: 1,
  initialState: {},
});

export function selectList({ id, roomId }: TaskList): void {
  useSelectedListStore.setState({ [roomId]: id });
}

/** Closes the current screen and shows `list` in its room. */
export function openList(list: TaskList): void {
  selectList(list);
  router.dismissTo(`/rooms/${list.roomId}/lists`);
}

/** Returns the list that the user last chose in the room. It is the one shown, and the one that new tasks go to. */
export function useSelectedList(roomId: string): OverlaidQuery<TaskList> {
  return useTaskList(
    roomId,
    useSelectedListStore((listIds) => listIds[roomId]),
  );
}
