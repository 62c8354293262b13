import Download from 'lucide-react-native/icons/download';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFileAppearance } from '../../../components/files/file-appearance';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { Button, TextButton } from '../../../ui/button';
import { IconButtonGroup } from '../../../ui/icon-button';
import { IconTile } from '../../../ui/icon-tile';
import { Text } from '../../../ui/text';
import { useHardwareBack } from '../../../ui/use-hardware-back';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { CONTENT_VIEWERS, getViewerKind, type FileContent } from './content-viewers';

const COLLAPSED_WINDOW_FRACTION = 0.39;

interface PreviewPaneProps {
  content: FileContent;
  onDownload: () => void;
  /** Shown below the pane unless it is expanded. */
  children: ReactNode;
}

export function useCollapsedPaneHeight(): number {
  return useWindowDimensions().height * COLLAPSED_WINDOW_FRACTION;
}

/** Shows a file's content. Expanding resizes the same viewer, so a document keeps its scroll position. */
export function PreviewPane({ content, onDownload, children }: PreviewPaneProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const height = useCollapsedPaneHeight();
  const [isExpanded, setIsExpanded] = useState(false);
  const [failedVersion, setFailedVersion] = useState<number>();
  const collapsePane = useCallback(() => setIsExpanded(false), []);
  const reportFailure = useCallback(() => setFailedVersion(content.version), [content.version]);
  useHardwareBack(isExpanded, collapsePane);

  const viewerKind = getViewerKind(content.mime);
  if (!viewerKind || failedVersion === content.version) {
    return (
      <>
        <View style={[styles.pane, styles.fallback, { minHeight: height }]}>
          {/* The pane does not scroll, so large text takes the tile's height. */}
          {!hasLargeText && (
            <View style={styles.fallbackTile}>
              <IconTile {...getFileAppearance(content)} size={64} />
            </View>
          )}
          <Text variant="headline" align="center" maxFontSizeMultiplier={maxFontScales.heading}>
            {viewerKind ? "Couldn't show this file" : 'No preview for this type of file'}
          </Text>
          <View>
            <Button label="Download" icon={Download} size="small" onPress={onDownload} />
            {viewerKind && <TextButton label="Retry" onPress={() => setFailedVersion(undefined)} />}
          </View>
        </View>
        {children}
      </>
    );
  }

  const Viewer = CONTENT_VIEWERS[viewerKind];
  const resizeAction = isExpanded
    ? { icon: Minimize, label: 'Show details', onPress: collapsePane }
    : { icon: Maximize, label: 'Expand preview', onPress: () => setIsExpanded(true) };
  return (
    <>
      <View style={[styles.pane, isExpanded ? [styles.expandedPane, { paddingBottom: insets.bottom }] : { height }]}>
        <Viewer key={content.version} content={content} onError={reportFailure} />
        {/* A video has a full-screen button among its own controls. */}
        {viewerKind !== 'video' && (
          <View style={[styles.resizeButton, { bottom: spacing.md + (isExpanded ? insets.bottom : 0) }]}>
            <IconButtonGroup actions={[resizeAction]} />
          </View>
        )}
      </View>
      {!isExpanded && children}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: {
    marginHorizontal: spacing.page,
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceMuted,
  },
  expandedPane: { flex: 1, marginHorizontal: 0, marginBottom: 0, borderRadius: 0 },
  resizeButton: { position: 'absolute', right: spacing.md },
  fallback: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  fallbackTile: { padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.surface },
}));
