import { idParamsSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { previewDefaultRetention, previewRoomRetention } from './preview-retention.js';
import { requestRetentionRun } from './request-run.js';
import { getRetentionStatus } from './retention-runs.js';
import {
  defaultPreviewQuerySchema,
  retentionPreviewSchema,
  retentionRunSchema,
  retentionStatusSchema,
  roomPreviewQuerySchema,
} from './schemas.js';

const tags = ['Retention'];

export const retentionRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/retention',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'getRetentionStatus',
        summary: 'Get the result of the last retention run',
        response: { 200: retentionStatusSchema },
      },
    },
    () => getRetentionStatus(context.database),
  );

  app.post(
    '/retention/runs',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'startRetentionRun',
        summary: 'Start deleting expired messages now',
        response: { 202: retentionRunSchema },
      },
    },
    async ({ actor }, reply) => reply.code(202).send(await requestRetentionRun(context, actor)),
  );

  app.get(
    '/retention/preview',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'previewDefaultRetention',
        summary: "Count the messages that a room type's new default would delete",
        querystring: defaultPreviewQuerySchema,
        response: { 200: retentionPreviewSchema },
      },
    },
    ({ query }) => previewDefaultRetention(context, query),
  );

  app.get(
    '/rooms/:id/retention/preview',
    {
      schema: {
        tags,
        operationId: 'previewRoomRetention',
        summary: "Count the messages that a room's new retention period would delete",
        params: idParamsSchema,
        querystring: roomPreviewQuerySchema,
        response: { 200: retentionPreviewSchema },
      },
    },
    ({ actor, params, query }) => previewRoomRetention(context, actor, { ...query, roomId: params.id }),
  );
};
