import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RemoteSource } from '../types/files';

export interface VideoViewerProps {
  source: RemoteSource;
  onError: () => void;
}

/** Streams by byte ranges with the system's controls, and keeps nothing on disk. */
export function DeviceVideoViewer({ source, onError }: VideoViewerProps): ReactNode {
  const player = useVideoPlayer(source);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // Android's default SurfaceView ignores the rounded corners of its parent.
  return (
    <VideoView player={player} nativeControls contentFit="contain" surfaceType="textureView" style={styles.video} />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
