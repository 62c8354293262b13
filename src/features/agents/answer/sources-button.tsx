import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isInaccessibleError } from '../../../api/api-error';
import { useUser } from '../../../api/users/user-queries';
import { formatListTimestamp } from '../../../lib/format-date';
import { useMessage } from '../../../sync/messages/use-messages';
import { sizes, spacing } from '../../../theme/metrics';
import type { MessageBody } from '../../../types/rich-text';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { Pressable } from '../../../ui/pressable';
import { showSheet } from '../../../ui/show-sheet';
import { Text } from '../../../ui/text';

/** In the order of their numbers. */
function listCitedMessageIds({ blocks }: MessageBody): string[] {
  const inlines = blocks.flatMap((block) => (block.type === 'code' ? [] : block.inlines));
  return [...new Set(inlines.flatMap((inline) => (inline.type === 'citation' ? inline.messageId : [])))];
}

async function showSources(messageIds: string[]): Promise<void> {
  const selectedId = await showSheet<string>({
    title: 'Sources',
    renderContent: (selectId) => (
      <ListSection footer="Agents make mistakes. Check the sources of anything important.">
        {messageIds.map((messageId, index) => (
          <SourceRow key={messageId} messageId={messageId} number={index + 1} onPress={() => selectId(messageId)} />
        ))}
      </ListSection>
    ),
  });
  if (selectedId) router.push(`/messages/${selectedId}`);
}

export function SourcesButton({ body }: { body: MessageBody }): ReactNode {
  const messageIds = listCitedMessageIds(body);
  if (messageIds.length === 0) return null;
  return (
    <Pressable onPress={() => showSources(messageIds)} style={styles.button}>
      <Text variant="caption" weight="bold" color="agent">
        Sources
      </Text>
    </Pressable>
  );
}

function SourceRow({
  messageId,
  number,
  onPress,
}: {
  messageId: string;
  number: number;
  onPress: () => void;
}): ReactNode {
  const { data: message, error, isPaused } = useMessage(messageId);
  const sender = useUser(message?.senderId);
  const leading = <Badge label={String(number)} tone="agent" />;

  if (message?.deletedAt || isInaccessibleError(error)) return <ListRow leading={leading} title="Message deleted" />;
  if (!message)
    return <ListRow leading={leading} title={error || isPaused ? "Couldn't load this message" : 'Loading…'} />;
  return (
    <ListRow
      leading={leading}
      title={message.senderName ?? sender?.displayName}
      subtitle={message.plainText}
      value={formatListTimestamp(message.createdAt)}
      chevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's gap and padding.
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
});
