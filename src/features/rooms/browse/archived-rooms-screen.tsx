import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { getChannelsQuery } from '../../../api/rooms/room-queries';
import { OfflineBanner } from '../../../components/offline-banner';
import { QueryState } from '../../../components/query-state';
import { RoomIcon } from '../../../components/room-icon';
import { getRoomPermissions } from '../../../components/room-permissions';
import { ROOM_TYPES } from '../../../components/room-types';
import { useRooms } from '../../../sync/rooms/use-rooms';
import type { Room } from '../../../types/rooms';
import { Button } from '../../../ui/button';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { ListRow } from '../../../ui/list-row';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { setRoomArchived } from '../set-room-archived';

export function ArchivedRoomsScreen(): ReactNode {
  const roomsQuery = useRooms();
  const { data: channels = [] } = useQuery(getChannelsQuery());

  function renderRooms(joinedRooms: Room[]): ReactNode {
    const otherChannels = channels.filter((channel) => !joinedRooms.some((room) => room.id === channel.id));
    const rooms = [...joinedRooms, ...otherChannels].filter((room) => room.archived);
    return (
      <CardList
        items={rooms}
        renderRow={(room) => <ArchivedRoomRow room={room} />}
        emptyState={
          <EmptyState
            icon={Archive}
            title="No archived rooms"
            description="An archived room stays here, read-only and searchable."
            secondaryAction={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
    );
  }

  return (
    <Screen header={<Header title="Archived rooms" />}>
      <OfflineBanner consequence="Restoring needs a connection." />
      <QueryState query={roomsQuery} skeleton={<CardListSkeleton />}>
        {renderRooms}
      </QueryState>
    </Screen>
  );
}

function ArchivedRoomRow({ room }: { room: Room }): ReactNode {
  const queryClient = useQueryClient();
  const { canManage } = getRoomPermissions(room);
  return (
    <ListRow
      title={room.name ?? ''}
      subtitle={ROOM_TYPES[room.type].label}
      numberOfLines={1}
      leading={<RoomIcon room={room} />}
      control={
        canManage && (
          <Button
            label="Restore"
            aria-label={`Restore ${room.name}`}
            variant="tonal"
            size="small"
            onPress={() => setRoomArchived(queryClient, room, false)}
          />
        )
      }
      onPress={() => router.navigate(`/rooms/${room.id}`)}
    />
  );
}
