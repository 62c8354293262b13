import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OverlaidMessage } from '../../../sync/messages/message-overlay';
import { spacing } from '../../../theme/metrics';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { AnswerContent } from '../../agents/answer/answer-content';
import { ApprovalCard } from '../../bots/approval-card';
import { MessageAttachments } from '../../files/attachments/message-attachments';
import { useConversation } from '../conversation-context';
import { MessageAnnotations } from './message-annotations';
import { MessageText } from './message-text';

interface MessageContentProps {
  message: OverlaidMessage;
  onLongPress: () => void;
}

/** Everything inside the bubble or card of a delivered message. */
export function MessageContent({ message, onLongPress }: MessageContentProps): ReactNode {
  const { canWrite } = useConversation();

  if (message.deletedAt) {
    return (
      <View style={styles.deletedLine}>
        <Icon icon={Ban} size={15} color="textTertiary" />
        <Text variant="subhead" italic color="textTertiary" style={styles.deletedLabel}>
          Message deleted
        </Text>
      </View>
    );
  }

  if (message.agentAnswer) {
    return (
      <>
        <AnswerContent message={message} answer={message.agentAnswer} canWrite={canWrite} onLongPress={onLongPress} />
        <MessageAnnotations message={message} />
      </>
    );
  }

  if (message.approvalId) {
    return (
      <>
        <ApprovalCard message={message} approvalId={message.approvalId} canWrite={canWrite} onLongPress={onLongPress} />
        <MessageAnnotations message={message} />
      </>
    );
  }

  return (
    <>
      <MessageAttachments message={message} onLongPress={onLongPress}>
        {message.text !== '' && (
          <MessageText
            text={message.text}
            body={message.pendingEdit ? undefined : message.body}
            onLongPress={onLongPress}
          />
        )}
      </MessageAttachments>
      <MessageAnnotations message={message} />
    </>
  );
}

const styles = StyleSheet.create({
  deletedLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deletedLabel: { flexShrink: 1 },
});
