import type { ReactNode } from 'react';

import { useUserQuery } from '../../api/users/user-queries';
import { useCurrentUserId } from '../../store/session-store';
import { EntityHeading, EntityHeadingSkeleton } from '../../ui/entity-heading';
import { AvatarButton } from './avatar-button';

export function ProfileHeading(): ReactNode {
  const { data: user, isLoading } = useUserQuery(useCurrentUserId());
  if (isLoading) return <EntityHeadingSkeleton />;
  // No error state, because the rest of the screen, including Sign out, works without the user.
  if (!user) return null;
  return (
    <EntityHeading
      image={<AvatarButton user={user} />}
      title={user.displayName}
      subtitle={`@${user.username} · ${user.email}`}
    />
  );
}
