import { router, useGlobalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useServerStore } from '../store/server-store';
import { usePendingLinkRef } from './pending-link';

/** Leaves a signed-in route for Sign In, or for Server Connect on a new install, and keeps a link's target. */
export function SignInRedirect({ wasOpenedSignedOut }: { wasOpenedSignedOut: boolean }): ReactNode {
  const pendingLinkRef = usePendingLinkRef();
  const href = useUnstableGlobalHref();
  const { server: linkServer } = useGlobalSearchParams<{ server?: string }>();
  const hasServer = useServerStore((state) => state.server !== null);

  const redirectToSignIn = useEffectEvent(() => {
    // A link's own request can be the one that finds the session expired; only links have a `server` parameter.
    const isLink = href !== '/' && (wasOpenedSignedOut || linkServer !== undefined);
    pendingLinkRef.current = isLink ? href : null;
    // dismissTo returns to the sign-in screens if the link opened above them, and otherwise replaces this route.
    router.dismissTo(hasServer ? '/sign-in' : { pathname: '/connect', params: { address: linkServer } });
  });
  useEffect(() => redirectToSignIn(), []);

  return null;
}
