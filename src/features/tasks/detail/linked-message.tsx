import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInaccessibleError } from '../../../api/api-error';
import { SenderAvatar, SenderBadge, useSenderName } from '../../../components/message-sender';
import { formatDateTime } from '../../../lib/format-date';
import { getMessageRoute } from '../../../lib/message-links';
import { useMessage } from '../../../sync/messages/use-messages';
import { spacing } from '../../../theme/metrics';
import type { Message } from '../../../types/messages';
import { ListSection } from '../../../ui/list-section';
import { Pressable } from '../../../ui/pressable';
import { ListSkeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';

const TITLE = 'Linked message';

export function LinkedMessage({ messageId }: { messageId: string }): ReactNode {
  const { data: message, error, isPaused, refetch } = useMessage(messageId);

  if (isInaccessibleError(error) || message?.deletedAt) return <AbsentMessage reason="Message deleted" />;
  if (message) return <MessageExcerpt message={message} />;
  if (isPaused) return <AbsentMessage reason="Not available offline" />;
  if (error) return <AbsentMessage reason="Couldn't load this" action={{ label: 'Retry', onPress: refetch }} />;
  return (
    <ListSection title={TITLE}>
      <ListSkeleton rowCount={1} />
    </ListSection>
  );
}

function AbsentMessage({
  reason,
  action,
}: {
  reason: string;
  action?: { label: string; onPress: () => void };
}): ReactNode {
  return (
    <ListSection title={TITLE} action={action}>
      <Text italic color="textTertiary" style={styles.reason}>
        {reason}
      </Text>
    </ListSection>
  );
}

function MessageExcerpt({ message }: { message: Message }): ReactNode {
  const senderName = useSenderName(message);
  const openMessage = () => router.push(getMessageRoute(message));
  return (
    <ListSection title={TITLE} action={{ label: 'Open', 'aria-label': 'Open linked message', onPress: openMessage }}>
      <Pressable feedback="highlight" onPress={openMessage} style={styles.message}>
        <SenderAvatar sender={message} size={36} />
        <View style={styles.body}>
          <View style={styles.senderLine}>
            <Text variant="label" numberOfLines={1} style={styles.senderName}>
              {senderName}
            </Text>
            <SenderBadge sender={message} />
            <Text variant="caption" color="textTertiary">
              {formatDateTime(message.createdAt)}
            </Text>
          </View>
          <Text color="textSecondary" numberOfLines={6}>
            {message.plainText}
          </Text>
        </View>
      </Pressable>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  reason: { padding: spacing.lg },
  message: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { flex: 1 },
  senderLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  senderName: { flexShrink: 1 },
});
