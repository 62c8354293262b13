import type { ReactNode } from 'react';

import type { SearchFilterProps } from '../search-filters';
import { createPeriodFilter, type Period } from './date-ranges';
import { FilterChip } from './filter-chip';

const PERIODS: Period[] = ['Today', 'Past week', 'Past month', 'Past year'];

export function DateRangeFilter({ filters, onChange }: SearchFilterProps): ReactNode {
  return (
    <FilterChip
      label="Date"
      options={PERIODS.map((period) => ({ value: period, label: period }))}
      selectedLabel={filters.date?.label}
      onChange={(period) => onChange({ ...filters, date: period && createPeriodFilter(period) })}
    />
  );
}
