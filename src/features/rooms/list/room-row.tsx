import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomIcon } from '../../../components/room-icon';
import { useRoomName } from '../../../components/use-room-name';
import { formatBadgeCount, formatCount } from '../../../lib/format-count';
import { formatListTimestamp } from '../../../lib/format-date';
import { getLastActivityTime } from '../../../lib/room-activity';
import { retryOutboxItem } from '../../../store/outbox-store';
import { sendMessageHandler } from '../../../sync/messages/message-outbox';
import { isItemOfKind } from '../../../sync/outbox/outbox-handler';
import { isFailedItem } from '../../../sync/outbox/outbox-rules';
import { useRoomOutbox } from '../../../sync/outbox/use-room-outbox';
import { useRoomEntry } from '../../../sync/rooms/use-room-entries';
import { spacing } from '../../../theme/metrics';
import type { RoomListEntry } from '../../../types/rooms';
import { CountBadge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { RoomPreview } from './room-preview';
import { showRoomActions } from './show-room-actions';

/** Subscribes to its own entry, so that a message in one room does not re-render the list. */
export function RoomRow({ roomId }: { roomId: string }): ReactNode {
  const entry = useRoomEntry(roomId);
  return entry && <RoomRowContent room={entry} />;
}

const RoomRowContent = memo(function RoomRowContent({ room }: { room: RoomListEntry }): ReactNode {
  const queryClient = useQueryClient();
  const name = useRoomName(room);
  const hasLargeText = useHasLargeText();
  const outboxItems = useRoomOutbox(room.id);
  const failedItems = outboxItems.filter(isFailedItem);
  const hasFailed = failedItems.length > 0;
  const queuedSends = outboxItems.filter((item) => isItemOfKind(item, sendMessageHandler));
  const unreadCount = room.muted ? 0 : room.unreadCount;

  function retryFailedItems(): void {
    for (const { clientTempId } of failedItems) retryOutboxItem(clientTempId);
  }

  function openRoom(): void {
    // A failed reply shows only in its thread, which the user could not find from the feed.
    const threadParentId = queuedSends.find(isFailedItem)?.payload.threadParentId;
    router.navigate(`/rooms/${room.id}`);
    if (threadParentId) router.navigate(`/threads/${threadParentId}`);
  }

  return (
    <ListRow
      title={name}
      subtitle={<RoomPreview room={room} outboxItems={outboxItems} />}
      numberOfLines={hasFailed ? 2 : 1}
      emphasized={unreadCount + room.mentionCount > 0}
      leading={<RoomIcon room={room} />}
      trailing={
        <View style={hasLargeText ? styles.stackedStatus : styles.status}>
          <Text variant="caption" color="textTertiary">
            {formatListTimestamp(getLastActivityTime(room))}
          </Text>
          <View style={styles.indicators}>
            {!queuedSends.every(isFailedItem) && (
              <Icon icon={Clock} size={14} color="textTertiary" label="Has unsent messages" />
            )}
            {room.muted && <Icon icon={BellOff} size={14} color="textTertiary" label="Muted" />}
            <CountBadge
              count={room.mentionCount}
              color="danger"
              prefix="@"
              label={formatCount(room.mentionCount, 'mention')}
            />
            <CountBadge count={unreadCount} label={`${formatBadgeCount(unreadCount)} unread`} />
          </View>
        </View>
      }
      isControlFixed
      // While a press retries, this button opens the room without sending anything.
      control={
        hasFailed && <IconButton icon={ChevronRight} color="textTertiary" label={`Open ${name}`} onPress={openRoom} />
      }
      onPress={hasFailed ? retryFailedItems : openRoom}
      onLongPress={() => showRoomActions(queryClient, room, name)}
    />
  );
});

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xxs },
  stackedStatus: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  indicators: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
