import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedQueryDefinition } from '../../api/query-options';
import { getPagingProps } from '../../components/paging-props';
import { QueryState } from '../../components/query-state';
import type { Page } from '../../types/api';
import { CardList, CardListSkeleton } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';

interface SearchResultListProps<Result> {
  queryDefinition: PagedQueryDefinition<Page<Result>>;
  renderRow: (result: Result) => ReactNode;
  onClearFilters?: () => void;
}

/** The paged results of one search tab, with their loading, failed, offline and empty states. */
export function SearchResultList<Result extends { id: string }>({
  queryDefinition,
  renderRow,
  onClearFilters,
}: SearchResultListProps<Result>): ReactNode {
  const query = useInfiniteQuery(queryDefinition);
  const { data, error, isPaused, isPlaceholderData, refetch } = query;
  // The previous search's results bridge a request, but offline they would pass for this search's.
  const visibleData = isPlaceholderData && isPaused ? undefined : data;

  // A new key scrolls back to the top when another search's results arrive.
  const queryHash = hashKey(queryDefinition.queryKey);
  const [listKey, setListKey] = useState(queryHash);
  if (!isPlaceholderData && listKey !== queryHash) setListKey(queryHash);

  return (
    <QueryState query={{ data: visibleData, error, isPaused, refetch }} skeleton={<CardListSkeleton />}>
      {({ pages }) => (
        <View aria-busy={isPlaceholderData} style={[styles.list, isPlaceholderData && styles.outdatedList]}>
          <CardList
            key={listKey}
            items={pages.flatMap((page) => page.items)}
            renderRow={renderRow}
            emptyState={
              <EmptyState
                icon={SearchX}
                tone="neutral"
                sideIcons={null}
                title="No matches"
                description={
                  onClearFilters
                    ? 'Nothing matches these words and filters.'
                    : 'Check the spelling, or try fewer words.'
                }
                secondaryAction={onClearFilters && { label: 'Clear filters', onPress: onClearFilters }}
              />
            }
            {...getPagingProps(query)}
          />
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, outdatedList: { opacity: 0.6 } });
