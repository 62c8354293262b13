import { router, Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useSessionStore } from '../store/session-store';
import { showToast } from '../ui/toast';
import { useStackScreenOptions } from './screen-transitions';

/** The screens that precede sign-in. Once there is a session, it leaves for the Room List. */
export function AuthLayout(): ReactNode {
  const screenOptions = useStackScreenOptions();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [wasOpenedSignedIn] = useState(isSignedIn);

  useEffect(() => {
    if (wasOpenedSignedIn) showToast("You're already signed in. Sign out first to use this link.");
    if (isSignedIn) router.dismissTo('/');
  }, [isSignedIn, wasOpenedSignedIn]);

  return wasOpenedSignedIn ? null : <Stack screenOptions={screenOptions} />;
}
