import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { QueryState } from '../../../components/query-state';
import { getRoomPermissions } from '../../../components/room-permissions';
import { SettingsHeader } from '../../../components/settings-header';
import { useRoom } from '../../../sync/rooms/use-rooms';
import { EntityHeadingSkeleton } from '../../../ui/entity-heading';
import { ScrollScreen } from '../../../ui/screen';
import { ListSkeleton } from '../../../ui/skeleton';
import { AppsAndWebhooksSection } from '../../integrations/apps-and-webhooks-section';
import { AgentsAndBotsSection } from './agents-and-bots-section';
import { LifecycleSection } from './lifecycle-section';
import { MembersSection } from './members-section';
import { PreferencesSection } from './preferences-section';
import { RetentionSection } from './retention-section';
import { SummarySection } from './summary-section';
import { TeamSuggestionsSection } from './team-suggestions-section';

export function RoomSettingsScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const roomQuery = useRoom(roomId);
  const canEdit = roomQuery.data && getRoomPermissions(roomQuery.data).canEdit;
  const editAction = {
    icon: Pencil,
    label: 'Edit name and topic',
    onPress: () => router.navigate(`/rooms/${roomId}/edit`),
  };

  return (
    <ScrollScreen header={<SettingsHeader title="Room settings" actions={canEdit ? [editAction] : []} />}>
      <QueryState query={roomQuery} skeleton={<RoomSettingsSkeleton />} notFoundTitle="This room was deleted">
        {(room) => (
          <>
            <SummarySection room={room} />
            <PreferencesSection room={room} />
            <TeamSuggestionsSection room={room} />
            <MembersSection room={room} />
            <AgentsAndBotsSection room={room} />
            <AppsAndWebhooksSection room={room} />
            <RetentionSection room={room} />
            <LifecycleSection room={room} />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

function RoomSettingsSkeleton(): ReactNode {
  return (
    <>
      <EntityHeadingSkeleton />
      <ListSkeleton rowCount={2} />
      <ListSkeleton rowCount={4} />
    </>
  );
}
