import { router } from 'expo-router';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';

import { getTaskSearchQuery } from '../../api/search/search-queries';
import { useRoomTitle } from '../../components/room-header/use-room-title';
import { formatDate } from '../../lib/format-date';
import { useRoom } from '../../sync/rooms/use-rooms';
import type { TaskSearchResult } from '../../types/search';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { HighlightedText } from './highlighted-text';
import type { SearchResultsProps } from './search-filters';
import { SearchResultList } from './search-result-list';

export function TaskResults({ query, filters: { roomId }, onClearFilters }: SearchResultsProps): ReactNode {
  return (
    <SearchResultList
      queryDefinition={getTaskSearchQuery({ query, roomId })}
      onClearFilters={onClearFilters}
      renderRow={(task) => <TaskResultRow task={task} />}
    />
  );
}

function TaskResultRow({ task }: { task: TaskSearchResult }): ReactNode {
  const location = `${useRoomTitle(useRoom(task.roomId).data)} · ${task.stage}`;
  return (
    <ListRow
      leading={<IconTile icon={CircleCheckBig} tone="success" size={36} />}
      title={<HighlightedText text={task.snippet} highlights={task.highlights} />}
      subtitle={task.dueAt === null ? location : `${location} · Due ${formatDate(task.dueAt)}`}
      numberOfLines={3}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}
