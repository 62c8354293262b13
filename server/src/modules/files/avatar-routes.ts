import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { userSchema } from '../users/schemas.js';
import { deleteAvatar, requireAvatar, setAvatar } from './avatars.js';
import { multipartBodyPlugin, readFilePart } from './multipart.js';
import { RESIZED_IMAGE_MIME } from './resize-image.js';
import { filePartSchema } from './schemas.js';
import { objectResponseSchemas, sendObject } from './send-object.js';

const tags = ['Users'];

export const avatarRoutes: RoutePlugin = async (app, { context }) => {
  await app.register(multipartBodyPlugin);

  app.put(
    '/me/avatar',
    {
      schema: {
        tags,
        operationId: 'setAvatar',
        summary: "Replace the caller's avatar",
        consumes: ['multipart/form-data'],
        body: filePartSchema,
        response: { 200: userSchema },
      },
    },
    ({ actor, body }) => setAvatar(context, actor, readFilePart(body.file)),
  );

  app.delete(
    '/me/avatar',
    {
      schema: {
        tags,
        operationId: 'deleteAvatar',
        summary: "Remove the caller's avatar",
        response: { 204: noContentSchema },
      },
    },
    async ({ actor }, reply) => {
      await deleteAvatar(context, actor);
      return reply.code(204).send();
    },
  );

  app.get(
    '/users/:id/avatar',
    {
      schema: {
        tags,
        operationId: 'getAvatar',
        summary: "Get a user's avatar as a square WebP image",
        params: idParamsSchema,
        response: objectResponseSchemas,
      },
    },
    async ({ params }, reply) =>
      sendObject(context, reply, await requireAvatar(context, params.id), RESIZED_IMAGE_MIME),
  );
};
