import type { ReactNode } from 'react';

import { AutomationsSection } from '../../../components/automations/automations-section';
import type { Room } from '../../../types/rooms';
import { useRoomAgents } from '../../agents/use-room-agents';
import { useRoomBots } from '../../bots/use-room-bots';

export function AgentsAndBotsSection({ room }: { room: Room }): ReactNode {
  const sources = [useRoomAgents(room.id), useRoomBots(room.id)];
  return <AutomationsSection room={room} title="Agents and bots" sources={sources} />;
}
