import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { Page } from '../../types/api';
import type { FileEntry, FilePurpose, FileSearchResult, FileVersion, FolderList, RoomFile } from '../../types/files';
import { getErrorStatus } from '../api-error';
import { api } from '../client';
import { createCrossRoomKey, createRoomKey, PERSISTED } from '../query-keys';
import type { PagedQueryDefinition, QueryDefinition } from '../query-options';
import { createSearchQuery } from '../search/search-queries';

/** With neither field, the top level of the Files tab. */
export interface FileListFilter {
  folderId?: string;
  purpose?: FilePurpose;
}

type Attachment = RoomFile | 'restricted' | 'deleted';

export function getFoldersQuery(roomId: string): QueryDefinition<FolderList> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'fileLists', 'folders'),
    queryFn: () => api.get('/rooms/{id}/folders', { path: { id: roomId } }),
    meta: PERSISTED,
  });
}

export function getFilesQuery(roomId: string, filter: FileListFilter): PagedQueryDefinition<Page<FileEntry>> {
  return infiniteQueryOptions({
    queryKey: createRoomKey(roomId, 'fileLists', 'files', filter.folderId ?? filter.purpose ?? 'document'),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/rooms/{id}/files', { path: { id: roomId }, query: { ...filter, cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: PERSISTED,
  });
}

export function getFileQuery(fileId: string): QueryDefinition<RoomFile> {
  return queryOptions({
    queryKey: createCrossRoomKey('file', fileId),
    queryFn: () => api.get('/files/{id}', { path: { id: fileId } }),
  });
}

export function getFileVersionsQuery(fileId: string): QueryDefinition<FileVersion[]> {
  return queryOptions({
    queryKey: createCrossRoomKey('file', fileId, 'versions'),
    queryFn: async () => (await api.get('/files/{id}/versions', { path: { id: fileId } })).items,
  });
}

export function getFileSearchQuery(parameters: {
  query: string;
  roomId?: string;
}): PagedQueryDefinition<Page<FileSearchResult>> {
  return createSearchQuery('files', parameters, (options) => api.get('/search/files', options));
}

async function fetchAttachment(fileId: string): Promise<Attachment> {
  try {
    return await api.get('/files/{id}', { path: { id: fileId } });
  } catch (error) {
    if (getErrorStatus(error) === 403) return 'restricted';
    if (getErrorStatus(error) === 404) return 'deleted';
    throw error;
  }
}

/** A file as a message shows it. A refusal is data here, so that it replaces the stored copy of the file. */
export function getAttachmentQuery(roomId: string, fileId: string): QueryDefinition<Attachment> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'attachment', fileId),
    queryFn: () => fetchAttachment(fileId),
    // Events keep it current, and each row that scrolls in would otherwise refetch it.
    staleTime: Infinity,
    meta: PERSISTED,
  });
}
