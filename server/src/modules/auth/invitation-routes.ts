import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { createInvitation, listInvitations, resendInvitation, revokeInvitation } from './invitations.js';
import { createInvitationSchema, invitationSchema, issuedInvitationSchema } from './schemas.js';

const tags = ['Invitations'];

export const invitationRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/invitations',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'listInvitations',
        summary: 'List pending and expired invitations, newest first',
        response: { 200: createListSchema(invitationSchema) },
      },
    },
    () => listInvitations(context.database),
  );

  app.post(
    '/invitations',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'createInvitation',
        summary: "Invite a person; repeating it replaces the invitation's code",
        body: createInvitationSchema,
        response: { 200: issuedInvitationSchema, 201: issuedInvitationSchema },
      },
    },
    async ({ actor, body }, reply) => {
      const { invitation, isCreated } = await createInvitation(context, actor, body);
      return reply.code(isCreated ? 201 : 200).send(invitation);
    },
  );

  app.post(
    '/invitations/:id/resend',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'resendInvitation',
        summary: 'Send an invitation again, with a new code and expiry',
        params: idParamsSchema,
        response: { 200: issuedInvitationSchema },
      },
    },
    ({ actor, params }) => resendInvitation(context, actor, params.id),
  );

  app.delete(
    '/invitations/:id',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'revokeInvitation',
        summary: 'Revoke an invitation',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await revokeInvitation(context, actor, params.id);
      return reply.code(204).send();
    },
  );
};
