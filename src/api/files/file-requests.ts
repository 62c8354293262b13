import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { Folder } from '../../types/files';
import { api } from '../client';
import { refreshFile, refreshFileLists, type FileReference } from './file-cache';

export type FileChanges = RequestBody<'patch', '/files/{id}'>;

export async function updateFile(queryClient: QueryClient, file: FileReference, body: FileChanges): Promise<void> {
  await api.patch('/files/{id}', { path: { id: file.id }, body });
  await refreshFile(queryClient, file);
}

export async function deleteFile(queryClient: QueryClient, file: FileReference): Promise<void> {
  await api.delete('/files/{id}', { path: { id: file.id } });
  // Not awaited, so that File Preview closes before it would show the file as deleted.
  void refreshFile(queryClient, file);
}

export async function createFolder(
  queryClient: QueryClient,
  roomId: string,
  body: RequestBody<'post', '/rooms/{id}/folders'>,
): Promise<void> {
  await api.post('/rooms/{id}/folders', { path: { id: roomId }, body });
  await refreshFileLists(queryClient, roomId);
}

export async function updateFolder(
  queryClient: QueryClient,
  folder: Folder,
  body: RequestBody<'patch', '/folders/{id}'>,
): Promise<void> {
  await api.patch('/folders/{id}', { path: { id: folder.id }, body });
  await refreshFileLists(queryClient, folder.roomId);
}

export async function deleteFolder(queryClient: QueryClient, folder: Folder): Promise<void> {
  await api.delete('/folders/{id}', { path: { id: folder.id } });
  await refreshFileLists(queryClient, folder.roomId);
}
