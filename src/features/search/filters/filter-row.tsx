import type { ComponentType, ReactNode } from 'react';

import { ChipRow } from '../../../ui/chip';
import type { SearchFilterProps, SearchFilters } from '../search-filters';
import { DateRangeFilter } from './date-filter';
import { RoomFilter } from './room-filter';
import { SenderFilter } from './sender-filter';

const FILTER_COMPONENTS: Record<keyof SearchFilters, ComponentType<SearchFilterProps>> = {
  roomId: RoomFilter,
  senderId: SenderFilter,
  date: DateRangeFilter,
};

export function FilterRow({
  filterNames,
  ...filterProps
}: SearchFilterProps & { filterNames: (keyof SearchFilters)[] }): ReactNode {
  return (
    <ChipRow>
      {filterNames.map((name) => {
        const Filter = FILTER_COMPONENTS[name];
        return <Filter key={name} {...filterProps} />;
      })}
    </ChipRow>
  );
}
