import axios from 'axios';
import { View } from 'react-native';

import type { Services } from '../../src/services/services';
import type { LocalFile } from '../../src/types/files';

type FileServices = Pick<Services, 'DocumentViewer' | 'filePicker' | 'fileTransfer' | 'VideoViewer'>;

// A fake local file carries its content in its URI.
const URI_PREFIX = 'data:;base64,';

export function createLocalFile(name: string, content: string | Buffer = 'Hello'): LocalFile {
  const bytes = Buffer.from(content);
  return {
    uri: URI_PREFIX + bytes.toString('base64'),
    name,
    mime: 'application/octet-stream',
    sizeBytes: bytes.length,
  };
}

/** Transfers reach the real server through axios, so the fake network and request faults apply to them. */
export function createFakeFileServices(): FileServices {
  return {
    DocumentViewer: ({ label, ...viewerProps }) => <View aria-label={label} {...viewerProps} />,
    VideoViewer: (viewerProps) => <View aria-label="Video player" {...viewerProps} />,
    filePicker: { requestCameraPermission: jest.fn(async () => true), pickFiles: jest.fn(async () => []) },
    fileTransfer: {
      async uploadFile({ uri: url, headers }, { method, fields, localUri, signal }) {
        const data = axios.toFormData({ ...fields, file: Buffer.from(localUri.slice(URI_PREFIX.length), 'base64') });
        const response = await axios.request({
          url,
          method,
          headers,
          signal,
          data,
          responseType: 'text',
          validateStatus: null,
        });
        return { status: response.status, body: response.data };
      },
      async downloadFile({ uri, headers }, name, { signal }) {
        const response = await axios.get(uri, { headers, signal, responseType: 'arraybuffer' });
        return { localUri: createLocalFile(name, response.data).uri, name };
      },
      shareFile: jest.fn(async () => {}),
      saveFile: jest.fn(async () => true),
      releaseFile: jest.fn(),
      clearCache: jest.fn(async () => {}),
    },
  };
}
