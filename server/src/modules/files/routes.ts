import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { deleteFile } from './delete-files.js';
import { getFile, listFiles, listFileVersions } from './read-files.js';
import {
  fileEntrySchema,
  fileListQuerySchema,
  filePageSchema,
  fileSchema,
  fileVersionSchema,
  updateFileSchema,
} from './schemas.js';
import { updateFile } from './update-file.js';

const tags = ['Files'];

export const fileRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms/:id/files',
    {
      schema: {
        tags,
        operationId: 'listFiles',
        summary: "List a folder's files, or a room's chat attachments, latest upload first",
        params: idParamsSchema,
        querystring: fileListQuerySchema,
        response: { 200: filePageSchema },
      },
    },
    ({ actor, params, query }) => listFiles(context, actor, { ...query, roomId: params.id }),
  );

  app.get(
    '/files/:id',
    {
      schema: {
        tags,
        operationId: 'getFile',
        summary: 'Get a file',
        params: idParamsSchema,
        response: { 200: fileSchema },
      },
    },
    ({ actor, params }) => getFile(context, actor, params.id),
  );

  app.patch(
    '/files/:id',
    {
      schema: {
        tags,
        operationId: 'updateFile',
        summary: 'Rename or move a file, change its access, or restore a version',
        params: idParamsSchema,
        body: updateFileSchema,
        response: { 200: fileEntrySchema },
      },
    },
    ({ actor, params, body }) => updateFile(context, actor, { ...body, fileId: params.id }),
  );

  app.delete(
    '/files/:id',
    {
      schema: {
        tags,
        operationId: 'deleteFile',
        summary: 'Delete a file with all its versions',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteFile(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/files/:id/versions',
    {
      schema: {
        tags,
        operationId: 'listFileVersions',
        summary: "List a file's versions, highest first",
        params: idParamsSchema,
        response: { 200: createListSchema(fileVersionSchema) },
      },
    },
    ({ actor, params }) => listFileVersions(context, actor, params.id),
  );
};
