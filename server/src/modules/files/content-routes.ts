import { create as createContentDisposition } from 'content-disposition';

import { NotFoundError } from '../../lib/errors.js';
import { idParamsSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { multipartBodyPlugin, readFilePart } from './multipart.js';
import { requireFileVersion } from './read-files.js';
import { RESIZED_IMAGE_MIME } from './resize-image.js';
import { fileEntrySchema, uploadFileSchema, versionQuerySchema } from './schemas.js';
import { objectResponseSchemas, sendObject } from './send-object.js';
import { uploadFile } from './upload-file.js';

const tags = ['Files'];

export const fileContentRoutes: RoutePlugin = async (app, { context }) => {
  await app.register(multipartBodyPlugin);

  app.post(
    '/files',
    {
      schema: {
        tags,
        operationId: 'uploadFile',
        summary: 'Upload a file, or a new version of the file with that name in that folder',
        consumes: ['multipart/form-data'],
        body: uploadFileSchema,
        response: { 200: fileEntrySchema, 201: fileEntrySchema },
      },
    },
    async ({ actor, body: { file: filePart, ...fields } }, reply) => {
      const { file, isCreated } = await uploadFile(context, actor, { ...fields, content: readFilePart(filePart) });
      return reply.code(isCreated ? 201 : 200).send(file);
    },
  );

  app.get(
    '/files/:id/download',
    {
      schema: {
        tags,
        operationId: 'downloadFile',
        summary: 'Download a version of a file',
        params: idParamsSchema,
        querystring: versionQuerySchema,
        response: objectResponseSchemas,
      },
    },
    async ({ actor, params, query }, reply) => {
      const { file, version } = await requireFileVersion(context, actor, { ...query, fileId: params.id });
      reply.header('content-disposition', createContentDisposition(file.name));
      return sendObject(context, reply, version, version.mime);
    },
  );

  app.get(
    '/files/:id/thumbnail',
    {
      schema: {
        tags,
        operationId: 'getFileThumbnail',
        summary: 'Get an upright WebP copy of an image, at most 800 pixels on each side',
        params: idParamsSchema,
        querystring: versionQuerySchema,
        response: objectResponseSchemas,
      },
    },
    async ({ actor, params, query }, reply) => {
      const { version } = await requireFileVersion(context, actor, { ...query, fileId: params.id });
      if (!version.thumbnail) throw new NotFoundError('Thumbnail of file', params.id);
      return sendObject(context, reply, version.thumbnail, RESIZED_IMAGE_MIME);
    },
  );
};
