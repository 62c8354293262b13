import { useQueryClient } from '@tanstack/react-query';
import FolderInput from 'lucide-react-native/icons/folder-input';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import { z } from 'zod';

import { getErrorMessage } from '../../api/error-messages';
import { cacheAttachment } from '../../api/files/file-cache';
import { deleteFile, updateFile } from '../../api/files/file-requests';
import { runAction } from '../../components/run-action';
import { useCurrentUserId } from '../../store/session-store';
import { sendMessage } from '../../sync/messages/message-writes';
import type { FileEntry, RoomFile } from '../../types/files';
import type { Room } from '../../types/rooms';
import { showActionSheet, type SheetAction } from '../../ui/action-sheet';
import { showPromptDialog } from '../../ui/prompt-dialog';
import { changeFileAccess } from './change-file-access';
import { getFilePermissions } from './file-permissions';
import { moveItem } from './move-item';

const fileNameSchema = z.string().trim().min(1, 'Enter a name').max(255, 'Use at most 255 characters');

interface FileActionOptions {
  /** Shown in a group of their own, before the others. */
  leadingActions?: (SheetAction | false)[];
  onDelete?: () => void;
}

/** Returns the function that opens a file's action sheet. */
export function useFileActions(): (room: Room, file: FileEntry, options?: FileActionOptions) => void {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();

  function shareToChat(file: RoomFile): void {
    cacheAttachment(queryClient, file);
    void runAction(() => sendMessage({ roomId: file.roomId, text: '', attachmentIds: [file.id] }), {
      successMessage: 'Shared to the chat',
    });
  }

  function renameFile(file: RoomFile): void {
    void showPromptDialog({
      title: 'Rename file',
      confirmLabel: 'Rename',
      field: { label: 'Name', autoCapitalize: 'none', autoCorrect: false },
      initialValue: file.name,
      schema: fileNameSchema,
      submission: { submit: (name) => updateFile(queryClient, file, { name }), getErrorMessage },
    });
  }

  function moveFile(file: RoomFile): void {
    void moveItem(queryClient, {
      ...file,
      currentFolderId: file.purpose === 'document' ? file.folderId : undefined,
      saveFolderId: (folderId) => updateFile(queryClient, file, { folderId }),
    });
  }

  function createEditActions(file: RoomFile): SheetAction[] {
    const moveDescription = file.purpose === 'attachment' ? 'Keeps it after its message is deleted' : undefined;
    return [
      { label: 'Share to chat', icon: MessageCircle, onPress: () => shareToChat(file) },
      { label: 'Rename', icon: Pencil, onPress: () => renameFile(file) },
      { label: 'Move', description: moveDescription, icon: FolderInput, onPress: () => moveFile(file) },
    ];
  }

  async function confirmAndDeleteFile(file: FileEntry, onDelete?: () => void): Promise<void> {
    const message = "It will be deleted for everyone, with all its versions. This can't be undone.";
    const isDeleted = await runAction(() => deleteFile(queryClient, file), {
      confirmation: { title: `Delete “${file.name}”?`, message, confirmLabel: 'Delete' },
      successMessage: 'File deleted',
    });
    if (isDeleted) onDelete?.();
  }

  return (room, file, { leadingActions = [], onDelete } = {}) => {
    const { canEdit, canManage } = getFilePermissions(room, file, userId);
    const manageActions: SheetAction[] = [
      { label: 'Change access', icon: Shield, onPress: () => changeFileAccess(queryClient, { room, file, userId }) },
      { label: 'Delete', icon: Trash, destructive: true, onPress: () => confirmAndDeleteFile(file, onDelete) },
    ];
    void showActionSheet({
      title: file.name,
      groups: [
        leadingActions,
        canEdit && !file.isLocked ? createEditActions(file) : [],
        canManage ? manageActions : [],
      ],
    });
  };
}
