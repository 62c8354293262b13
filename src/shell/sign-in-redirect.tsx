import { router, useIsFocused } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';

import { useServerStore } from '../store/server-store';
import { usePendingLinkRef } from './pending-link';

interface SignInRedirectProps {
  /** `path` is set when a link opened the route. */
  route: { path?: string; params?: { server?: string } };
  wasOpenedSignedOut: boolean;
}

/** A drawer page is a child of `route`, which then has no path of its own. */
function getLinkPath(route: SignInRedirectProps['route']): string | undefined {
  const drawerPageName = getFocusedRouteNameFromRoute(route);
  return drawerPageName && drawerPageName !== 'index' ? `/${drawerPageName}` : route.path;
}

/** Leaves a signed-in route for Sign In, or for Server Connect on a new install, and keeps a link's target. */
export function SignInRedirect({ route, wasOpenedSignedOut }: SignInRedirectProps): ReactNode {
  const pendingLinkRef = usePendingLinkRef();
  const isFocused = useIsFocused();
  const hasServer = useServerStore((state) => state.server !== null);
  const linkServer = route.params?.server;
  // A link's own request can be the one that finds the session expired; only links have a `server` parameter.
  const linkPath = wasOpenedSignedOut || linkServer ? getLinkPath(route) : undefined;

  useEffect(() => {
    if (!isFocused) return;
    pendingLinkRef.current = linkPath ?? null;
    // dismissTo returns to the sign-in screens if the link opened above them, and otherwise replaces this route.
    router.dismissTo(hasServer ? '/sign-in' : { pathname: '/connect', params: { address: linkServer } });
  }, [isFocused, hasServer, linkServer, linkPath, pendingLinkRef]);

  return null;
}
