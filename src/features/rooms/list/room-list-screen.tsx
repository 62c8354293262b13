import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../../components/offline-banner';
import { QueryState } from '../../../components/query-state';
import { useRooms } from '../../../sync/rooms/use-rooms';
import { CardListSkeleton } from '../../../ui/card-list';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { RoomList } from './room-list';
import { showCreateMenu } from './show-create-menu';

export function RoomListScreen(): ReactNode {
  const roomsQuery = useRooms();
  const actions = [{ icon: Plus, label: 'Start a conversation', onPress: showCreateMenu }];

  return (
    <Screen header={<Header leading="menu" title="Rooms" largeTitle actions={actions} />}>
      <OfflineBanner />
      <QueryState query={roomsQuery} skeleton={<CardListSkeleton />}>
        {(rooms) => <RoomList rooms={rooms} />}
      </QueryState>
    </Screen>
  );
}
