import { useQuery } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { getRoomMembersQuery } from '../../../api/rooms/room-queries';
import { useUserNames } from '../../../components/use-user-names';
import { UserAvatar } from '../../../components/user-avatar';
import { useCurrentUserId } from '../../../store/session-store';
import type { TaskList } from '../../../types/tasks';
import { ChipRow } from '../../../ui/chip';
import { FilterDropdown, type FilterOption } from '../../../ui/filter-dropdown';
import { IconTile } from '../../../ui/icon-tile';
import { DUE_GROUPS } from '../due-dates';
import { getStageOptions, PRIORITY_OPTIONS } from '../task-options';
import { updateListView, type ListView } from './list-view-store';
import { UNASSIGNED, type TaskFilters } from './task-filters';

const AVATAR_SIZE = 30;

function useAssigneeOptions(roomId: string): FilterOption<string>[] {
  const currentUserId = useCurrentUserId();
  const getUserName = useUserNames();
  const { data: members = [] } = useQuery(getRoomMembersQuery(roomId));
  const createOption = (userId: string, label: string) => ({
    value: userId,
    label,
    leading: <UserAvatar userId={userId} size={AVATAR_SIZE} />,
  });

  return [
    createOption(currentUserId, 'Me'),
    { value: UNASSIGNED, label: 'Unassigned', leading: <IconTile icon={UserX} tone="neutral" size={AVATAR_SIZE} /> },
    ...members
      .filter(({ userId }) => userId !== currentUserId)
      .map(({ userId }) => createOption(userId, getUserName(userId)))
      .sort((first, second) => first.label.localeCompare(second.label)),
  ];
}

export function FilterBar({ list, view: { layout, filters } }: { list: TaskList; view: ListView }): ReactNode {
  const assigneeOptions = useAssigneeOptions(list.roomId);
  const setFilter = (change: TaskFilters) => updateListView(list.id, { filters: { ...filters, ...change } });

  return (
    <ChipRow>
      {layout === 'table' && (
        <FilterDropdown
          label="Stage"
          options={getStageOptions(list)}
          value={filters.stage}
          onChange={(stage) => setFilter({ stage })}
        />
      )}
      <FilterDropdown
        label="Assignee"
        options={assigneeOptions}
        value={filters.assigneeId}
        onChange={(assigneeId) => setFilter({ assigneeId })}
      />
      <FilterDropdown
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={filters.priority}
        onChange={(priority) => setFilter({ priority })}
      />
      <FilterDropdown
        label="Due"
        options={[...DUE_GROUPS]}
        value={filters.due}
        onChange={(due) => setFilter({ due })}
      />
    </ChipRow>
  );
}
