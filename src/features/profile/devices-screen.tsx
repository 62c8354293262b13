import { useQuery, useQueryClient } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { getDeviceSessionsQuery } from '../../api/profile/profile-queries';
import { revokeDeviceSession } from '../../api/profile/profile-requests';
import { QueryState } from '../../components/query-state';
import { runAction } from '../../components/run-action';
import { SettingsHeader } from '../../components/settings-header';
import { formatDate } from '../../lib/format-date';
import type { DeviceSession } from '../../types/accounts';
import { Badge } from '../../ui/badge';
import { TextButton } from '../../ui/button';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { ScrollScreen } from '../../ui/screen';
import { ListSkeleton } from '../../ui/skeleton';

export function DevicesScreen(): ReactNode {
  const sessionsQuery = useQuery(getDeviceSessionsQuery());
  return (
    <ScrollScreen header={<SettingsHeader title="Devices" />}>
      <QueryState query={sessionsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(sessions) => (
          <ListSection footer="If you don't recognise a device, sign it out and change your password.">
            {sessions.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </ListSection>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

function DeviceRow({ session }: { session: DeviceSession }): ReactNode {
  const queryClient = useQueryClient();
  const deviceName = session.deviceName ?? 'Unknown device';

  function revokeSession(): void {
    void runAction(() => revokeDeviceSession(queryClient, session.id), {
      confirmation: {
        title: `Sign out ${deviceName}?`,
        message: "You'll need to sign in again to use Roomstead on it.",
        confirmLabel: 'Sign out',
      },
      successMessage: `${deviceName} is signed out`,
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={Smartphone} tone={session.isCurrent ? 'primary' : 'neutral'} />}
      title={deviceName}
      subtitle={session.isCurrent ? 'Active now' : `Last active: ${formatDate(session.lastActiveAt)}`}
      trailing={session.isCurrent && <Badge label="This device" tone="primary" />}
      control={
        !session.isCurrent && (
          <TextButton label="Sign out" aria-label={`Sign out ${deviceName}`} color="danger" onPress={revokeSession} />
        )
      }
    />
  );
}
