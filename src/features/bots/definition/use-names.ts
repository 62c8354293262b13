import { useQuery } from '@tanstack/react-query';

import { getUsersQuery } from '../../../api/users/user-queries';
import { formatCount } from '../../../lib/format-count';

/** Returns a function that gives "Kit", "Kit or Ola", or "Kit or 2 others". */
export function useUserNames(): (userIds: string[], conjunction?: 'or' | 'and') => string {
  const { data: users = [] } = useQuery(getUsersQuery());
  return (userIds, conjunction = 'or') => {
    const names = userIds.map((userId) => users.find(({ id }) => id === userId)?.displayName ?? 'Someone');
    return (names.length > 2 ? [names[0], formatCount(names.length - 1, 'other')] : names).join(` ${conjunction} `);
  };
}
