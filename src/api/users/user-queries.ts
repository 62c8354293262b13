import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useCurrentUserId } from '../../store/session-store';
import type { User } from '../../types/users';
import { api } from '../client';
import { createWorkspaceKey, PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

/** Every user of the workspace by display name, including deactivated users. */
export function getUsersQuery(): QueryDefinition<User[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('users'),
    queryFn: async () => (await api.get('/users')).items,
    // Events keep it current, and every avatar that mounts would otherwise refetch it.
    staleTime: Infinity,
    meta: PERSISTED,
  });
}

export function useUserQuery(userId: string | null | undefined): UseQueryResult<User | undefined> {
  const selectUser = useCallback((users: User[]) => users.find((user) => user.id === userId), [userId]);
  return useQuery({ ...getUsersQuery(), select: selectUser });
}

export function useUser(userId: string | null | undefined): User | undefined {
  return useUserQuery(userId).data;
}

export function useCurrentUser(): User | undefined {
  return useUser(useCurrentUserId());
}
