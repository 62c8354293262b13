import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FileAccess, FilePurpose, LocalFile } from '../types/files';

export interface UploadTarget {
  roomId: string;
  purpose: FilePurpose;
  /** A document's folder. */
  folderId?: string;
  /** The thread whose composer holds an attachment. */
  threadParentId?: string;
}

export interface Upload extends UploadTarget {
  /** Stays the same across retries, so that the server adds one version. */
  clientTempId: string;
  localFile: LocalFile;
  access?: FileAccess;
  abortController: AbortController;
  /** Between 0 and 1. */
  progress: number;
  /** Why the last attempt failed. */
  errorCode: string | null;
  /** Set once the server has an attachment, which then waits in its composer. */
  fileId: string | null;
}

/** Not persisted: an upload needs a connection, and the system may delete a picker's copy between launches. */
export const useUploadsStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

const TARGET_FIELDS = ['roomId', 'purpose', 'folderId', 'threadParentId'] as const;

export function useUploads(target: UploadTarget): Upload[] {
  const hasTarget = (upload: Upload) => TARGET_FIELDS.every((field) => upload[field] === target[field]);
  return useUploadsStore(useShallow((state) => state.uploads.filter(hasTarget)));
}

export function addUpload(upload: Upload): void {
  useUploadsStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(clientTempId: string, changes: Partial<Upload>): void {
  useUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.clientTempId === clientTempId ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(clientTempId: string): void {
  useUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.clientTempId !== clientTempId),
  }));
}
