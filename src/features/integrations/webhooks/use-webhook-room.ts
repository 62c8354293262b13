import { useRoomTitles } from '../../../components/automations/use-room-titles';
import { useVisibleRooms } from '../../../components/automations/use-visible-rooms';
import { getRoomPermissions } from '../../../components/room-permissions';

interface WebhookRoom {
  roomTitle: string;
  /** True for a private room that the user does not own, from which some edits remove the webhook. */
  isRoomProtected: boolean;
}

/** `roomId` is null for a private room that the user is not in. */
export function useWebhookRoom(roomId: string | null): WebhookRoom {
  const room = useVisibleRooms().find(({ id }) => id === roomId);
  const getRoomTitle = useRoomTitles();
  if (!roomId) return { roomTitle: 'A private room', isRoomProtected: true };
  if (!room) return { roomTitle: '…', isRoomProtected: false };
  return {
    roomTitle: getRoomTitle(roomId),
    isRoomProtected: room.type !== 'channel' && !getRoomPermissions(room).canManage,
  };
}
