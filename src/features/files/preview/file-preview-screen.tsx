import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { isInaccessibleError } from '../../../api/api-error';
import { getFileQuery } from '../../../api/files/file-queries';
import { OfflineBanner } from '../../../components/offline-banner';
import { QueryState } from '../../../components/query-state';
import { formatBytes } from '../../../lib/format-bytes';
import { useCurrentUserId } from '../../../store/session-store';
import { useRoom } from '../../../sync/rooms/use-rooms';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import type { FileVersion, RoomFile } from '../../../types/files';
import { Banner } from '../../../ui/banner';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen, useScrollContentStyle } from '../../../ui/screen';
import { ScrollEdgeFade } from '../../../ui/scroll-edge-fade';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { getFilePermissions } from '../file-permissions';
import { formatProgress } from '../format-progress';
import { useFileActions } from '../use-file-actions';
import { AccessSection } from './access-section';
import { PreviewPane, useCollapsedPaneHeight } from './preview-pane';
import { useFileDownload } from './use-file-download';
import { VersionHistory } from './version-history';

function FilePreview({ file }: { file: RoomFile }): ReactNode {
  const contentStyle = useScrollContentStyle();
  const userId = useCurrentUserId();
  const { data: room } = useRoom(file.roomId);
  const showFileActions = useFileActions();
  const [selectedVersion, setSelectedVersion] = useState<FileVersion>();
  const content = { ...file, fileId: file.id, version: file.currentVersion, ...selectedVersion };
  const { progress, saveFile, shareFile, cancelDownload } = useFileDownload(file.id, content.version);

  function showActions(): void {
    const leadingActions = [{ label: 'Download', icon: Download, onPress: saveFile }];
    if (room) showFileActions(room, file, { leadingActions, onDelete: navigateBack });
  }

  return (
    <>
      <Header
        title={file.name}
        subtitle={`${formatBytes(content.sizeBytes)} · Version ${content.version}`}
        actions={[
          { icon: Share, label: 'Share', onPress: shareFile },
          { icon: Ellipsis, label: 'More actions', onPress: showActions },
        ]}
      />
      <OfflineBanner consequence="Previews need a connection." />
      {progress !== undefined && (
        <Banner
          tone="primary"
          icon={Download}
          message={formatProgress('Downloading', progress)}
          action={{ label: 'Cancel', onPress: cancelDownload }}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.pageMargin}
        />
      )}
      <PreviewPane content={content} onDownload={saveFile}>
        <ScrollEdgeFade />
        {room && (
          <ScrollView contentContainerStyle={[contentStyle, styles.details]}>
            <AccessSection room={room} file={file} />
            <VersionHistory
              file={file}
              canEdit={getFilePermissions(room, file, userId).canEdit}
              shownVersion={content.version}
              onShowVersion={setSelectedVersion}
            />
          </ScrollView>
        )}
      </PreviewPane>
    </>
  );
}

function PreviewSkeleton(): ReactNode {
  const paneHeight = useCollapsedPaneHeight();
  return (
    <Skeleton style={[styles.pageMargin, styles.details]}>
      <SkeletonBlock height={paneHeight} radius={radii.card} />
      <SkeletonBlock height={sizes.row} radius={radii.card} />
    </Skeleton>
  );
}

export function FilePreviewScreen(): ReactNode {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const fileQuery = useQuery(getFileQuery(fileId));
  const hasFile = fileQuery.data !== undefined && !isInaccessibleError(fileQuery.error);

  return (
    <Screen header={!hasFile && <Header />}>
      <QueryState query={fileQuery} skeleton={<PreviewSkeleton />} notFoundTitle="This file was deleted">
        {(file) => <FilePreview key={file.id} file={file} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pageMargin: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  details: { gap: spacing.md },
});
