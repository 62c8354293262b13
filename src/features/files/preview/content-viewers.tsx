import { Image } from 'expo-image';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getDownloadPath, useRemoteSource } from '../../../api/files/file-sources';
import { useServices } from '../../../services/services';
import { useSessionStore } from '../../../store/session-store';
import { useTheme } from '../../../theme/theme';
import type { FileVersion } from '../../../types/files';
import { Spinner } from '../../../ui/spinner';
import { canShowFullSize } from './image-limits';
import { ZoomableView } from './zoomable-view';

/** The version of a file that is on screen. */
export type FileContent = Pick<FileVersion, 'fileId' | 'version' | 'mime' | 'sizeBytes' | 'imageSize'> & {
  name: string;
};

interface ViewerProps {
  content: FileContent;
  onError: () => void;
}

function ImageContent({ content, onError }: ViewerProps): ReactNode {
  const source = useRemoteSource(getDownloadPath(content.fileId, content.version));
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <ZoomableView aspectRatio={aspectRatio ?? 1}>
      {aspectRatio === undefined && <Spinner style={StyleSheet.absoluteFill} />}
      <Image
        source={source}
        accessible
        accessibilityLabel={content.name}
        contentFit="contain"
        cachePolicy="memory"
        allowDownscaling={!canShowFullSize(content.imageSize)}
        style={StyleSheet.absoluteFill}
        onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
        onError={onError}
      />
    </ZoomableView>
  );
}

function VideoContent({ content, onError }: ViewerProps): ReactNode {
  const { VideoViewer } = useServices();
  const source = useRemoteSource(getDownloadPath(content.fileId, content.version));
  return source && <VideoViewer source={source} onError={onError} />;
}

function DocumentContent({ content: { fileId, version, mime, name }, onError }: ViewerProps): ReactNode {
  const { DocumentViewer } = useServices();
  const { colors } = useTheme();
  const session = useSessionStore((state) => state.session);
  if (!session) return null;

  // A fragment is never sent to the server, so the token stays out of every log.
  const fragment = new URLSearchParams({
    kind: mime === 'application/pdf' ? 'pdf' : 'text',
    fileId,
    version: String(version),
    token: session.token,
    background: colors.surfaceMuted,
    text: colors.textPrimary,
    accent: colors.primary,
  });
  const url = `${session.serverUrl}/viewer/page/index.html#${fragment}`;
  // A change of the fragment alone would not reload the page.
  return <DocumentViewer key={url} url={url} label={name} onError={onError} />;
}

export const CONTENT_VIEWERS = {
  image: ImageContent,
  video: VideoContent,
  document: DocumentContent,
} satisfies Record<string, ComponentType<ViewerProps>>;

/** Returns undefined for a type that can only be downloaded. */
export function getViewerKind(mime: string): keyof typeof CONTENT_VIEWERS | undefined {
  if (/^image\/(jpeg|a?png|gif|webp|avif|hei[cf]|bmp)$/.test(mime)) return 'image';
  if (mime.startsWith('video/')) return 'video';
  return mime === 'application/pdf' || mime === 'text/plain' ? 'document' : undefined;
}
