import { canManageAutomations } from '../../components/automations/automation-source';
import { isJoinedRoom } from '../../sync/rooms/use-rooms';
import type { AgentCapability, RoomAgent, RoomAgents } from '../../types/agents';
import type { Room } from '../../types/rooms';
import type { User } from '../../types/users';

/** What a room lacks before an agent can be asked. A user who can supply it gets `link` or `agentToAdd`. */
export interface SetupStep {
  title: string;
  description: string;
  link?: { label: string; route: string };
  agentToAdd?: RoomAgent;
}

export function describeAgentAccess({ name, capabilities }: RoomAgent, modelHost: string | null): string {
  const content = capabilities.includes('automate')
    ? 'recent messages, open tasks and member names'
    : 'recent messages';
  const model = modelHost ? `your team's model at ${modelHost}` : "your team's model";
  return `When someone asks, ${name} sends this room's ${content} to ${model}. It never reads files.`;
}

export function filterAgents(agents: RoomAgent[], capability?: AgentCapability): RoomAgent[] {
  return agents.filter((agent) => !capability || agent.capabilities.includes(capability));
}

/** Call it when no agent of the room can be asked for `capability`. */
export function getSetupStep(
  room: Room,
  user: User | undefined,
  { items, modelHost }: RoomAgents,
  capability?: AgentCapability,
): SetupStep {
  if (room.archived) return { title: 'This room is archived', description: 'Agents answer again once it is restored.' };
  if (!isJoinedRoom(room)) return { title: 'Join this channel first', description: 'Only members can ask its agents.' };

  const isAdmin = user?.role === 'admin';
  if (!modelHost) {
    const title = 'No model is connected';
    if (!isAdmin) return { title, description: 'A workspace admin can connect one in the Admin Console.' };
    const description = 'Agents use a model that your team runs, so your messages stay with you.';
    return { title, description, link: { label: 'Connect a model', route: '/admin/model' } };
  }

  const title = items.some((agent) => agent.isAttached) ? 'No agent here can do that' : 'No agent in this room';
  const [agentToAdd] = filterAgents(items, capability);
  if (!agentToAdd) {
    if (!isAdmin) return { title, description: 'A workspace admin can create one in the Admin Console.' };
    return {
      title,
      description: 'Create one, then add it here.',
      link: { label: 'Create an agent', route: '/admin/agents/new' },
    };
  }
  if (!canManageAutomations(room, user, 'agent'))
    return { title, description: 'A room owner can add one in Room settings.' };
  return { title, description: describeAgentAccess(agentToAdd, modelHost), agentToAdd };
}
