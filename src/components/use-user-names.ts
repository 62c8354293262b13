import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getUsersQuery } from '../api/users/user-queries';

/** Returns a function that looks up a user's display name. */
export function useUserNames(): (userId: string) => string {
  const { data: users } = useQuery(getUsersQuery());
  return useCallback((userId) => users?.find(({ id }) => id === userId)?.displayName ?? 'Someone', [users]);
}
