import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '../../api/api-error';
import { cacheAttachment, refreshFile } from '../../api/files/file-cache';
import { uploadFile } from '../../api/files/transfer-requests';
import { createUuid } from '../../lib/uuid';
import type { FileTransfer } from '../../services/file-transfer';
import { useServices } from '../../services/services';
import {
  addUpload,
  removeUpload,
  updateUpload,
  useUploadsStore,
  type Upload,
  type UploadTarget,
} from '../../store/uploads-store';
import type { FileAccess, LocalFile } from '../../types/files';
import { showToast } from '../../ui/toast';

interface Uploader {
  startUpload(localFile: LocalFile, target: UploadTarget, access?: FileAccess): void;
  retryUpload(upload: Upload): void;
  /** Cancels the upload if it is running, and forgets it. */
  discardUpload(upload: Upload): void;
}

function discardUpload(fileTransfer: FileTransfer, { clientTempId, abortController, localFile }: Upload): void {
  abortController.abort();
  removeUpload(clientTempId);
  fileTransfer.releaseFile(localFile.uri);
}

export function discardAllUploads(fileTransfer: FileTransfer): void {
  for (const upload of useUploadsStore.getState().uploads) discardUpload(fileTransfer, upload);
}

async function sendUpload(queryClient: QueryClient, fileTransfer: FileTransfer, upload: Upload): Promise<void> {
  const { clientTempId, roomId, purpose, folderId, access, localFile } = upload;
  const { signal } = upload.abortController;
  updateUpload(clientTempId, { progress: 0, errorCode: null });
  try {
    const file = await uploadFile(fileTransfer, {
      fields: {
        roomId,
        name: localFile.name,
        purpose,
        clientTempId,
        ...(folderId && { folderId }),
        ...(access && { access }),
      },
      localUri: localFile.uri,
      signal,
      onProgress: (progress) => updateUpload(clientTempId, { progress }),
    });
    if (purpose === 'attachment') {
      if (!file.isLocked) cacheAttachment(queryClient, file);
      return updateUpload(clientTempId, { fileId: file.id });
    }
    // The upload's row stays until the list has the file's row.
    await refreshFile(queryClient, file);
    discardUpload(fileTransfer, upload);
    if (!file.isLocked && file.versionCount > 1) showToast(`Saved as version ${file.versionCount} of ${file.name}`);
  } catch (error) {
    if (signal.aborted) return;
    updateUpload(clientTempId, { errorCode: getErrorCode(error) });
    // The user may have left the screen that shows the upload.
    showToast(`Couldn't upload ${localFile.name}`);
  }
}

/** Uploads continue after the screen that started them has closed. */
export function useUploader(): Uploader {
  const queryClient = useQueryClient();
  const { fileTransfer } = useServices();
  return {
    startUpload(localFile, target, access) {
      const initialState = { abortController: new AbortController(), progress: 0, errorCode: null, fileId: null };
      const upload = { ...target, ...initialState, clientTempId: createUuid(), localFile, access };
      addUpload(upload);
      void sendUpload(queryClient, fileTransfer, upload);
    },
    retryUpload: (upload) => void sendUpload(queryClient, fileTransfer, upload),
    discardUpload: (upload) => discardUpload(fileTransfer, upload),
  };
}
