import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getThumbnailPath, useRemoteSource } from '../../api/files/file-sources';
import { durations } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { RoomFile } from '../../types/files';
import { IconTile } from '../../ui/icon-tile';
import { getFileAppearance } from './file-appearance';

/** Fills its parent. Cached in memory only, so that nothing stays on the phone after access ends. */
export function FileThumbnail({ file }: { file: RoomFile }): ReactNode {
  const path = getThumbnailPath(file.id, file.currentVersion);
  return (
    <Image
      source={useRemoteSource(path)}
      recyclingKey={path}
      cachePolicy="memory"
      transition={durations.short}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A file's thumbnail, or the icon of its type. */
export function FileTile({ file, size = 40 }: { file: RoomFile; size?: number }): ReactNode {
  const { colors } = useTheme();
  if (!file.imageSize) return <IconTile {...getFileAppearance(file)} size={size} />;
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors.surfaceMuted };
  return (
    <View style={[styles.tile, shape]}>
      <FileThumbnail file={file} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden', borderCurve: 'continuous' } });
