import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ServerVersionGuard } from '../features/auth/server-version-guard';
import { confirmSignOut } from '../features/profile/confirm-sign-out';
import { useSessionStore } from '../store/session-store';
import { guardAdminScreens } from './admin-guard';
import { useStackScreenOptions } from './screen-transitions';
import { SignInRedirect } from './sign-in-redirect';

/** The session guard: every screen below it has a signed-in user. */
export function WorkspaceLayout(): ReactNode {
  const screenOptions = useStackScreenOptions();
  const session = useSessionStore((state) => state.session);
  const [wasOpenedSignedOut] = useState(!session);
  if (!session) return <SignInRedirect wasOpenedSignedOut={wasOpenedSignedOut} />;
  return (
    <ServerVersionGuard serverUrl={session.serverUrl} exitAction={{ label: 'Sign out', onPress: confirmSignOut }}>
      <Stack screenOptions={screenOptions} screenLayout={guardAdminScreens} />
    </ServerVersionGuard>
  );
}
