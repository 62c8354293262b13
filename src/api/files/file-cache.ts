import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { RoomFile } from '../../types/files';
import { refreshQueries } from '../query-cache';
import { createCrossRoomKey, createRoomKey } from '../query-keys';
import { getAttachmentQuery, getFileQuery } from './file-queries';

export interface FileReference {
  id: string;
  roomId: string;
}

/** Refetches a room's folders and file lists, and the queries under `otherKeys`. */
export async function refreshFileLists(
  queryClient: QueryClient,
  roomId: string,
  otherKeys: QueryKey[] = [],
): Promise<void> {
  const queryKeys = [createRoomKey(roomId, 'fileLists'), ...otherKeys];
  await Promise.all(queryKeys.map((queryKey) => refreshQueries(queryClient, queryKey)));
}

/** Refetches everything that shows the file. What a member may see of it is the server's decision. */
export function refreshFile(queryClient: QueryClient, { id, roomId }: FileReference): Promise<void> {
  return refreshFileLists(queryClient, roomId, [getFileQuery(id).queryKey, getAttachmentQuery(roomId, id).queryKey]);
}

export function refreshRoomFiles(queryClient: QueryClient, roomId: string): Promise<void> {
  return refreshFileLists(queryClient, roomId, [createCrossRoomKey('file'), createRoomKey(roomId, 'attachment')]);
}

/** Lets a message that is still in the outbox show `file`. */
export function cacheAttachment(queryClient: QueryClient, file: RoomFile): void {
  queryClient.setQueryData(getAttachmentQuery(file.roomId, file.id).queryKey, file);
}
