import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createLocalFileName } from '../lib/local-file-name';
import { createUuid } from '../lib/uuid';
import type { RemoteSource } from '../types/files';

export interface TransferOptions {
  signal?: AbortSignal;
  /** `progress` is between 0 and 1. */
  onProgress?: (progress: number) => void;
}

export interface UploadRequest extends TransferOptions {
  method: 'POST' | 'PUT';
  /** The multipart fields that precede the part named `file`. */
  fields: Record<string, string>;
  localUri: string;
}

export interface DownloadedFile {
  localUri: string;
  name: string;
}

export interface FileTransfer {
  /** Resolves with any HTTP response, including an error status. */
  uploadFile(target: RemoteSource, request: UploadRequest): Promise<{ status: number; body: string }>;
  downloadFile(source: RemoteSource, name: string, options: TransferOptions): Promise<DownloadedFile>;
  shareFile(file: DownloadedFile): Promise<void>;
  /** Lets the user keep the file. Resolves with true if it is known to have been saved. */
  saveFile(file: DownloadedFile): Promise<boolean>;
  /** Deletes the temporary copy that a picker made. */
  releaseFile(localUri: string): void;
  /** Deletes every downloaded file and cached image. */
  clearCache(): Promise<void>;
}

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

async function copyToPickedDirectory(file: File): Promise<boolean> {
  // The picker rejects when the user dismisses it.
  const directory = await Directory.pickDirectoryAsync().catch(() => null);
  if (directory) await file.copy(directory);
  return directory !== null;
}

export const deviceFileTransfer: FileTransfer = {
  // Streams from disk, and on iOS continues while the app is in the background.
  uploadFile: ({ uri, headers }, { method, fields, localUri, signal, onProgress }) =>
    new File(localUri).upload(uri, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // The server detects the type. This one marks the part as a file even if a quote breaks its `filename`.
      mimeType: 'application/octet-stream',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  async downloadFile({ uri, headers }, name, { signal, onProgress }) {
    // A directory per download, because another app may still be reading an earlier file of the same name.
    const directory = new Directory(getDownloadDirectory(), createUuid());
    directory.create({ intermediates: true });
    const file = new File(directory, createLocalFileName(name));
    await File.downloadFileAsync(uri, file, {
      headers,
      signal,
      // `totalBytes` is -1 if a proxy compresses the response.
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(Math.max(bytesWritten / totalBytes, 0)),
    });
    return { localUri: file.uri, name };
  },

  shareFile: ({ localUri, name }) => shareAsync(localUri, { dialogTitle: name }),

  async saveFile({ localUri }) {
    if (Platform.OS === 'android') return copyToPickedDirectory(new File(localUri));
    // On iOS, "Save to Files" and "Save Image" are in the share sheet, which does not report the choice.
    await shareAsync(localUri);
    return false;
  },

  releaseFile(localUri) {
    const file = new File(localUri);
    // A file outside the cache would be the user's original.
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },

  async clearCache() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
