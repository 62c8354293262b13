import type { Folder } from '../../types/files';

export const TOP_LEVEL_NAME = 'All files';

/** Returns the folders from the top level down to `folderId`. Empty for the top level and for an unknown id. */
export function getFolderPath(folders: Folder[], folderId: string | null | undefined): Folder[] {
  const folder = folders.find(({ id }) => id === folderId);
  return folder ? [...getFolderPath(folders, folder.parentId), folder] : [];
}

export function getSubfolders(folders: Folder[], parentId: string | null): Folder[] {
  return folders.filter((folder) => folder.parentId === parentId);
}

/** Lists the tree depth first. `movedFolderId` and everything in it are left out, as it cannot move there. */
export function listMoveTargets(folders: Folder[], movedFolderId?: string, parentId: string | null = null): Folder[] {
  return getSubfolders(folders, parentId)
    .filter((folder) => folder.id !== movedFolderId)
    .flatMap((folder) => [folder, ...listMoveTargets(folders, movedFolderId, folder.id)]);
}
