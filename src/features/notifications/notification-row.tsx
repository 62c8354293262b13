import { noop, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { setNotificationRead } from '../../api/notifications/notification-requests';
import { runAction } from '../../components/run-action';
import { formatListTimestamp, formatTime } from '../../lib/format-date';
import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { Notification } from '../../types/notifications';
import { showActionSheet } from '../../ui/action-sheet';
import { IconTile } from '../../ui/icon-tile';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { getKindDefinition, getNotificationRoute } from './notification-kinds';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const styles = useStyles();
  const queryClient = useQueryClient();
  const hasLargeText = useHasLargeText();
  const lineLimit = hasLargeText ? 3 : 2;
  const { id, title, isRead, needsAction, createdAt } = notification;
  const { icon, tone } = getKindDefinition(notification.kind);
  const body = notification.body.replace(/\s+/g, ' ');
  // Every other section's title already names the day.
  const time = needsAction ? formatListTimestamp(createdAt) : formatTime(createdAt);

  function openNotification(): void {
    // Opening works offline too. The notification then stays unread until its room's queued read marker is sent.
    if (!isRead) setNotificationRead(queryClient, id, true).catch(noop);
    router.push(getNotificationRoute(notification));
  }

  function showActions(): void {
    const toggleAction = {
      label: isRead ? 'Mark as unread' : 'Mark as read',
      icon: isRead ? CircleDot : Check,
      onPress: () => runAction(() => setNotificationRead(queryClient, id, !isRead)),
    };
    showActionSheet({ title, groups: [[toggleAction]] });
  }

  const timeLabel = (
    <Text variant="caption" color={isRead ? 'textTertiary' : 'primary'}>
      {time}
    </Text>
  );
  const unreadDot = <View style={[styles.dot, !isRead && styles.unreadDot]} />;
  return (
    <Pressable
      aria-label={`${isRead ? '' : 'Unread, '}${title}, ${body}, ${time}`}
      feedback="highlight"
      onPress={openNotification}
      onLongPress={showActions}
      longPressLabel="More actions"
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={[styles.line, styles.titleLine]}>
          <Text variant="rowTitle" weight={isRead ? undefined : 'bold'} numberOfLines={lineLimit} style={styles.text}>
            {title}
          </Text>
          {!hasLargeText && timeLabel}
        </View>
        <View style={styles.line}>
          <Text
            variant="subhead"
            color={isRead ? 'textTertiary' : 'textSecondary'}
            numberOfLines={lineLimit}
            style={styles.text}
          >
            {body}
          </Text>
          {!hasLargeText && unreadDot}
        </View>
        {hasLargeText && (
          <View style={styles.line}>
            {timeLabel}
            {unreadDot}
          </View>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg, paddingTop: spacing.md },
  content: {
    flex: 1,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: sizes.divider,
    borderBottomColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleLine: { alignItems: 'baseline' },
  text: { flex: 1 },
  // A read row keeps the dot's space, so that its text does not reflow.
  dot: { width: 10, height: 10, borderRadius: radii.capsule },
  unreadDot: { backgroundColor: colors.primary },
}));
