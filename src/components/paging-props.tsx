import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme/metrics';
import { TextButton } from '../ui/button';
import { Spinner } from '../ui/spinner';

interface PagingProps {
  onEndReached?: () => void;
  ListFooterComponent?: ReactElement;
}

/** Returns the list props that load the next page of `query` at the end of the list, and offer a retry on failure. */
export function getPagingProps(
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchNextPageError' | 'fetchNextPage'>,
): PagingProps {
  if (!query.hasNextPage) return {};
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });
  if (query.isFetchNextPageError) {
    return { ListFooterComponent: <TextButton label="Couldn't load more. Retry" onPress={loadNextPage} /> };
  }
  return { onEndReached: loadNextPage, ListFooterComponent: <Spinner style={styles.spinner} /> };
}

const styles = StyleSheet.create({ spinner: { height: sizes.touchTarget } });
