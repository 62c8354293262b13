import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/users/user-queries';
import { UserAvatar } from '../../components/user-avatar';
import { EntityHeading } from '../../ui/entity-heading';

export function ProfileHeading(): ReactNode {
  const user = useCurrentUser();
  if (!user) return null;
  return (
    <EntityHeading
      image={<UserAvatar userId={user.id} size={88} />}
      title={user.displayName}
      subtitle={`@${user.username} · ${user.email}`}
    />
  );
}
