import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FileThumbnail, FileTile } from '../../../components/files/file-tile';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/metrics';
import type { ImageSize } from '../../../types/files';
import { Icon } from '../../../ui/icon';
import { IconTile } from '../../../ui/icon-tile';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useAttachment } from './use-attachment';

const TILE_SIZE = 36;

interface AttachmentProps {
  roomId: string;
  fileId: string;
  width: number;
  onLongPress: () => void;
}

const openPreview = (fileId: string) => router.navigate(`/files/${fileId}`);

// Each view has the same size in every state, so the feed does not move when a file loads.

export function PhotoAttachment({
  roomId,
  fileId,
  width,
  height,
  onLongPress,
}: AttachmentProps & ImageSize): ReactNode {
  const styles = useStyles();
  const attachment = useAttachment(roomId, fileId);
  return (
    <Pressable
      aria-label={attachment.title}
      style={[styles.photo, { width, height }]}
      onPress={() => openPreview(fileId)}
      onLongPress={onLongPress}
    >
      {attachment.file ? (
        <FileThumbnail file={attachment.file} />
      ) : (
        <>
          <Icon icon={attachment.icon} color="textTertiary" />
          <Text variant="caption" color="textTertiary" align="center">
            {attachment.subtitle}
          </Text>
        </>
      )}
    </Pressable>
  );
}

export function CardAttachment({ roomId, fileId, width, onLongPress }: AttachmentProps): ReactNode {
  const styles = useStyles();
  const attachment = useAttachment(roomId, fileId);
  return (
    <Pressable style={[styles.card, { width }]} onPress={() => openPreview(fileId)} onLongPress={onLongPress}>
      {attachment.file ? (
        <FileTile file={attachment.file} size={TILE_SIZE} />
      ) : (
        <IconTile icon={attachment.icon} tone="neutral" size={TILE_SIZE} />
      )}
      <View style={styles.labels}>
        <Text variant="subhead" weight="bold" numberOfLines={1} ellipsizeMode="middle">
          {attachment.title}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {attachment.subtitle}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.taskCard,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceMuted,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.taskCard,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
  labels: { flex: 1 },
}));
