import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { revokeUserSessions } from '../auth/revoke-credentials.js';
import type { RoutePlugin } from '../context.js';
import { teamSchema, updateTeamSchema } from '../teams/schemas.js';
import { userSchema } from '../users/schemas.js';
import { deleteTeam, updateTeam } from './manage-teams.js';
import { updateUserSchema } from './schemas.js';
import { updateUser } from './update-user.js';

export const adminRoutes: RoutePlugin = async (app, { context }) => {
  app.patch(
    '/users/:id',
    {
      config: { access: 'admin' },
      schema: {
        tags: ['Users'],
        operationId: 'updateUser',
        summary: "Change a user's role, or deactivate or reactivate them",
        params: idParamsSchema,
        body: updateUserSchema,
        response: { 200: userSchema },
      },
    },
    ({ actor, params, body }) => updateUser(context, actor, { ...body, userId: params.id }),
  );

  app.delete(
    '/users/:id/sessions',
    {
      config: { access: 'admin' },
      schema: {
        tags: ['Users'],
        operationId: 'revokeUserSessions',
        summary: 'Sign a user out on every device',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await revokeUserSessions(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.patch(
    '/teams/:id',
    {
      config: { access: 'admin' },
      schema: {
        tags: ['Teams'],
        operationId: 'updateTeam',
        summary: "Rename a team or set its members; removed members leave the team's rooms",
        params: idParamsSchema,
        body: updateTeamSchema,
        response: { 200: teamSchema },
      },
    },
    ({ actor, params, body }) => updateTeam(context, actor, { ...body, teamId: params.id }),
  );

  app.delete(
    '/teams/:id',
    {
      config: { access: 'admin' },
      schema: {
        tags: ['Teams'],
        operationId: 'deleteTeam',
        summary: 'Delete a team; its rooms keep their members',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteTeam(context, actor, params.id);
      return reply.code(204).send();
    },
  );
};
