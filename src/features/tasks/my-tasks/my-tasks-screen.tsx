import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../../../components/query-state';
import { useAssignedTasks, type AssignedTask } from '../../../sync/tasks/use-tasks';
import { spacing } from '../../../theme/metrics';
import { CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { ListCell, SectionHeader } from '../../../ui/list-section';
import { Screen, useScrollContentStyle } from '../../../ui/screen';
import { TaskStatusBanner } from '../task-status-banner';
import { groupAssignedTasks, type MyTasksRow } from './group-assigned-tasks';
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

function renderRow({ item: row }: { item: MyTasksRow }): ReactElement {
  if (row.kind === 'header') return <SectionHeader title={row.title} />;
  return (
    <View style={row.isLast && styles.lastRow}>
      <ListCell isFirst={row.isFirst} isLast={row.isLast}>
        <MyTaskRow task={row.task} list={row.list} />
      </ListCell>
    </View>
  );
}

function MyTaskList({ assignedTasks }: { assignedTasks: AssignedTask[] }): ReactNode {
  const contentStyle = useScrollContentStyle();
  if (assignedTasks.length === 0) {
    return (
      <EmptyState
        icon={CircleCheckBig}
        sideIcons={[SquareKanban, CalendarCheck]}
        title="Nothing on your plate"
        description="Open tasks assigned to you in any room show up here."
        action={{ label: 'Go to rooms', onPress: () => router.navigate('/') }}
      />
    );
  }
  return (
    <FlashList
      data={groupAssignedTasks(assignedTasks)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.md },
});
