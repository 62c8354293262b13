import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../../../components/query-state';
import { RoomHeader } from '../../../components/room-header/room-header';
import { canWriteInRoom } from '../../../components/room-permissions';
import { useRoom } from '../../../sync/rooms/use-rooms';
import { sizes, spacing } from '../../../theme/metrics';
import { Screen } from '../../../ui/screen';
import { BoardSkeleton } from '../board/board-skeleton';
import { useSelectedList } from '../selected-list';
import { TaskStatusBanner } from '../task-status-banner';
import { ListContent } from './list-content';

export function ListsScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const { data: room } = useRoom(roomId);
  const listQuery = useSelectedList(roomId);
  const skeleton = (
    <View style={styles.belowToolbar}>
      <BoardSkeleton />
    </View>
  );

  return (
    <Screen header={<RoomHeader room={room} tab="lists" />}>
      <TaskStatusBanner room={room} />
      <QueryState query={listQuery} skeleton={skeleton} notFoundTitle="This room was deleted">
        {(list) => <ListContent key={list.id} list={list} canWrite={canWriteInRoom(room)} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  belowToolbar: { marginTop: sizes.touchTarget + spacing.lg },
});
