import type { ReactNode } from 'react';

import { retryOutboxItem } from '../../../store/outbox-store';
import type { PendingMessage } from '../../../sync/messages/message-overlay';
import { MessageAttachments } from '../../files/attachments/message-attachments';
import { usePendingAttachments } from '../../files/attachments/use-pending-attachments';
import { usePendingMessageActions } from '../actions/use-pending-message-actions';
import { Bubble, BubbleColumn, type GroupPosition } from './bubble';
import { QueuedStatus } from './delivery-status';
import { MessageText } from './message-text';

/** A message that is still in the outbox. */
export function PendingMessageItem({ item, ...position }: GroupPosition & { item: PendingMessage }): ReactNode {
  const showActions = usePendingMessageActions(item);
  const { text, attachmentIds } = item.payload;
  const attachments = usePendingAttachments(item.roomId, attachmentIds);
  const retrySend = item.errorCode ? () => retryOutboxItem(item.clientTempId) : undefined;

  return (
    <BubbleColumn isOwn>
      <Bubble isOwn onPress={retrySend} onLongPress={showActions} {...position}>
        <MessageAttachments message={attachments} onLongPress={showActions}>
          {text !== '' && <MessageText text={text} onLongPress={showActions} />}
        </MessageAttachments>
      </Bubble>
      <QueuedStatus item={item} />
    </BubbleColumn>
  );
}
