import { createListSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { getUser, listUsers, matchVisibleUsers } from './read-users.js';
import { updateProfileSchema, userSchema } from './schemas.js';
import { updateProfile } from './update-profile.js';

const tags = ['Users'];

export const userRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/me',
    { schema: { tags, operationId: 'getCurrentUser', summary: 'Get the caller', response: { 200: userSchema } } },
    ({ actor }) => getUser(context.database, actor.id),
  );

  app.patch(
    '/me',
    {
      schema: {
        tags,
        operationId: 'updateProfile',
        summary: "Change the caller's display name or username",
        body: updateProfileSchema,
        response: { 200: userSchema },
      },
    },
    ({ actor, body }) => updateProfile(context, actor, body),
  );

  app.get(
    '/users',
    {
      schema: {
        tags,
        operationId: 'listUsers',
        summary: 'List every user by display name, including deactivated users',
        response: { 200: createListSchema(userSchema) },
      },
    },
    ({ actor }) => listUsers(context.database, matchVisibleUsers(actor)),
  );
};
