import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { PagedQueryDefinition } from '../../../api/query-options';
import { MessagePreviewRow } from '../../../components/message-preview-row';
import { getPagingProps } from '../../../components/paging-props';
import { QueryState } from '../../../components/query-state';
import type { Page } from '../../../types/api';
import type { Message } from '../../../types/messages';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState, type EmptyStateProps } from '../../../ui/empty-state';
import type { IconButtonProps } from '../../../ui/icon-button';

interface MessageCollectionProps {
  queryDefinition: PagedQueryDefinition<Page<Message>>;
  emptyState: EmptyStateProps;
  notFoundTitle?: string;
  /** Returns the button that takes `message` out of the collection. */
  getRemoveAction?: (message: Message) => IconButtonProps;
}

/** A paged list of saved or pinned messages. */
export function MessageCollection({
  queryDefinition,
  emptyState,
  notFoundTitle,
  getRemoveAction,
}: MessageCollectionProps): ReactNode {
  const query = useInfiniteQuery(queryDefinition);

  return (
    <QueryState query={query} skeleton={<CardListSkeleton />} notFoundTitle={notFoundTitle}>
      {({ pages }) => (
        <CardList
          items={pages.flatMap((page) => page.items)}
          renderRow={(message) => (
            <MessagePreviewRow message={message} action={getRemoveAction?.(message)}>
              {message.plainText || 'Sent a file'}
            </MessagePreviewRow>
          )}
          emptyState={<EmptyState {...emptyState} />}
          {...getPagingProps(query)}
        />
      )}
    </QueryState>
  );
}
