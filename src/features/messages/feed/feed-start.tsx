import { isToday } from 'date-fns/isToday';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomIcon } from '../../../components/room-icon';
import { useRoomName } from '../../../components/use-room-name';
import { formatDateWithWeekday } from '../../../lib/format-date';
import type { OverlaidMessage } from '../../../sync/messages/message-overlay';
import { spacing } from '../../../theme/metrics';
import type { Room } from '../../../types/rooms';
import { Divider } from '../../../ui/divider';
import { ScrollingEmptyState } from '../../../ui/empty-state';
import { EntityHeading } from '../../../ui/entity-heading';
import { formatReplyCount } from '../message/format-reply-count';
import { MessageItem } from '../message/message-item';

export function RoomIntroduction({ room }: { room: Room }): ReactNode {
  const name = useRoomName(room);

  return (
    <View style={styles.introduction}>
      <EntityHeading
        image={<RoomIcon room={room} size={64} />}
        title={room.type === 'direct' ? `You and ${name}` : `Welcome to ${name}`}
        subtitle="This is where the conversation starts."
      />
    </View>
  );
}

export function ThreadParent({ message }: { message: OverlaidMessage }): ReactNode {
  return (
    <View style={styles.threadParent}>
      {!isToday(message.createdAt) && <Divider label={formatDateWithWeekday(message.createdAt)} />}
      <MessageItem message={message} isGroupStart isGroupEnd />
      <Divider label={formatReplyCount(message.replyCount)} />
    </View>
  );
}

export function EmptyRoom(): ReactNode {
  return (
    <ScrollingEmptyState
      icon={MessageCircle}
      title="No messages yet"
      description="Say hello to start the conversation."
    />
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingTop: spacing.xxxl },
  // The first reply has its own top padding.
  threadParent: { gap: spacing.xs, paddingHorizontal: spacing.page, paddingTop: spacing.md, marginBottom: -spacing.sm },
});
