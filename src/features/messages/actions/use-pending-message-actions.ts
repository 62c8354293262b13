import { useQueryClient } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';

import { runAction } from '../../../components/run-action';
import { useIsOffline } from '../../../store/connection-store';
import { removeOutboxItem, retryOutboxItem } from '../../../store/outbox-store';
import type { PendingMessage } from '../../../sync/messages/message-overlay';
import { editPendingMessage } from '../../../sync/messages/message-writes';
import { showActionSheet } from '../../../ui/action-sheet';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { useConversation } from '../conversation-context';
import { createDeleteConfirmation } from './message-actions';

/** Returns the function that opens the long-press sheet of a message in the outbox. */
export function usePendingMessageActions(item: PendingMessage): () => void {
  const { clientTempId, payload, errorCode } = item;
  const queryClient = useQueryClient();
  const { canWrite, startEditing } = useConversation();
  const isOffline = useIsOffline();
  const hasFailed = errorCode !== null;
  // Otherwise its request may be in flight, and cannot be recalled.
  const canWithdraw = hasFailed || isOffline;

  const saveText = (text: string) => editPendingMessage(queryClient, item, text);

  function deleteItem(): void {
    void runAction(async () => removeOutboxItem(clientTempId), {
      confirmation: createDeleteConfirmation(payload.text),
    });
  }

  return () =>
    void showActionSheet({
      groups: [
        [
          hasFailed && { label: 'Retry', icon: RotateCw, onPress: () => retryOutboxItem(clientTempId) },
          canWithdraw &&
            canWrite && { label: 'Edit', icon: Pencil, onPress: () => startEditing({ text: payload.text, saveText }) },
          { label: 'Copy text', icon: Copy, onPress: () => copyToClipboard(payload.text) },
          canWithdraw && { label: 'Delete', icon: Trash, destructive: true, onPress: deleteItem },
        ],
      ],
    });
}
