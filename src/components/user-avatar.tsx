import type { ReactNode } from 'react';

import { getAvatarPath, useRemoteSource } from '../api/files/file-sources';
import { useUser } from '../api/users/user-queries';
import { Avatar } from '../ui/avatar';

export function UserAvatar({ userId, size }: { userId: string; size?: number }): ReactNode {
  const user = useUser(userId);
  const source = useRemoteSource(getAvatarPath(user));
  return <Avatar id={userId} name={user?.displayName ?? ''} source={source} size={size} />;
}
