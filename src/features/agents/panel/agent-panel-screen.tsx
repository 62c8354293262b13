import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getRoomAgentsQuery } from '../../../api/agents/agent-queries';
import { useCurrentUser } from '../../../api/users/user-queries';
import { OfflineBanner } from '../../../components/offline-banner';
import { QueryState } from '../../../components/query-state';
import { canWriteInRoom } from '../../../components/room-permissions';
import { runAction } from '../../../components/run-action';
import { useRoomTitle } from '../../../components/use-room-title';
import { useRoom } from '../../../sync/rooms/use-rooms';
import type { RoomAgents } from '../../../types/agents';
import type { Room } from '../../../types/rooms';
import { Header } from '../../../ui/header';
import { ScrollScreen } from '../../../ui/screen';
import { ListSkeleton } from '../../../ui/skeleton';
import { getSetupStep } from '../agent-setup';
import { performSetupStep } from '../perform-setup-step';
import { SetupNotice } from '../setup-notice';
import { AgentPanel } from './agent-panel';

export function AgentPanelScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const roomQuery = useRoom(roomId);
  const agentsQuery = useQuery(getRoomAgentsQuery(roomId));
  const room = roomQuery.data;
  const roomTitle = useRoomTitle(room);
  const header = (
    <>
      <Header leading="close" title="Agents" subtitle={roomTitle} />
      <OfflineBanner consequence="Agents need a connection." />
    </>
  );

  const { items = [], modelHost } = agentsQuery.data ?? {};
  const [firstAgent, ...otherAgents] = items.filter((agent) => agent.isAttached);
  if (canWriteInRoom(room) && modelHost && firstAgent) {
    return <AgentPanel header={header} roomId={roomId} agents={[firstAgent, ...otherAgents]} modelHost={modelHost} />;
  }

  const skeleton = <ListSkeleton rowCount={2} />;
  return (
    <ScrollScreen header={header}>
      <QueryState query={roomQuery} skeleton={skeleton} notFoundTitle="This room was deleted">
        {(loadedRoom) => (
          <QueryState query={agentsQuery} skeleton={skeleton}>
            {(roomAgents) => <PanelSetup room={loadedRoom} roomAgents={roomAgents} />}
          </QueryState>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

function PanelSetup({ room, roomAgents }: { room: Room; roomAgents: RoomAgents }): ReactNode {
  const queryClient = useQueryClient();
  const step = getSetupStep(room, useCurrentUser(), roomAgents);
  return <SetupNotice step={step} onAccept={() => runAction(() => performSetupStep(queryClient, room.id, step))} />;
}
