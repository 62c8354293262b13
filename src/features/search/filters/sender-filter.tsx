import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getUsersQuery } from '../../../api/users/user-queries';
import { UserAvatar } from '../../../components/user-avatar';
import type { SearchFilterProps } from '../search-filters';
import { FilterChip } from './filter-chip';

/** Offers deactivated users too, since their messages stay. */
export function SenderFilter({ filters, onChange }: SearchFilterProps): ReactNode {
  const { data: users = [] } = useQuery(getUsersQuery());
  const options = users.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <UserAvatar userId={id} size={30} />,
  }));
  return (
    <FilterChip
      label="Sender"
      options={options}
      selectedLabel={options.find(({ value }) => value === filters.senderId)?.label}
      onChange={(senderId) => onChange({ ...filters, senderId })}
    />
  );
}
