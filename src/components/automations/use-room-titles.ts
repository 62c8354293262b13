import { useVisibleRooms } from './use-visible-rooms';

/** Returns a function that gives "# design" for a channel's id. */
export function useRoomTitles(): (roomId: string) => string {
  const rooms = useVisibleRooms();
  return (roomId) => {
    const room = rooms.find(({ id }) => id === roomId);
    return room?.type === 'channel' ? `#\u00A0${room.name}` : (room?.name ?? 'a private or deleted room');
  };
}
