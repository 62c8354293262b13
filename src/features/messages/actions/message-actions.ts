import type { QueryClient } from '@tanstack/react-query';

import { requireSession } from '../../../api/client';
import { setMessagePinned, setMessageSaved } from '../../../api/messages/collection-requests';
import { runAction } from '../../../components/run-action';
import { createMessageUrl } from '../../../lib/message-links';
import { truncateText } from '../../../lib/truncate-text';
import { deleteMessage, editMessage } from '../../../sync/messages/message-writes';
import type { Message } from '../../../types/messages';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import type { DialogOptions } from '../../../ui/dialog';
import type { EditTarget } from '../conversation-context';

const MAX_EXCERPT_LENGTH = 80;

export function setSavedWithUndo(queryClient: QueryClient, messageId: string, isSaved: boolean): void {
  void runAction(() => setMessageSaved(queryClient, messageId, isSaved), {
    successMessage: isSaved ? 'Added to Saved' : 'Removed from Saved',
    undo: () => setMessageSaved(queryClient, messageId, !isSaved),
  });
}

export function setPinnedWithUndo(queryClient: QueryClient, messageId: string, isPinned: boolean): void {
  void runAction(() => setMessagePinned(queryClient, messageId, isPinned), {
    successMessage: isPinned ? 'Pinned to this room' : 'Unpinned',
    undo: () => setMessagePinned(queryClient, messageId, !isPinned),
  });
}

export function copyMessageLink(messageId: string): Promise<void> {
  return copyToClipboard(createMessageUrl(requireSession().serverUrl, messageId), 'Link copied');
}

export function createEditTarget(message: Message): EditTarget {
  return {
    text: message.text,
    async saveText(text) {
      if (text !== message.text) await editMessage(message, text);
    },
  };
}

/** Returns the question before deleting a message, which names it by the start of its `text`. */
export function createDeleteConfirmation(text: string): DialogOptions {
  const excerpt = truncateText(text.replace(/\s+/g, ' '), MAX_EXCERPT_LENGTH);
  return {
    title: 'Delete this message?',
    message: `${excerpt ? `“${excerpt}”` : 'It'} will be deleted. This can't be undone.`,
    confirmLabel: 'Delete',
  };
}

export function confirmAndDeleteMessage(message: Message): void {
  void runAction(() => deleteMessage(message), { confirmation: createDeleteConfirmation(message.plainText) });
}
