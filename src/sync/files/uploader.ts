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
  setUploadProgress,
  updateUpload,
  useUploadsStore,
  type StoredUpload,
  type UploadTarget,
} from '../../store/uploads-store';
import type { FileAccess, LocalFile } from '../../types/files';
import { showToast } from '../../ui/toast';

interface Uploader {
  startUpload(localFile: LocalFile, target: UploadTarget, access?: FileAccess): void;
  retryUpload(upload: StoredUpload): void;
  /** Cancels the upload if it is running, and forgets it. */
  discardUpload(upload: StoredUpload): void;
}

/** The running transfers, by `clientTempId`. */
const abortControllers = new Map<string, AbortController>();

/** Stops the running transfers. Their uploads stay in the store, for the user to retry. */
export function abortAllUploads(): void {
  for (const abortController of abortControllers.values()) abortController.abort();
}

function discardUpload(fileTransfer: FileTransfer, { clientTempId, localFile }: StoredUpload): void {
  abortControllers.get(clientTempId)?.abort();
  removeUpload(clientTempId);
  fileTransfer.releaseFile(localFile.uri);
}

export function discardAllUploads(fileTransfer: FileTransfer): void {
  for (const upload of useUploadsStore.getState().uploads) discardUpload(fileTransfer, upload);
}

async function sendUpload(queryClient: QueryClient, fileTransfer: FileTransfer, upload: StoredUpload): Promise<void> {
  const { clientTempId, roomId, purpose, folderId, access, localFile } = upload;
  if (abortControllers.has(clientTempId)) return;
  const abortController = new AbortController();
  const { signal } = abortController;
  abortControllers.set(clientTempId, abortController);
  setUploadProgress(clientTempId, 0);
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
      onProgress(progress) {
        // A native progress event can arrive after the response.
        if (abortControllers.has(clientTempId)) setUploadProgress(clientTempId, progress);
      },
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
  } finally {
    abortControllers.delete(clientTempId);
    setUploadProgress(clientTempId, undefined);
  }
}

/** Uploads continue after the screen that started them has closed. */
export function useUploader(): Uploader {
  const queryClient = useQueryClient();
  const { fileTransfer } = useServices();
  return {
    startUpload(localFile, target, access) {
      const upload = { ...target, clientTempId: createUuid(), localFile, access, errorCode: null, fileId: null };
      addUpload(upload);
      void sendUpload(queryClient, fileTransfer, upload);
    },
    retryUpload: (upload) => void sendUpload(queryClient, fileTransfer, upload),
    discardUpload: (upload) => discardUpload(fileTransfer, upload),
  };
}
