import type { ReactNode } from 'react';

import { useUser } from '../../../api/users/user-queries';
import { useDraft } from '../../../store/drafts-store';
import { useCurrentUserId } from '../../../store/session-store';
import { selectQueuedSends } from '../../../sync/messages/message-overlay';
import { isFailedItem } from '../../../sync/outbox/outbox-rules';
import type { OutboxItem } from '../../../types/outbox';
import type { RoomListEntry } from '../../../types/rooms';
import { Text } from '../../../ui/text';

const MAX_PREVIEW_LENGTH = 200;

function formatPreview(text: string): string {
  return text.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ').trim() || 'Sent a file';
}

/** The inline text below a room's name: a failed write, the draft, a queued message, or the last message. */
export function RoomPreview({ room, outboxItems }: { room: RoomListEntry; outboxItems: OutboxItem[] }): ReactNode {
  const { lastMessage } = room;
  const currentUserId = useCurrentUserId();
  const sender = useUser(lastMessage?.senderId);
  const draft = useDraft({ roomId: room.id }).trim();
  const queuedSend = selectQueuedSends(outboxItems).at(-1);

  if (outboxItems.some(isFailedItem)) {
    return (
      <Text variant="subhead" color="danger">
        Not sent – tap to retry
      </Text>
    );
  }
  if (draft) {
    return (
      <>
        <Text variant="subhead" color="danger">
          Draft:
        </Text>{' '}
        {formatPreview(draft)}
      </>
    );
  }
  if (queuedSend) return `You: ${formatPreview(queuedSend.payload.text)}`;
  if (!lastMessage) return room.topic ?? 'No messages yet';

  const text = formatPreview(lastMessage.plainText);
  if (lastMessage.senderId === currentUserId) return `You: ${text}`;
  const isNamedByTitle = sender !== undefined && room.directMemberIds.length === 2;
  const senderName = sender?.displayName.split(' ')[0] ?? lastMessage.senderName;
  return senderName && !isNamedByTitle ? `${senderName}: ${text}` : text;
}
