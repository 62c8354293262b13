import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileTile } from '../../../components/files/file-tile';
import { formatBytes } from '../../../lib/format-bytes';
import { formatCount } from '../../../lib/format-count';
import { useCurrentUserId } from '../../../store/session-store';
import { spacing } from '../../../theme/metrics';
import type { FileEntry } from '../../../types/files';
import type { Room } from '../../../types/rooms';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { ACCESS_LABELS, getFilePermissions } from '../file-permissions';
import { useFileActions } from '../use-file-actions';
import { useUploaderName } from '../use-uploader-name';

export function FileRow({ room, file }: { room: Room; file: FileEntry }): ReactNode {
  const uploaderName = useUploaderName(file.isLocked ? undefined : file.uploadedBy);
  const isNarrow = useIsNarrow();
  const showFileActions = useFileActions();
  const { canEdit, canManage } = getFilePermissions(room, file, useCurrentUserId());
  const showActions = () => showFileActions(room, file);
  const rowProps = {
    title: file.name,
    // An owner whom a file excludes can still change its access.
    onPress: file.isLocked && canManage ? showActions : () => router.navigate(`/files/${file.id}`),
    onLongPress: canEdit || canManage ? showActions : undefined,
  };

  if (file.isLocked) {
    return (
      <ListRow {...rowProps} subtitle={ACCESS_LABELS[file.access]} leading={<IconTile icon={Lock} tone="neutral" />} />
    );
  }

  const badges = (
    <>
      {file.access !== 'room' && <Icon icon={Lock} size={14} color="textTertiary" label={ACCESS_LABELS[file.access]} />}
      <Badge label={formatCount(file.versionCount, 'version')} />
    </>
  );
  return (
    <ListRow
      {...rowProps}
      subtitle={[formatBytes(file.sizeBytes), uploaderName].filter(Boolean).join(' · ')}
      leading={<FileTile file={file} />}
      trailing={!isNarrow && badges}
    >
      {isNarrow && <View style={styles.stackedBadges}>{badges}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedBadges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
});
