import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactNode } from 'react';

import { QueryState } from '../../../components/query-state';
import { useAssignedTasks, type AssignedTask } from '../../../sync/tasks/use-tasks';
import { CardListSkeleton } from '../../../ui/card-list';
import { ScrollingEmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { SectionedCardList } from '../../../ui/sectioned-card-list';
import { TaskStatusBanner } from '../task-status-banner';
import { groupAssignedTasks } from './group-assigned-tasks';
import { MyTaskRow } from './my-task-row';

export function MyTasksScreen(): ReactNode {
  return (
    <Screen header={<Header leading="menu" title="My tasks" />}>
      <TaskStatusBanner />
      <QueryState query={useAssignedTasks()} skeleton={<CardListSkeleton />}>
        {(assignedTasks) => <MyTaskList assignedTasks={assignedTasks} />}
      </QueryState>
    </Screen>
  );
}

function MyTaskList({ assignedTasks }: { assignedTasks: AssignedTask[] }): ReactNode {
  if (assignedTasks.length === 0) {
    return (
      <ScrollingEmptyState
        icon={CircleCheckBig}
        sideIcons={[SquareKanban, CalendarCheck]}
        title="Nothing on your plate"
        description="Open tasks assigned to you in any room show up here."
        action={{ label: 'Go to rooms', onPress: () => router.navigate('/') }}
      />
    );
  }
  const sections = groupAssignedTasks(assignedTasks).map(({ title, entries }) => ({
    title,
    rows: entries.map(({ task, list }) => <MyTaskRow key={task.id} task={task} list={list} />),
  }));
  return <SectionedCardList sections={sections} />;
}
