import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { removeOutboxItem, useOutboxStore } from '../../../store/outbox-store';
import { editMessageHandler, sendMessageHandler } from '../../../sync/messages/message-outbox';
import { isItemOfKind } from '../../../sync/outbox/outbox-handler';
import type { OutboxItem } from '../../../types/outbox';
import type { JoinedRoom } from '../../../types/rooms';
import { showActionSheet } from '../../../ui/action-sheet';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';

// The edited message, or the parent of the reply, no longer exists.
const MISSING_TARGET_CODES = ['not_found', 'message_deleted', 'invalid_thread_parent'];

function showMessageActions({ clientTempId, payload }: OutboxItem<{ text: string }>): void {
  void showActionSheet({
    title: 'Not sent',
    groups: [
      [
        { label: 'Copy text', icon: Copy, onPress: () => copyToClipboard(payload.text) },
        { label: 'Delete', icon: Trash, destructive: true, onPress: () => removeOutboxItem(clientTempId) },
      ],
    ],
  });
}

/** Unsent text whose room, thread or message is gone, which no other screen can show. */
export function OrphanedMessagesSection({ rooms }: { rooms: JoinedRoom[] }): ReactNode {
  const isRoomLost = (item: OutboxItem) => !rooms.some((room) => room.id === item.roomId);
  const orphanedItems = useOutboxStore((state) => state.items)
    .filter((item) => item.errorCode !== null && (isRoomLost(item) || MISSING_TARGET_CODES.includes(item.errorCode)))
    .filter((item) => isItemOfKind(item, sendMessageHandler) || isItemOfKind(item, editMessageHandler));
  if (orphanedItems.length === 0) return null;

  return (
    <ListSection title="Not sent">
      {orphanedItems.map((item) => (
        <ListRow
          key={item.clientTempId}
          icon={CircleAlert}
          tone="danger"
          title={item.payload.text || 'A file'}
          subtitle={isRoomLost(item) ? "You're no longer in that room" : 'The original message was deleted'}
          onPress={() => showMessageActions(item)}
        />
      ))}
    </ListSection>
  );
}
