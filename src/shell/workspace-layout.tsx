import { router, Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { ServerVersionGuard } from '../features/auth/server-version-guard';
import { PushController } from '../features/notifications/push/push-controller';
import { confirmAndSignOut } from '../features/profile/confirm-and-sign-out';
import { useSessionStore } from '../store/session-store';
import { guardAdminScreens } from './admin-guard';
import { usePendingLinkRef } from './pending-link';
import { useStackScreenOptions } from './screen-transitions';
import { SignInRedirect } from './sign-in-redirect';

/** The session guard: every screen below it has a signed-in user. */
export function WorkspaceLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  const [wasOpenedSignedOut] = useState(!session);
  if (session) return <SignedInStack serverUrl={session.serverUrl} />;
  // The navigator resolves the route that was requested; its layout replaces the screen.
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route }) => <SignInRedirect route={route} wasOpenedSignedOut={wasOpenedSignedOut} />}
    />
  );
}

function SignedInStack({ serverUrl }: { serverUrl: string }): ReactNode {
  const screenOptions = useStackScreenOptions();
  const pendingLinkRef = usePendingLinkRef();

  useEffect(() => {
    if (pendingLinkRef.current) router.navigate(pendingLinkRef.current);
    pendingLinkRef.current = null;
  }, [pendingLinkRef]);

  return (
    <ServerVersionGuard serverUrl={serverUrl} exitAction={{ label: 'Sign out', onPress: confirmAndSignOut }}>
      <Stack screenOptions={screenOptions} screenLayout={guardAdminScreens} />
      <PushController />
    </ServerVersionGuard>
  );
}
