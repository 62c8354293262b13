import type { ReactNode } from 'react';

import { getMessageSearchQuery } from '../../api/search/search-queries';
import { MessagePreviewRow } from '../../components/message-preview-row';
import { HighlightedText } from './highlighted-text';
import type { SearchResultsProps } from './search-filters';
import { SearchResultList } from './search-result-list';

export function MessageResults({
  query,
  filters: { roomId, senderId, date },
  onClearFilters,
}: SearchResultsProps): ReactNode {
  return (
    <SearchResultList
      queryDefinition={getMessageSearchQuery({ query, roomId, senderId, ...date?.range })}
      onClearFilters={onClearFilters}
      renderRow={(message) => (
        <MessagePreviewRow message={message}>
          <HighlightedText text={message.snippet} highlights={message.highlights} />
        </MessagePreviewRow>
      )}
    />
  );
}
