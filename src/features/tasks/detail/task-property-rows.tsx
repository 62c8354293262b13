import { useQuery } from '@tanstack/react-query';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getRoomMembersQuery } from '../../../api/rooms/room-queries';
import { showMemberPicker } from '../../../components/member-picker';
import { PRIORITY_BADGES } from '../../../components/task-priorities';
import { useUserNames } from '../../../components/use-user-names';
import { formatDateWithWeekday } from '../../../lib/format-date';
import { useCurrentUserId } from '../../../store/session-store';
import type { TaskFields, TaskList } from '../../../types/tasks';
import { Badge } from '../../../ui/badge';
import { ListRow, type ListRowProps } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showOptionSheet } from '../../../ui/option-sheet';
import { Text } from '../../../ui/text';
import { AssigneeAvatars } from '../assignee-avatars';
import { getStageOptions, PRIORITY_OPTIONS } from '../task-options';
import { useDueDatePicker } from './use-due-date-picker';

interface TaskPropertyRowsProps {
  control: Control<TaskFields>;
  list: TaskList;
  canWrite: boolean;
}

export function TaskPropertyRows({ control, list, canWrite }: TaskPropertyRowsProps): ReactNode {
  const { field: stage } = useController({ control, name: 'stage' });
  const { field: assigneeIds } = useController({ control, name: 'assigneeIds' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: dueAt } = useController({ control, name: 'dueAt' });
  const currentUserId = useCurrentUserId();
  const { data: members, isPaused, refetch } = useQuery(getRoomMembersQuery(list.roomId));
  const pickDueDate = useDueDatePicker();

  const pickStage = () =>
    showOptionSheet({ title: 'Stage', options: getStageOptions(list), selectedValue: stage.value });
  const pickPriority = () =>
    showOptionSheet({ title: 'Priority', options: PRIORITY_OPTIONS, selectedValue: priority.value });

  async function pickAssignees(): Promise<string[] | undefined> {
    const loadedMembers = members || isPaused ? members : (await refetch({ cancelRefetch: false })).data;
    return showMemberPicker({
      title: 'Assignees',
      confirmLabel: 'Done',
      candidateIds: loadedMembers?.map((member) => member.userId) ?? [currentUserId],
      initialIds: assigneeIds.value,
      note: loadedMembers ? undefined : "Connect to see the room's other members",
    });
  }

  function getPickerProps(
    pickValue: () => Promise<unknown>,
    onChange: (value: unknown) => void,
  ): Partial<ListRowProps> {
    if (!canWrite) return {};
    return {
      chevron: true,
      async onPress() {
        const value = await pickValue();
        if (value !== undefined) onChange(value);
      },
    };
  }

  return (
    <ListSection>
      <ListRow icon={CircleDot} title="Stage" value={stage.value} {...getPickerProps(pickStage, stage.onChange)} />
      <ListRow
        icon={Users}
        title="Assignees"
        trailing={<AssigneeSummary userIds={assigneeIds.value} />}
        {...getPickerProps(pickAssignees, assigneeIds.onChange)}
      />
      <ListRow
        icon={Flag}
        title="Priority"
        trailing={<Badge {...PRIORITY_BADGES[priority.value]} />}
        {...getPickerProps(pickPriority, priority.onChange)}
      />
      <ListRow
        icon={Calendar}
        title="Due date"
        value={dueAt.value === null ? 'None' : formatDateWithWeekday(dueAt.value)}
        {...getPickerProps(() => pickDueDate(dueAt.value), dueAt.onChange)}
      />
    </ListSection>
  );
}

function AssigneeSummary({ userIds }: { userIds: string[] }): ReactNode {
  const [firstName = 'No one'] = userIds.map(useUserNames());
  return (
    <>
      <AssigneeAvatars userIds={userIds} />
      <Text variant="subhead" color="textTertiary" numberOfLines={1} style={styles.assigneeName}>
        {userIds.length > 1 ? `${userIds.length} people` : firstName}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  assigneeName: { flexShrink: 1 },
});
