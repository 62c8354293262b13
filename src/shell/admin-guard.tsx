import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';

import { useCurrentUser } from '../api/users/user-queries';
import { ErrorState } from '../ui/error-state';
import { navigateBack } from '../ui/navigate-back';
import { ScrollScreen } from '../ui/screen';
import { ADMIN_DRAWER_ITEMS } from './drawer/drawer-items';

/** A navigator's `screenLayout` that refuses members the drawer's admin pages and their sub-pages. */
export function guardAdminScreens({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  const isAdminScreen = ADMIN_DRAWER_ITEMS.some(({ href }) => `/${route.name}/`.startsWith(`${href}/`));
  return isAdminScreen ? <AdminGuard>{children}</AdminGuard> : children;
}

function AdminGuard({ children }: { children: ReactNode }): ReactNode {
  const currentUser = useCurrentUser();
  if (currentUser?.role !== 'member') return children;
  return (
    <ScrollScreen>
      <ErrorState
        icon={Lock}
        title="You don't have access"
        description="This page is for workspace admins."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScrollScreen>
  );
}
