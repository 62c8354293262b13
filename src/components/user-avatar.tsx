import type { ReactNode } from 'react';

import { useUser } from '../api/users/user-queries';
import { Avatar } from '../ui/avatar';

export function UserAvatar({ userId, size }: { userId: string; size?: number }): ReactNode {
  const user = useUser(userId);
  return <Avatar id={userId} name={user?.displayName ?? ''} size={size} />;
}
