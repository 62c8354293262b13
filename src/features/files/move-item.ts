import type { QueryClient } from '@tanstack/react-query';
import FolderIcon from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';

import { getFoldersQuery } from '../../api/files/file-queries';
import { runAction } from '../../components/run-action';
import { showErrorToast } from '../../components/show-error-toast';
import type { Folder } from '../../types/files';
import { showOptionSheet, type SheetOption } from '../../ui/option-sheet';
import { getFolderPath, listMoveTargets, TOP_LEVEL_NAME } from './folder-tree';

/** Null is the top level. */
type FolderId = string | null;

interface MovableItem {
  id: string;
  roomId: string;
  name: string;
  /** Undefined for a chat attachment, which is in no folder and cannot be moved back. */
  currentFolderId: FolderId | undefined;
  saveFolderId: (folderId: FolderId) => Promise<void>;
}

function createFolderOptions(folders: Folder[], movedItemId: string): SheetOption<FolderId>[] {
  const folderOptions = listMoveTargets(folders, movedItemId).map<SheetOption<FolderId>>((folder) => ({
    value: folder.id,
    label: folder.name,
    description: getFolderPath(folders, folder.parentId)
      .map(({ name }) => name)
      .join(' › '),
    icon: FolderIcon,
    tone: 'primary',
  }));
  return [{ value: null, label: TOP_LEVEL_NAME, icon: House, tone: 'neutral' }, ...folderOptions];
}

/** Asks for a folder, and moves a file or folder there. */
export async function moveItem(queryClient: QueryClient, item: MovableItem): Promise<void> {
  const { currentFolderId, saveFolderId } = item;
  const folderList = await queryClient
    .query({ ...getFoldersQuery(item.roomId), networkMode: 'always' })
    .catch(showErrorToast);
  if (!folderList) return;

  const options = createFolderOptions(folderList.items, item.id);
  const folderId = await showOptionSheet({ title: `Move ${item.name} to`, options, selectedValue: currentFolderId });
  if (folderId === undefined || folderId === currentFolderId) return;
  await runAction(() => saveFolderId(folderId), {
    successMessage: `Moved to ${options.find((option) => option.value === folderId)?.label}`,
    undo: currentFolderId === undefined ? undefined : () => saveFolderId(currentFolderId),
  });
}
