import { useInfiniteQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Image from 'lucide-react-native/icons/image';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFilesQuery } from '../../../api/files/file-queries';
import { getPagingProps } from '../../../components/paging-props';
import { QueryState } from '../../../components/query-state';
import { canWriteInRoom } from '../../../components/room-permissions';
import { useUploads, type UploadTarget } from '../../../store/uploads-store';
import { spacing } from '../../../theme/metrics';
import type { FileEntry, FolderList } from '../../../types/files';
import type { Room } from '../../../types/rooms';
import { CardListSkeleton } from '../../../ui/card-list';
import { ScrollingEmptyState } from '../../../ui/empty-state';
import { SectionedCardList } from '../../../ui/sectioned-card-list';
import { getSubfolders } from '../folder-tree';
import { UploadRow } from '../upload-row';
import { Breadcrumb } from './breadcrumb';
import { FileRow } from './file-row';
import { ChatLocationRow, FolderRow } from './folder-row';
import { FolderToolbar } from './folder-toolbar';
import { useDocumentUpload } from './use-document-upload';
import { useFileLocation } from './use-file-location';

function createFolderRows(
  { items, attachmentCount }: FolderList,
  parentId: string | null,
  canEdit: boolean,
): ReactElement[] {
  const rows = getSubfolders(items, parentId).map((folder) => (
    <FolderRow
      key={folder.id}
      folder={folder}
      subfolderCount={getSubfolders(items, folder.id).length}
      canEdit={canEdit}
    />
  ));
  const hasChatRow = parentId === null && attachmentCount > 0;
  return hasChatRow ? [...rows, <ChatLocationRow key="chat" attachmentCount={attachmentCount} />] : rows;
}

function EmptyFolder({ isTopLevel, onUpload }: { isTopLevel: boolean; onUpload?: () => void }): ReactNode {
  return (
    <ScrollingEmptyState
      icon={FolderOpen}
      sideIcons={[Image, FileText]}
      title={isTopLevel ? 'No files yet' : 'This folder is empty'}
      description={
        onUpload
          ? 'Keep documents, photos and videos here, with every version.'
          : 'Files that members upload will show here.'
      }
      action={onUpload && { label: 'Upload files', icon: Upload, onPress: onUpload }}
    />
  );
}

/** The breadcrumb, toolbar and contents of the open folder. */
export function FileBrowser({ room, folderList }: { room: Room; folderList: FolderList }): ReactNode {
  const { path, filter } = useFileLocation(folderList.items);
  const filesQuery = useInfiniteQuery(getFilesQuery(room.id, filter));
  const uploadTarget: UploadTarget = { roomId: room.id, purpose: 'document', folderId: filter.folderId };
  const uploads = useUploads(uploadTarget);
  const uploadDocuments = useDocumentUpload(uploadTarget);
  const isFolder = filter.purpose !== 'attachment';
  const canAdd = isFolder && canWriteInRoom(room);

  function renderContents(files: FileEntry[]): ReactNode {
    const folderRows = isFolder ? createFolderRows(folderList, filter.folderId ?? null, canAdd) : [];
    const uploadRows = isFolder ? uploads.map((upload) => <UploadRow key={upload.clientTempId} upload={upload} />) : [];
    const fileRows = [...uploadRows, ...files.map((file) => <FileRow key={file.id} room={room} file={file} />)];
    if (folderRows.length + fileRows.length === 0) {
      return <EmptyFolder isTopLevel={path.length === 0} onUpload={canAdd ? uploadDocuments : undefined} />;
    }
    const sections = [
      { title: 'Folders', rows: folderRows },
      { title: 'Files', rows: fileRows },
    ];
    return <SectionedCardList key={path.at(-1)?.id} sections={sections} {...getPagingProps(filesQuery)} />;
  }

  return (
    <>
      <View style={styles.toolbar}>
        <Breadcrumb path={path} />
        {canAdd && (
          <FolderToolbar
            roomId={room.id}
            folders={folderList.items}
            folderId={filter.folderId}
            onUpload={uploadDocuments}
          />
        )}
      </View>
      <QueryState query={filesQuery} skeleton={<CardListSkeleton />}>
        {({ pages }) => renderContents(pages.flatMap((page) => page.items))}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps the buttons' shadow above the list.
  toolbar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
});
