import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { useUnreadNotificationCount } from '../../../api/notifications/notification-queries';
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
  const hasNewActivity = useUnreadNotificationCount() > 0;
  const actions = [
    { icon: Search, label: 'Search', onPress: () => router.navigate('/search') },
    {
      icon: Bell,
      label: hasNewActivity ? 'New activity' : 'Activity',
      hasBadge: hasNewActivity,
      onPress: () => router.navigate('/activity'),
    },
    { icon: Plus, label: 'Start a conversation', onPress: showCreateMenu },
  ];

  return (
    <Screen header={<Header leading="menu" title="Rooms" largeTitle actions={actions} />}>
      <OfflineBanner />
      <QueryState query={roomsQuery} skeleton={<CardListSkeleton />}>
        {(rooms) => <RoomList rooms={rooms} />}
      </QueryState>
    </Screen>
  );
}
