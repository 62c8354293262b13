import type { ComponentType } from 'react';

import { FileResults } from './file-results';
import { MessageResults } from './message-results';
import type { SearchFilters, SearchResultsProps } from './search-filters';
import { TaskResults } from './task-results';

interface SearchTab {
  value: string;
  label: string;
  filterNames: (keyof SearchFilters)[];
  Results: ComponentType<SearchResultsProps>;
}

export const SEARCH_TABS: [SearchTab, ...SearchTab[]] = [
  { value: 'messages', label: 'Messages', filterNames: ['roomId', 'senderId', 'date'], Results: MessageResults },
  { value: 'tasks', label: 'Tasks', filterNames: ['roomId'], Results: TaskResults },
  { value: 'files', label: 'Files', filterNames: ['roomId'], Results: FileResults },
];
