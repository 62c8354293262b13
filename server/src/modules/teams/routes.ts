import { createListSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { createTeam } from './create-team.js';
import { listTeams } from './read-teams.js';
import { createTeamSchema, teamSchema } from './schemas.js';

const tags = ['Teams'];

/** Updating and deleting a team also change rooms, so those routes are in the admin module. */
export const teamRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/teams',
    {
      schema: {
        tags,
        operationId: 'listTeams',
        summary: 'List every team by name',
        response: { 200: createListSchema(teamSchema) },
      },
    },
    () => listTeams(context.database),
  );

  app.post(
    '/teams',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'createTeam',
        summary: 'Create a team',
        body: createTeamSchema,
        response: { 201: teamSchema },
      },
    },
    async ({ actor, body }, reply) => reply.code(201).send(await createTeam(context, actor, body)),
  );
};
