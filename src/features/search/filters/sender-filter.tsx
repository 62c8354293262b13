import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getUsersQuery } from '../../../api/users/user-queries';
import { UserAvatar } from '../../../components/user-avatar';
import { FilterDropdown } from '../../../ui/filter-dropdown';
import type { SearchFilterProps } from '../search-filters';

/** Offers deactivated users too, since their messages stay. */
export function SenderFilter({ filters, onChange }: SearchFilterProps): ReactNode {
  const { data: users = [] } = useQuery(getUsersQuery());
  const options = users.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <UserAvatar userId={id} size={30} />,
  }));
  return (
    <FilterDropdown
      label="Sender"
      options={options}
      value={filters.senderId}
      onChange={(senderId) => onChange({ ...filters, senderId })}
    />
  );
}
