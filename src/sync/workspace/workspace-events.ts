import { refreshQueries } from '../../api/query-cache';
import { getTeamsQuery } from '../../api/teams/team-queries';
import { getUsersQuery } from '../../api/users/user-queries';
import { getWorkspaceQuery } from '../../api/workspace/workspace-queries';
import type { EventHandlers } from '../realtime/event-handler';

export const workspaceEventHandlers: EventHandlers = {
  'user.changed': (_event, { queryClient }) => refreshQueries(queryClient, getUsersQuery().queryKey),
  'team.changed': (_event, { queryClient }) => refreshQueries(queryClient, getTeamsQuery().queryKey),
  'workspace.changed': (_event, { queryClient }) => refreshQueries(queryClient, getWorkspaceQuery().queryKey),
};
