import { useQueryClient } from '@tanstack/react-query';
import FolderIcon from 'lucide-react-native/icons/folder';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { formatCount } from '../../../lib/format-count';
import type { Folder } from '../../../types/files';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { showFolderActions } from './folder-actions';
import { CHAT_LOCATION, openLocation } from './use-file-location';

interface FolderRowProps {
  folder: Folder;
  subfolderCount: number;
  canEdit: boolean;
}

export function FolderRow({ folder, subfolderCount, canEdit }: FolderRowProps): ReactNode {
  const queryClient = useQueryClient();
  const counts = [
    subfolderCount > 0 && formatCount(subfolderCount, 'folder'),
    folder.fileCount > 0 && formatCount(folder.fileCount, 'file'),
  ].filter(Boolean);

  return (
    <ListRow
      title={folder.name}
      subtitle={counts.join(' · ') || 'Empty'}
      leading={<IconTile icon={FolderIcon} />}
      chevron
      onPress={() => openLocation(folder.id)}
      onLongPress={canEdit ? () => showFolderActions(queryClient, folder, subfolderCount) : undefined}
    />
  );
}

export function ChatLocationRow({ attachmentCount }: { attachmentCount: number }): ReactNode {
  return (
    <ListRow
      title={CHAT_LOCATION.name}
      subtitle={formatCount(attachmentCount, 'file')}
      leading={<IconTile icon={Paperclip} tone="info" />}
      chevron
      onPress={() => openLocation(CHAT_LOCATION.id)}
    />
  );
}
