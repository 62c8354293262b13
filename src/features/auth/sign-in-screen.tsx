import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { getHealthQuery } from '../../api/auth/auth-queries';
import { formatServerUrl } from '../../lib/server-address';
import { useServerStore, type Server } from '../../store/server-store';
import { useSessionStore } from '../../store/session-store';
import { Banner } from '../../ui/banner';
import { TextButton } from '../../ui/button';
import { AuthScreen } from './auth-screen';
import { ServerCard } from './server-card';
import { ServerVersionGuard } from './server-version-guard';
import { SignInForm } from './sign-in-form';

export function SignInScreen(): ReactNode {
  const server = useServerStore((state) => state.server);
  // The key clears a password that was typed for the previous server.
  return server ? <SignInPage key={server.url} server={server} /> : <Redirect href="/connect" />;
}

function SignInPage({ server: storedServer }: { server: Server }): ReactNode {
  const isExpired = useSessionStore((state) => state.isExpired);
  const { data: health } = useQuery(getHealthQuery(storedServer.url));
  const server = { url: storedServer.url, name: health?.name ?? storedServer.name };

  function changeServer(): void {
    router.push({ pathname: '/connect', params: { address: formatServerUrl(server.url) } });
  }

  return (
    <ServerVersionGuard serverUrl={server.url} exitAction={{ label: 'Change server', onPress: changeServer }}>
      <AuthScreen title="Welcome back">
        <ServerCard server={server} onChange={changeServer} />
        {isExpired && <Banner icon={Clock} message="Your session has ended. Sign in again; your drafts are kept." />}
        {health?.setupRequired && (
          <Banner message="This workspace has no admin yet. Whoever runs the server creates one with the create-admin command." />
        )}
        <SignInForm server={server} offersMagicLink={health?.signInMethods?.includes('magicLink') ?? false} />
        <TextButton label="I have an invitation" onPress={() => router.push('/invitation')} />
      </AuthScreen>
    </ServerVersionGuard>
  );
}
