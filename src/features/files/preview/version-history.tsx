import { useQuery, useQueryClient } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { getFileVersionsQuery } from '../../../api/files/file-queries';
import { updateFile } from '../../../api/files/file-requests';
import { QueryState } from '../../../components/query-state';
import { runAction } from '../../../components/run-action';
import { UserAvatar } from '../../../components/user-avatar';
import { formatDateTime } from '../../../lib/format-date';
import { preventLineBreaks } from '../../../lib/prevent-line-breaks';
import type { FileVersion, RoomFile } from '../../../types/files';
import { Badge } from '../../../ui/badge';
import { TextButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { ListRow, type ListRowProps } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { ListSkeleton } from '../../../ui/skeleton';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { UploadRow } from '../upload-row';
import { useUploaderName } from '../use-uploader-name';
import { useVersionUpload } from './use-version-upload';

interface VersionHistoryProps {
  file: RoomFile;
  canEdit: boolean;
  shownVersion: number;
  /** Undefined follows the current version. */
  onShowVersion: (version: FileVersion | undefined) => void;
}

function VersionRow({ fileVersion, ...rowProps }: Partial<ListRowProps> & { fileVersion: FileVersion }): ReactNode {
  const uploaderName = useUploaderName(fileVersion.uploadedBy);
  return (
    <ListRow
      title={`Version ${fileVersion.version}`}
      subtitle={[uploaderName, preventLineBreaks(formatDateTime(fileVersion.createdAt))].filter(Boolean).join(' · ')}
      leading={<UserAvatar userId={fileVersion.uploadedBy} size={34} />}
      {...rowProps}
    />
  );
}

/** Pressing a version previews it without changing the file. */
export function VersionHistory({ file, canEdit, shownVersion, onShowVersion }: VersionHistoryProps): ReactNode {
  const queryClient = useQueryClient();
  const versionsQuery = useQuery(getFileVersionsQuery(file.id));
  const { uploads, uploadVersion } = useVersionUpload(file);
  const canAddVersion = canEdit && file.purpose === 'document';
  const addLabel = useHasLargeText() ? 'Add' : 'Add version';

  async function restoreVersion(version: number): Promise<void> {
    const isRestored = await runAction(() => updateFile(queryClient, file, { currentVersion: version }), {
      successMessage: `Version ${version} restored`,
      undo: () => updateFile(queryClient, file, { currentVersion: file.currentVersion }),
    });
    if (isRestored) onShowVersion(undefined);
  }

  function renderVersion(fileVersion: FileVersion): ReactNode {
    const { version } = fileVersion;
    const isCurrent = version === file.currentVersion;
    const shownMarker = version === shownVersion && (
      <Icon icon={Eye} size={18} color="textTertiary" label="Shown above" />
    );
    const restoreButton = (
      <TextButton label="Restore" aria-label={`Restore version ${version}`} onPress={() => restoreVersion(version)} />
    );
    return (
      <VersionRow
        key={version}
        fileVersion={fileVersion}
        trailing={isCurrent ? <Badge label="Current" tone="primary" /> : shownMarker}
        control={canEdit && !isCurrent && restoreButton}
        onPress={() => onShowVersion(isCurrent ? undefined : fileVersion)}
      />
    );
  }

  return (
    <ListSection
      title="Version history"
      action={canAddVersion ? { label: addLabel, 'aria-label': 'Add version', onPress: uploadVersion } : undefined}
    >
      {uploads.map((upload) => (
        <UploadRow key={upload.clientTempId} upload={upload} />
      ))}
      <QueryState query={versionsQuery} skeleton={<ListSkeleton rowCount={Math.min(file.versionCount, 3)} />}>
        {(versions) => versions.map(renderVersion)}
      </QueryState>
    </ListSection>
  );
}
