import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { bubbleMetrics, spacing } from '../../../theme/metrics';
import type { Message } from '../../../types/messages';
import { CardAttachment, PhotoAttachment } from './attachment-views';
import { layOutPhotos, PHOTO_GAP } from './photo-layout';

/** The part of the bubble that stays visible around an attachment. */
const FRAME_WIDTH = 6;
const MAX_WIDTH = 360;

interface MessageAttachmentsProps {
  message: Pick<Message, 'roomId' | 'attachmentIds' | 'photoSizes'>;
  onLongPress: () => void;
  /** The message's text, or false if it has none. */
  children: ReactNode;
}

/** Puts a message's photos above its text and its other files below. */
export function MessageAttachments({ message, onLongPress, children }: MessageAttachmentsProps): ReactNode {
  const { roomId, attachmentIds, photoSizes } = message;
  const bubbleWidth = (useWindowDimensions().width - 2 * spacing.page) * (bubbleMetrics.maxWidthPercent / 100);
  const width = Math.min(Math.floor(bubbleWidth) - 2 * FRAME_WIDTH, MAX_WIDTH);
  const photos = attachmentIds.flatMap((id) => photoSizes.filter(({ fileId }) => fileId === id));
  const cardIds = attachmentIds.filter((id) => !photos.some(({ fileId }) => fileId === id));
  const hasPhotos = photos.length > 0;
  const hasCards = cardIds.length > 0;

  return (
    <>
      {hasPhotos && (
        <View style={[styles.group, styles.firstGroup, !children && !hasCards && styles.lastGroup]}>
          {layOutPhotos(photos, width).map((row, rowIndex) => (
            <View key={rowIndex} style={styles.photoRow}>
              {row.map((photo) => (
                <PhotoAttachment key={photo.fileId} roomId={roomId} onLongPress={onLongPress} {...photo} />
              ))}
            </View>
          ))}
        </View>
      )}
      {children}
      {hasCards && (
        <View style={[styles.group, styles.lastGroup, !children && !hasPhotos && styles.firstGroup]}>
          {cardIds.map((fileId) => (
            <CardAttachment key={fileId} roomId={roomId} fileId={fileId} width={width} onLongPress={onLongPress} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: PHOTO_GAP, marginHorizontal: FRAME_WIDTH - bubbleMetrics.paddingHorizontal },
  firstGroup: { marginTop: FRAME_WIDTH - bubbleMetrics.paddingVertical },
  lastGroup: { marginBottom: FRAME_WIDTH - bubbleMetrics.paddingVertical },
  photoRow: { flexDirection: 'row', gap: PHOTO_GAP },
});
