import { router } from 'expo-router';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';

import { getTaskSearchQuery } from '../../api/search/search-queries';
import { useRoomTitle } from '../../components/use-room-title';
import { useRoom } from '../../sync/rooms/use-rooms';
import type { TaskSearchResult } from '../../types/search';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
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
  const roomTitle = useRoomTitle(useRoom(task.roomId).data);
  const snippet = <HighlightedText text={task.snippet} highlights={task.highlights} />;
  const isTitleSnippet = task.snippet === task.title;
  return (
    <ListRow
      leading={<IconTile icon={CircleCheckBig} tone="success" size={36} />}
      title={isTitleSnippet ? snippet : task.title}
      subtitle={!isTitleSnippet && snippet}
      onPress={() => router.push(`/tasks/${task.id}`)}
    >
      <Text variant="caption" color="primary" numberOfLines={1}>
        {roomTitle} · {task.stage}
      </Text>
    </ListRow>
  );
}
