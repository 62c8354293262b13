import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { getMessageRoute } from '../../../lib/message-links';
import { useMessage } from '../../../sync/messages/use-messages';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { AnswerContent } from '../answer/answer-content';
import { CardHeading, formatRunTitle } from '../run/card-heading';

export function PostedAnswer({ messageId }: { messageId: string }): ReactNode {
  const message = useMessage(messageId).data;
  if (!message?.agentAnswer) return null;

  return (
    <Card>
      <CardHeading
        leading={<Icon icon={CircleCheck} color="agent" />}
        title={formatRunTitle(message.senderName ?? 'The agent', 'answered')}
      />
      <AnswerContent message={message} answer={message.agentAnswer} canWrite />
      <Button
        label={message.threadParentId ? 'Show in thread' : 'Show in room'}
        variant="neutral"
        size="small"
        onPress={() => router.dismissTo(getMessageRoute(message))}
      />
    </Card>
  );
}
