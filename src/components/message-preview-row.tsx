import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../lib/format-date';
import { getMessageRoute } from '../lib/message-links';
import { useRoom } from '../sync/rooms/use-rooms';
import { createStyles } from '../theme/create-styles';
import { sizes, spacing } from '../theme/metrics';
import type { Message } from '../types/messages';
import { IconButton, type IconButtonProps } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { useHasLargeText } from '../ui/use-has-large-text';
import { SenderAvatar, SenderBadge, useSenderName } from './message-sender';
import { useRoomTitle } from './use-room-title';

interface MessagePreviewRowProps {
  message: Message;
  /** A button at the row's top right corner. */
  action?: IconButtonProps;
  /** The excerpt: a string, or inline Text elements. */
  children: ReactNode;
}

/** A list row for a message outside its conversation. Pressing it opens the message in context. */
export function MessagePreviewRow({ message, action, children }: MessagePreviewRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const senderName = useSenderName(message);
  const roomTitle = useRoomTitle(useRoom(message.roomId).data);

  return (
    <View>
      <Pressable feedback="highlight" onPress={() => router.push(getMessageRoute(message))} style={styles.row}>
        <SenderAvatar sender={message} size={36} />
        <View style={styles.body}>
          <View style={action && styles.headingBesideAction}>
            <View style={[styles.senderLine, hasLargeText && styles.wrappingLine]}>
              <Text variant="label" numberOfLines={1} style={styles.senderName}>
                {senderName}
              </Text>
              <SenderBadge sender={message} />
              <Text
                variant="caption"
                color="textTertiary"
                style={[styles.date, !action && !hasLargeText && styles.trailingDate]}
              >
                {formatDate(message.createdAt)}
              </Text>
            </View>
            <Text variant="caption" color="primary" numberOfLines={1}>
              {message.threadParentId ? `${roomTitle} · in thread` : roomTitle}
            </Text>
          </View>
          <Text numberOfLines={4}>{children}</Text>
        </View>
      </Pressable>
      {action && <IconButton iconSize={20} color="textTertiary" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg, paddingTop: spacing.md },
  body: {
    flex: 1,
    gap: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: sizes.divider,
    borderBottomColor: colors.border,
  },
  headingBesideAction: { paddingRight: spacing.xxxl },
  senderLine: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingLine: { flexWrap: 'wrap' },
  senderName: { flexShrink: 1 },
  date: { flexShrink: 0 },
  trailingDate: { marginLeft: 'auto' },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
