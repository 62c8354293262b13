import type { ReactNode } from 'react';

import { FilterDropdown, type FilterOption } from '../../../ui/filter-dropdown';
import { useDatePicker } from '../../../ui/use-date-picker';
import type { SearchFilterProps } from '../search-filters';
import { createCalendarFilter, createPeriodFilter, isPeriod, type DateFilter } from './date-ranges';

const OPTIONS: FilterOption<DateFilter['kind']>[] = [
  { value: 'today', label: 'Today' },
  { value: 'pastWeek', label: 'Past week' },
  { value: 'pastMonth', label: 'Past month' },
  { value: 'pastYear', label: 'Past year' },
  { value: 'on', label: 'On a date…' },
  { value: 'before', label: 'Before a date…' },
  { value: 'after', label: 'After a date…' },
];

export function DateRangeFilter({ filters, onChange }: SearchFilterProps): ReactNode {
  const pickDate = useDatePicker();
  const { kind: selectedKind, label } = filters.date ?? {};

  async function createFilter(kind: DateFilter['kind']): Promise<DateFilter | undefined> {
    if (isPeriod(kind)) return createPeriodFilter(kind);
    const date = await pickDate({ title: `Sent ${kind}` });
    return date ? createCalendarFilter(kind, date) : undefined;
  }

  return (
    <FilterDropdown
      label="Date"
      options={OPTIONS.map((option) => (option.value === selectedKind && label ? { ...option, label } : option))}
      value={selectedKind}
      onChange={async (kind) => onChange({ ...filters, date: kind && (await createFilter(kind)) })}
    />
  );
}
