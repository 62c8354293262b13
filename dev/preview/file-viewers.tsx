import { useEffect, useState, type ReactNode } from 'react';

import type { DocumentViewerProps } from '../../src/services/document-viewer';
import { DeviceVideoViewer, type VideoViewerProps } from '../../src/services/video-viewer';
import { previewFileTransfer } from './file-transfer';

export function PreviewDocumentViewer({ url, label }: DocumentViewerProps): ReactNode {
  return <iframe src={url} title={label} style={{ flex: 1, border: 0 }} />;
}

/** A video element cannot send headers, so the file is downloaded first. */
export function PreviewVideoViewer({ source, onError }: VideoViewerProps): ReactNode {
  const [blobUrl, setBlobUrl] = useState<string>();
  useEffect(() => {
    previewFileTransfer.downloadFile(source, 'video', {}).then(({ localUri }) => setBlobUrl(localUri), onError);
  }, [source, onError]);
  return blobUrl && <DeviceVideoViewer source={{ uri: blobUrl, headers: {} }} onError={onError} />;
}
