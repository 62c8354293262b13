import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getFileSearchQuery } from '../../api/files/file-queries';
import { FileTile } from '../../components/files/file-tile';
import { useRoomTitle } from '../../components/use-room-title';
import { formatBytes } from '../../lib/format-bytes';
import { formatDate } from '../../lib/format-date';
import { useRoom } from '../../sync/rooms/use-rooms';
import type { FileSearchResult } from '../../types/files';
import { ListRow } from '../../ui/list-row';
import { HighlightedText } from './highlighted-text';
import type { SearchResultsProps } from './search-filters';
import { SearchResultList } from './search-result-list';

export function FileResults({ query, filters: { roomId }, onClearFilters }: SearchResultsProps): ReactNode {
  return (
    <SearchResultList
      queryDefinition={getFileSearchQuery({ query, roomId })}
      onClearFilters={onClearFilters}
      renderRow={(file) => <FileResultRow file={file} />}
    />
  );
}

function FileResultRow({ file }: { file: FileSearchResult }): ReactNode {
  const roomTitle = useRoomTitle(useRoom(file.roomId).data);
  return (
    <ListRow
      leading={<FileTile file={file} size={36} />}
      title={<HighlightedText text={file.snippet} highlights={file.highlights} />}
      subtitle={`${roomTitle} · ${formatBytes(file.sizeBytes)} · ${formatDate(file.uploadedAt)}`}
      onPress={() => router.navigate(`/files/${file.id}`)}
    />
  );
}
