import { noop, useQueryClient } from '@tanstack/react-query';

import { deleteFile } from '../../../api/files/file-requests';
import type { DraftTarget } from '../../../store/drafts-store';
import { useUploads, type Upload, type UploadTarget } from '../../../store/uploads-store';
import { useUploader } from '../../../sync/files/uploader';
import { useUploadPicker } from '../use-upload-picker';

const MAX_ATTACHMENT_COUNT = 10;

export interface ComposerAttachments {
  uploads: Upload[];
  /** The files that the server has, in the order in which they were picked. */
  attachmentIds: string[];
  /** False while an upload is running or has failed. The message waits, so that its text cannot arrive first. */
  isReady: boolean;
  pickAttachments: () => void;
  removeAttachment: (upload: Upload) => void;
  /** Empties the composer once its message is in the outbox. */
  clearAttachments: () => void;
}

/** Holds a composer's attachments. Each uploads as soon as it is picked, while the user types. */
export function useComposerAttachments(draftTarget: DraftTarget): ComposerAttachments {
  const queryClient = useQueryClient();
  const target: UploadTarget = { ...draftTarget, purpose: 'attachment' };
  const uploads = useUploads(target);
  const { startUpload, discardUpload } = useUploader();
  const openUploadPicker = useUploadPicker();
  const attachmentIds = uploads.flatMap((upload) => upload.fileId ?? []);

  function pickAttachments(): void {
    openUploadPicker({
      title: 'Attach',
      countLimit: {
        maxCount: MAX_ATTACHMENT_COUNT - uploads.length,
        message: `A message can have up to ${MAX_ATTACHMENT_COUNT} attachments`,
      },
      onPick: (files) => files.forEach((file) => startUpload(file, target)),
    });
  }

  function removeAttachment(upload: Upload): void {
    discardUpload(upload);
    // If this fails, the server's job deletes the unsent attachment later.
    if (upload.fileId) deleteFile(queryClient, { id: upload.fileId, roomId: upload.roomId }).catch(noop);
  }

  return {
    uploads,
    attachmentIds,
    isReady: attachmentIds.length === uploads.length,
    pickAttachments,
    removeAttachment,
    clearAttachments: () => uploads.forEach(discardUpload),
  };
}
