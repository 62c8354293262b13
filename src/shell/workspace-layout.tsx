import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSessionStore } from '../store/session-store';
import { useStackScreenOptions } from './screen-transitions';
import { SignInRedirect } from './sign-in-redirect';

/** The session guard: every screen below it has a signed-in user. */
export function WorkspaceLayout(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [wasOpenedSignedOut] = useState(!isSignedIn);
  return isSignedIn ? <WorkspaceStack /> : <SignInRedirect wasOpenedSignedOut={wasOpenedSignedOut} />;
}

function WorkspaceStack(): ReactNode {
  const screenOptions = useStackScreenOptions();
  return <Stack screenOptions={screenOptions} />;
}
