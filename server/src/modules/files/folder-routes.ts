import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { listFolders } from './read-folders.js';
import { createFolderSchema, folderListSchema, folderSchema, updateFolderSchema } from './schemas.js';
import { createFolder, deleteFolder, updateFolder } from './write-folders.js';

const tags = ['Files'];

export const folderRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms/:id/folders',
    {
      schema: {
        tags,
        operationId: 'listFolders',
        summary: 'List every folder of a room by name',
        params: idParamsSchema,
        response: { 200: folderListSchema },
      },
    },
    ({ actor, params }) => listFolders(context, actor, params.id),
  );

  app.post(
    '/rooms/:id/folders',
    {
      schema: {
        tags,
        operationId: 'createFolder',
        summary: 'Create a folder',
        params: idParamsSchema,
        body: createFolderSchema,
        response: { 201: folderSchema },
      },
    },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await createFolder(context, actor, { ...body, roomId: params.id })),
  );

  app.patch(
    '/folders/:id',
    {
      schema: {
        tags,
        operationId: 'updateFolder',
        summary: 'Rename or move a folder',
        params: idParamsSchema,
        body: updateFolderSchema,
        response: { 200: folderSchema },
      },
    },
    ({ actor, params, body }) => updateFolder(context, actor, { ...body, folderId: params.id }),
  );

  app.delete(
    '/folders/:id',
    {
      schema: {
        tags,
        operationId: 'deleteFolder',
        summary: 'Delete an empty folder',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteFolder(context, actor, params.id);
      return reply.code(204).send();
    },
  );
};
