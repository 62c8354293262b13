import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import type { FileListFilter } from '../../../api/files/file-queries';
import type { Folder } from '../../../types/files';
import { useHardwareBack } from '../../../ui/use-hardware-back';
import { getFolderPath } from '../folder-tree';

/** Shown like a folder, but lists the room's chat attachments. */
export const CHAT_LOCATION = { id: 'chat', name: 'Shared in chat' };

export interface FileLocation {
  /** The breadcrumb below the top level. */
  path: Pick<Folder, 'id' | 'name'>[];
  filter: FileListFilter;
}

/** Opens a folder, `CHAT_LOCATION` or, without an id, the top level. */
export function openLocation(folderId?: string): void {
  router.setParams({ folderId });
}

function useBackToParent(path: FileLocation['path']): void {
  const parentId = path.at(-2)?.id;
  const openParent = useCallback(() => openLocation(parentId), [parentId]);
  useHardwareBack(path.length > 0, openParent);
}

/** Reads the open folder from the route. One that has been deleted resolves to the top level. */
export function useFileLocation(folders: Folder[]): FileLocation {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const isChat = folderId === CHAT_LOCATION.id;
  const path = isChat ? [CHAT_LOCATION] : getFolderPath(folders, folderId);
  useBackToParent(path);

  return { path, filter: isChat ? { purpose: 'attachment' } : { folderId: path.at(-1)?.id } };
}
