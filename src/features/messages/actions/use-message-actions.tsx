import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';

import { getSavedMessageIdsQuery } from '../../../api/messages/collection-queries';
import { runAction } from '../../../components/run-action';
import { removeOutboxItem } from '../../../store/outbox-store';
import { estimateServerTime } from '../../../store/server-clock-store';
import { useCurrentUserId } from '../../../store/session-store';
import type { OverlaidMessage } from '../../../sync/messages/message-overlay';
import { showActionSheet } from '../../../ui/action-sheet';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { openNewTask } from '../../tasks/task-routes';
import { useConversation } from '../conversation-context';
import { QuickReactions } from '../reactions/quick-reactions';
import { showReactionsSheet } from '../reactions/reactions-sheet';
import {
  setPinnedWithUndo,
  setSavedWithUndo,
  confirmAndDeleteMessage,
  copyMessageLink,
  createEditTarget,
} from './message-actions';
import { getMessagePermissions } from './message-permissions';

/** Returns the function that opens the long-press sheet of a delivered message. */
export function useMessageActions(message: OverlaidMessage): () => void {
  const queryClient = useQueryClient();
  const conversation = useConversation();
  const currentUserId = useCurrentUserId();

  return () => {
    const { id, pendingEdit } = message;
    const { isThread, canWrite, startEditing, markUnread } = conversation;
    const { canAnnotate, canMarkUnread, canEdit, canDelete } = getMessagePermissions(
      message,
      conversation,
      currentUserId,
      estimateServerTime(),
    );
    const hasContent = message.deletedAt === null;
    const isPinned = message.pinnedAt !== null;
    const isSaved = queryClient.getQueryData(getSavedMessageIdsQuery().queryKey)?.includes(id);

    const conversationActions = [
      canWrite &&
        !isThread && { label: 'Reply in thread', icon: Reply, onPress: () => router.navigate(`/threads/${id}`) },
      canAnnotate && {
        label: 'Create task',
        icon: CircleCheckBig,
        onPress: () => openNewTask({ roomId: message.roomId, messageId: id }),
      },
      message.reactions.length > 0 && {
        label: 'See who reacted',
        icon: Users,
        onPress: () => showReactionsSheet(message),
      },
      hasContent && {
        label: isSaved ? 'Remove from Saved' : 'Save',
        icon: isSaved ? BookmarkX : Bookmark,
        onPress: () => setSavedWithUndo(queryClient, id, !isSaved),
      },
      canAnnotate && {
        label: isPinned ? 'Unpin from room' : 'Pin to room',
        icon: isPinned ? PinOff : Pin,
        onPress: () => setPinnedWithUndo(queryClient, id, !isPinned),
      },
      canMarkUnread &&
        !isThread && {
          label: 'Mark unread',
          icon: MessageSquareDot,
          onPress: () => runAction(() => markUnread(message)),
        },
    ];
    const contentActions = [
      message.plainText !== '' && { label: 'Copy text', icon: Copy, onPress: () => copyToClipboard(message.plainText) },
      { label: 'Copy link', icon: Link, onPress: () => copyMessageLink(id) },
      canEdit && { label: 'Edit', icon: Pencil, onPress: () => startEditing(createEditTarget(message)) },
      pendingEdit !== undefined && {
        label: 'Discard edit',
        icon: Undo2,
        onPress: () => removeOutboxItem(pendingEdit.clientTempId),
      },
      canDelete && { label: 'Delete', icon: Trash, destructive: true, onPress: () => confirmAndDeleteMessage(message) },
    ];

    void showActionSheet({
      groups: [conversationActions, contentActions],
      renderHeader: (selectAction) => canAnnotate && <QuickReactions message={message} selectAction={selectAction} />,
    });
  };
}
