import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactNode } from 'react';

import { getHealthQuery } from '../../api/auth/auth-queries';
import { createServerAddressSchema } from '../../lib/server-address';
import { useServices } from '../../services/services';
import { useServerStore, type Server } from '../../store/server-store';
import { navigateBack } from '../../ui/navigate-back';
import { AuthErrorScreen, AuthLoadingScreen } from './auth-status-screens';
import { describeConnectionFailure } from './connection-failure';
import { ServerVersionGuard } from './server-version-guard';

interface LinkServerLoaderProps {
  children: (server: Server) => ReactNode;
}

/** Renders `children` with the server that the route's `server` parameter names, or else with the stored server. */
export function LinkServerLoader({ children }: LinkServerLoaderProps): ReactNode {
  const { allowsPlainHttp } = useServices().connectOptions;
  const { server: linkAddress } = useLocalSearchParams<{ server?: string }>();
  const storedUrl = useServerStore((state) => state.server?.url);
  const { data: url } = createServerAddressSchema(allowsPlainHttp).safeParse(linkAddress ?? storedUrl);
  if (!url) return <Redirect href={{ pathname: '/connect', params: { address: linkAddress } }} />;
  return <ServerLoader url={url}>{children}</ServerLoader>;
}

function ServerLoader({ url, children }: LinkServerLoaderProps & { url: string }): ReactNode {
  const { data: health, error, refetch } = useQuery(getHealthQuery(url));
  if (health) {
    return (
      <ServerVersionGuard serverUrl={url} exitAction={{ label: 'Go back', onPress: navigateBack }}>
        {children({ url, name: health.name })}
      </ServerVersionGuard>
    );
  }
  if (!error) return <AuthLoadingScreen />;
  return (
    <AuthErrorScreen
      icon={ServerOff}
      title="Can't reach server"
      description={describeConnectionFailure(error)}
      onRetry={refetch}
    />
  );
}
