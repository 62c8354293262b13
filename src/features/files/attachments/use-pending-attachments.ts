import { useQueries } from '@tanstack/react-query';

import { getAttachmentQuery } from '../../../api/files/file-queries';
import type { Message } from '../../../types/messages';

/** Returns what the server will store for a message that is still in the outbox, so that delivery moves nothing. */
export function usePendingAttachments(
  roomId: string,
  attachmentIds: string[] = [],
): Pick<Message, 'roomId' | 'attachmentIds' | 'photoSizes'> {
  const queries = useQueries({ queries: attachmentIds.map((fileId) => getAttachmentQuery(roomId, fileId)) });
  const photoSizes = queries.flatMap(({ data: file }) =>
    typeof file === 'object' && file.imageSize && file.access === 'room' ? { fileId: file.id, ...file.imageSize } : [],
  );
  return { roomId, attachmentIds, photoSizes };
}
