import type { DateFilter } from './filters/date-ranges';

export interface SearchFilters {
  roomId?: string;
  senderId?: string;
  date?: DateFilter;
}

export interface SearchFilterProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export interface SearchResultsProps {
  query: string;
  filters: SearchFilters;
  /** Undefined while none of the tab's filters is set. */
  onClearFilters?: () => void;
}
