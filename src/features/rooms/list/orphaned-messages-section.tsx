import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { removeOutboxItem, useOutboxStore } from '../../../store/outbox-store';
import { editMessageHandler, sendMessageHandler } from '../../../sync/messages/message-outbox';
import { isItemOfKind } from '../../../sync/outbox/outbox-handler';
import { isFailedItem } from '../../../sync/outbox/outbox-rules';
import type { OutboxItem } from '../../../types/outbox';
import type { RoomListEntry } from '../../../types/rooms';
import { showActionSheet } from '../../../ui/action-sheet';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';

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

/** Unsent text whose room the user has lost, which no other screen can show. */
export function OrphanedMessagesSection({ rooms }: { rooms: RoomListEntry[] }): ReactNode {
  const orphanedItems = useOutboxStore((state) => state.items)
    .filter((item) => isFailedItem(item) && !rooms.some((room) => room.id === item.roomId))
    .filter((item) => isItemOfKind(item, sendMessageHandler) || isItemOfKind(item, editMessageHandler));
  if (orphanedItems.length === 0) return null;

  return (
    <ListSection title="Not sent">
      {orphanedItems.map((item) => (
        <ListRow
          key={item.clientTempId}
          icon={CircleAlert}
          tone="danger"
          title={item.payload.text}
          subtitle="You're no longer in that room"
          onPress={() => showMessageActions(item)}
        />
      ))}
    </ListSection>
  );
}
