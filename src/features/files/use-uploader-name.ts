import { useQuery } from '@tanstack/react-query';

import { getUsersQuery, useUser } from '../../api/users/user-queries';

/** Undefined until the users have loaded. An uploader who is not among them is a service account. */
export function useUploaderName(uploaderId: string | undefined): string | undefined {
  const hasUsers = useQuery(getUsersQuery()).data !== undefined;
  return useUser(uploaderId)?.displayName ?? (hasUsers ? 'An app' : undefined);
}
