import { onlineManager, type QueryClient } from '@tanstack/react-query';

import type { DownloadedFile, FileTransfer, TransferOptions, UploadRequest } from '../../services/file-transfer';
import { expireSession } from '../../store/session-store';
import type { FileEntry, LocalFile } from '../../types/files';
import { ApiError, createResponseError } from '../api-error';
import { api, requireSession } from '../client';
import { refreshQueries } from '../query-cache';
import { getUsersQuery } from '../users/user-queries';
import { createRemoteSource, getDownloadPath } from './file-sources';

/** Reports a failure as an `ApiError`. Without a network it fails at once, because iOS would wait for one. */
async function runTransfer<Result>(transfer: () => Promise<Result>): Promise<Result> {
  if (!onlineManager.isOnline()) throw new ApiError('offline', 'A transfer needs a network connection');
  try {
    return await transfer();
  } catch (error) {
    throw new ApiError(onlineManager.isOnline() ? 'transfer_failed' : 'offline', String(error));
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function sendMultipart(fileTransfer: FileTransfer, path: string, request: UploadRequest): Promise<unknown> {
  const session = requireSession();
  const response = await runTransfer(() => fileTransfer.uploadFile(createRemoteSource(session, path), request));
  const body = parseJson(response.body);
  if (response.status < 300 && body) return body;
  // A reverse proxy with a body limit of its own answers with a page instead of a problem.
  if (response.status === 413) throw new ApiError('file_too_large', `${path} returned status 413`, { status: 413 });

  const error = createResponseError(response.status, body);
  if (error.status === 401) await expireSession(session.token);
  throw error;
}

export async function uploadFile(
  fileTransfer: FileTransfer,
  request: Omit<UploadRequest, 'method'>,
): Promise<FileEntry> {
  // As in `api`, the server has serialized the response with the schema that the type is generated from.
  return (await sendMultipart(fileTransfer, '/files', { ...request, method: 'POST' })) as FileEntry;
}

export async function downloadFile(
  fileTransfer: FileTransfer,
  { fileId, version }: { fileId: string; version: number },
  options: TransferOptions,
): Promise<DownloadedFile> {
  // The native download hides the response's status, so a refusal is detected here.
  const { name } = await api.get('/files/{id}', { path: { id: fileId } });
  const source = createRemoteSource(requireSession(), getDownloadPath(fileId, version));
  return runTransfer(() => fileTransfer.downloadFile(source, name, options));
}

export async function uploadAvatar(
  queryClient: QueryClient,
  fileTransfer: FileTransfer,
  photo: LocalFile,
): Promise<void> {
  await sendMultipart(fileTransfer, '/me/avatar', { method: 'PUT', fields: {}, localUri: photo.uri }).finally(() =>
    fileTransfer.releaseFile(photo.uri),
  );
  await refreshQueries(queryClient, getUsersQuery().queryKey);
}

export async function deleteAvatar(queryClient: QueryClient): Promise<void> {
  await api.delete('/me/avatar');
  await refreshQueries(queryClient, getUsersQuery().queryKey);
}
