import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/offline-banner';
import { QueryState } from '../../components/query-state';
import { RoomHeader } from '../../components/room-header/room-header';
import { useRoom } from '../../sync/rooms/use-rooms';
import { Screen } from '../../ui/screen';
import { Conversation } from './conversation';
import { FeedSkeleton } from './feed/feed-skeleton';

export function RoomScreen(): ReactNode {
  const { roomId, messageId } = useLocalSearchParams<{ roomId: string; messageId?: string }>();
  const roomQuery = useRoom(roomId);

  return (
    <Screen header={<RoomHeader room={roomQuery.data} tab="chat" />}>
      <OfflineBanner />
      <QueryState query={roomQuery} skeleton={<FeedSkeleton />} notFoundTitle="This room was deleted">
        {(room) => <Conversation key={`${roomId}/${messageId}`} room={room} targetMessageId={messageId} />}
      </QueryState>
    </Screen>
  );
}
