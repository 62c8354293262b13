import type { Room } from '../types/rooms';
import { useRoomName } from './use-room-name';

/** Returns the room's name as a heading shows it: "# design" for a channel. Empty while `room` is loading. */
export function useRoomTitle(room: Room | undefined): string {
  const name = useRoomName(room);
  return room?.type === 'channel' ? `# ${name}` : name;
}
