import { useQueryClient } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import type { Folder } from '../../../types/files';
import { IconButtonGroup } from '../../../ui/icon-button';
import { getSubfolders } from '../folder-tree';
import { promptToCreateFolder, showFolderActions } from './folder-actions';

interface FolderToolbarProps {
  roomId: string;
  folders: Folder[];
  /** The open folder; undefined at the top level. */
  folderId: string | undefined;
  onUpload: () => void;
}

export function FolderToolbar({ roomId, folders, folderId, onUpload }: FolderToolbarProps): ReactNode {
  const queryClient = useQueryClient();
  const folder = folders.find(({ id }) => id === folderId);
  const addActions = [
    { icon: FolderPlus, label: 'New folder', onPress: () => promptToCreateFolder(queryClient, roomId, folderId) },
    { icon: Upload, label: 'Upload', onPress: onUpload },
  ];
  if (!folder) return <IconButtonGroup actions={addActions} />;

  const showActions = () => showFolderActions(queryClient, folder, getSubfolders(folders, folder.id).length);
  return (
    <IconButtonGroup actions={[...addActions, { icon: Ellipsis, label: 'Folder actions', onPress: showActions }]} />
  );
}
