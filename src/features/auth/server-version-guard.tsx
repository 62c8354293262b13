import { useQuery } from '@tanstack/react-query';
import ServerCog from 'lucide-react-native/icons/server-cog';
import type { ReactNode } from 'react';

import { getHealthQuery } from '../../api/auth/auth-queries';
import type { ButtonProps } from '../../ui/button';
import { ErrorState } from '../../ui/error-state';
import { ScrollScreen } from '../../ui/screen';

/** Raise this when the app starts to depend on a newer server's `apiVersion`. */
const MIN_API_VERSION = 1;

interface ServerVersionGuardProps {
  serverUrl: string;
  /** The way out for a user who cannot wait for the update. */
  exitAction: ButtonProps;
  children: ReactNode;
}

/** Renders `children` unless the server is known to be too old, so that it never delays an offline start. */
export function ServerVersionGuard({ serverUrl, exitAction, children }: ServerVersionGuardProps): ReactNode {
  const { data: health, isFetching, refetch } = useQuery(getHealthQuery(serverUrl));
  if (!health || health.apiVersion >= MIN_API_VERSION) return children;
  return (
    <ScrollScreen>
      <ErrorState
        icon={ServerCog}
        title="This server needs an update"
        description={`${health.name} runs Roomstead ${health.version}, which is too old for this app. Ask your admin to update it.`}
        action={{ label: 'Check again', loading: isFetching, onPress: refetch }}
        secondaryAction={exitAction}
      />
    </ScrollScreen>
  );
}
