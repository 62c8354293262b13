import { router, Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useSessionStore } from '../store/session-store';
import { showToast } from '../ui/toast';
import { usePendingLinkRef } from './pending-link';
import { useStackScreenOptions } from './screen-transitions';

/** The screens that precede sign-in. Once there is a session, it opens the pending link or the Room List. */
export function AuthLayout(): ReactNode {
  const screenOptions = useStackScreenOptions();
  const pendingLinkRef = usePendingLinkRef();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [wasOpenedSignedIn] = useState(isSignedIn);

  useEffect(() => {
    if (wasOpenedSignedIn) {
      showToast("You're already signed in. Sign out first to use this link.");
      router.dismissTo('/');
    } else if (isSignedIn) {
      router.replace(pendingLinkRef.current ?? '/', { withAnchor: pendingLinkRef.current !== null });
      pendingLinkRef.current = null;
    }
  }, [isSignedIn, wasOpenedSignedIn, pendingLinkRef]);

  return wasOpenedSignedIn ? null : <Stack screenOptions={screenOptions} />;
}
