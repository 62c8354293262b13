import type { QueryClient } from '@tanstack/react-query';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { getErrorMessage } from '../../../api/error-messages';
import { createFolder, deleteFolder, updateFolder } from '../../../api/files/file-requests';
import { runAction } from '../../../components/run-action';
import { nameSchema } from '../../../lib/account-schemas';
import type { Folder } from '../../../types/files';
import { showActionSheet } from '../../../ui/action-sheet';
import { showPromptDialog } from '../../../ui/prompt-dialog';
import { moveItem } from '../move-item';

const NAME_PROMPT = { field: { label: 'Name' }, schema: nameSchema };

export function promptToCreateFolder(queryClient: QueryClient, roomId: string, parentId?: string): void {
  void showPromptDialog({
    ...NAME_PROMPT,
    title: 'Create a folder',
    confirmLabel: 'Create',
    submission: { submit: (name) => createFolder(queryClient, roomId, { name, parentId }), getErrorMessage },
  });
}

export function showFolderActions(queryClient: QueryClient, folder: Folder, subfolderCount: number): void {
  const isEmpty = folder.fileCount + subfolderCount === 0;

  const renameFolder = () =>
    showPromptDialog({
      ...NAME_PROMPT,
      title: 'Rename folder',
      confirmLabel: 'Rename',
      initialValue: folder.name,
      submission: { submit: (name) => updateFolder(queryClient, folder, { name }), getErrorMessage },
    });

  const moveFolder = () =>
    moveItem(queryClient, {
      ...folder,
      currentFolderId: folder.parentId,
      saveFolderId: (parentId) => updateFolder(queryClient, folder, { parentId }),
    });

  const deleteEmptyFolder = () =>
    runAction(() => deleteFolder(queryClient, folder), {
      successMessage: 'Folder deleted',
      undo: () => createFolder(queryClient, folder.roomId, { name: folder.name, parentId: folder.parentId }),
    });

  void showActionSheet({
    title: folder.name,
    groups: [
      [
        { label: 'Rename', icon: Pencil, onPress: renameFolder },
        { label: 'Move', icon: FolderInput, onPress: moveFolder },
      ],
      [
        {
          label: 'Delete',
          description: isEmpty ? undefined : 'Only an empty folder can be deleted',
          icon: Trash,
          destructive: true,
          disabled: !isEmpty,
          onPress: deleteEmptyFolder,
        },
      ],
    ],
  });
}
