import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getMessageForErrorCode } from '../../../api/error-messages';
import { getFileAppearance } from '../../../components/files/file-appearance';
import { formatBytes } from '../../../lib/format-bytes';
import type { Upload } from '../../../store/uploads-store';
import { useUploader } from '../../../sync/files/uploader';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/icon-button';
import { IconTile } from '../../../ui/icon-tile';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { formatProgress } from '../format-progress';
import type { ComposerAttachments } from './use-composer-attachments';

function formatStatus({ errorCode, fileId, progress, localFile }: Upload): string {
  if (errorCode) return 'Not uploaded';
  return fileId ? formatBytes(localFile.sizeBytes) : formatProgress('Uploading', progress);
}

function AttachmentChip({ upload, onRemove }: { upload: Upload; onRemove: () => void }): ReactNode {
  const styles = useStyles();
  const { localFile, errorCode, fileId, progress } = upload;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.compact };
  return (
    <View style={styles.chip}>
      {localFile.mime.startsWith('image/') ? (
        <Image source={localFile.uri} cachePolicy="none" accessibilityLabel="" style={styles.photo} />
      ) : (
        <IconTile {...getFileAppearance(localFile)} size={sizes.touchTarget} />
      )}
      <View style={styles.labels}>
        <Text variant="subhead" weight="bold" ellipsizeMode="middle" {...textProps}>
          {localFile.name}
        </Text>
        <Text variant="caption" color={errorCode ? 'danger' : 'textTertiary'} {...textProps}>
          {formatStatus(upload)}
        </Text>
        {!errorCode && !fileId && <ProgressBar progress={progress} label={`Uploading ${localFile.name}`} />}
      </View>
      <IconButton icon={X} iconSize={18} color="textTertiary" label={`Remove ${localFile.name}`} onPress={onRemove} />
    </View>
  );
}

/** The attachments inside the composer's capsule. */
export function AttachmentTray({
  attachments: { uploads, removeAttachment },
}: {
  attachments: ComposerAttachments;
}): ReactNode {
  const styles = useStyles();
  const { retryUpload } = useUploader();
  if (uploads.length === 0) return null;
  const failedUploads = uploads.filter((upload) => upload.errorCode);
  const errorCode = failedUploads[0]?.errorCode;

  return (
    <View style={styles.tray}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {uploads.map((upload) => (
          <AttachmentChip key={upload.clientTempId} upload={upload} onRemove={() => removeAttachment(upload)} />
        ))}
      </ScrollView>
      {errorCode && (
        <Banner
          tone="danger"
          message={getMessageForErrorCode(errorCode)}
          action={{ label: 'Retry', onPress: () => failedUploads.forEach(retryUpload) }}
          maxFontSizeMultiplier={maxFontScales.compact}
        />
      )}
    </View>
  );
}

const CHIP_RADIUS = 18;
const CHIP_PADDING = CHIP_RADIUS - radii.chip;

const useStyles = createStyles(({ colors }) => ({
  tray: { gap: spacing.sm, padding: spacing.sm, paddingBottom: 0 },
  scroller: { borderRadius: CHIP_RADIUS },
  chips: { gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: CHIP_PADDING,
    paddingRight: 0,
    borderRadius: CHIP_RADIUS,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.chip },
  labels: { width: 112, marginLeft: spacing.sm },
}));
