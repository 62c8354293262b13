import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FileAccess, FilePurpose, LocalFile } from '../types/files';
import { createAccountStore } from './account-store';

export interface UploadTarget {
  roomId: string;
  purpose: FilePurpose;
  /** A document's folder. */
  folderId?: string;
  /** The thread whose composer holds an attachment. */
  threadParentId?: string;
}

export interface StoredUpload extends UploadTarget {
  /** Stays the same across retries, so that the server adds one version. */
  clientTempId: string;
  localFile: LocalFile;
  access?: FileAccess;
  /** Why the last attempt failed. */
  errorCode: string | null;
  /** Set once the server has an attachment, which then waits in its composer. */
  fileId: string | null;
}

export interface Upload extends StoredUpload {
  /** Between 0 and 1. */
  progress: number;
}

export const useUploadsStore = createAccountStore<{ uploads: StoredUpload[] }>({
  name: 'uploads',
  version: 1,
  initialState: { uploads: [] },
});

/** The progress of each running transfer, by `clientTempId`. It is not persisted, because a restart ends them. */
const useProgressStore = create<Record<string, number | undefined>>(() => ({}));

const TARGET_FIELDS = ['roomId', 'purpose', 'folderId', 'threadParentId'] as const;

/** Returns the uploads of `target`. One that a restart or an expired session interrupted counts as failed. */
export function useUploads(target: UploadTarget): Upload[] {
  const hasTarget = (upload: StoredUpload) => TARGET_FIELDS.every((field) => upload[field] === target[field]);
  const uploads = useUploadsStore(useShallow((state) => state.uploads.filter(hasTarget)));
  const progressValues = useProgressStore(useShallow((state) => uploads.map((upload) => state[upload.clientTempId])));

  return uploads.map((upload, index) => {
    const progress = progressValues[index];
    const hasFailed = progress === undefined && upload.fileId === null;
    return {
      ...upload,
      progress: progress ?? 0,
      errorCode: hasFailed ? (upload.errorCode ?? 'transfer_failed') : null,
    };
  });
}

/** An undefined `progress` records that the transfer has ended. */
export function setUploadProgress(clientTempId: string, progress: number | undefined): void {
  useProgressStore.setState({ [clientTempId]: progress });
}

export function addUpload(upload: StoredUpload): void {
  useUploadsStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(clientTempId: string, changes: Partial<StoredUpload>): void {
  useUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.clientTempId === clientTempId ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(clientTempId: string): void {
  useUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.clientTempId !== clientTempId),
  }));
}
