import axios from 'axios';

import type { DownloadedFile, FileTransfer } from '../../src/services/file-transfer';

async function startBrowserDownload({ localUri, name }: DownloadedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: localUri, download: name }).click();
}

/** A local file is a blob URL. Sharing and saving are both a browser download. */
export const previewFileTransfer: FileTransfer = {
  async uploadFile({ uri, headers }, { method, fields, localUri, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await (await fetch(localUri)).blob());
    const { status, data } = await axios.request<string>({
      url: uri,
      method,
      headers,
      signal,
      data: form,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { status, body: data };
  },
  async downloadFile({ uri, headers }, name, { signal, onProgress }) {
    const { data } = await axios.get<Blob>(uri, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { localUri: URL.createObjectURL(data), name };
  },
  shareFile: startBrowserDownload,
  saveFile: (file) => startBrowserDownload(file).then(() => true),
  releaseFile: (localUri) => URL.revokeObjectURL(localUri),
  // The server forbids caching, so the browser stores nothing.
  clearCache: async () => {},
};
