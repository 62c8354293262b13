import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/users/user-queries';
import { EntityHeading } from '../../ui/entity-heading';
import { AvatarButton } from './avatar-button';

export function ProfileHeading(): ReactNode {
  const user = useCurrentUser();
  if (!user) return null;
  return (
    <EntityHeading
      image={<AvatarButton user={user} />}
      title={user.displayName}
      subtitle={`@${user.username} · ${user.email}`}
    />
  );
}
