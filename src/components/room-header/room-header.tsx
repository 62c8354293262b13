import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { formatCount } from '../../lib/format-count';
import type { Room } from '../../types/rooms';
import { Header } from '../../ui/header';
import { ROOM_TYPES } from '../room-types';
import { useRoomTitle } from '../use-room-title';
import { RoomTabs, type RoomTab } from './room-tabs';

function formatSubtitle({ type, memberCount, topic }: Room): string {
  if (type === 'direct') return ROOM_TYPES.direct.label;
  const members = formatCount(memberCount, 'member');
  return topic ? `${members} · ${topic}` : members;
}

/** The header and tab bar of a room's screens. While `room` is loading or refused, it has only the back button. */
export function RoomHeader({ room, tab }: { room: Room | undefined; tab: RoomTab }): ReactNode {
  const title = useRoomTitle(room);
  if (!room) return <Header />;

  return (
    <>
      <Header
        title={title}
        subtitle={formatSubtitle(room)}
        titleAction={{ label: 'Room settings', onPress: () => router.navigate(`/rooms/${room.id}/settings`) }}
        actions={[
          { icon: Sparkles, label: 'Ask an agent', onPress: () => router.navigate(`/rooms/${room.id}/agents`) },
          { icon: Search, label: 'Search this room', onPress: () => router.navigate(`/search?roomId=${room.id}`) },
        ]}
      />
      <RoomTabs roomId={room.id} tab={tab} />
    </>
  );
}
