import type { FastifyContextConfig } from 'fastify';

import { noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { acceptInvitation, previewInvitation } from './accept-invitation.js';
import { logIn } from './log-in.js';
import {
  acceptInvitationSchema,
  invitationCodeSchema,
  invitationPreviewSchema,
  logInSchema,
  requestMagicLinkSchema,
  signInResultSchema,
  verifyMagicCodeSchema,
} from './schemas.js';
import { requestMagicLink } from './send-magic-link.js';
import { verifyMagicCode } from './verify-magic-code.js';

const tags = ['Sign-in'];
const config: FastifyContextConfig = { access: 'public', handlesCredentials: true };

export const signInRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/login',
    {
      config,
      schema: {
        tags,
        operationId: 'logIn',
        summary: 'Sign in with a password',
        body: logInSchema,
        response: { 200: signInResultSchema },
      },
    },
    ({ body, ip }) => logIn(context, { ...body, ipAddress: ip }),
  );

  app.post(
    '/auth/magic',
    {
      config,
      schema: {
        tags,
        operationId: 'requestMagicLink',
        summary: 'Mail a sign-in link and code; the response is the same for an unknown email',
        body: requestMagicLinkSchema,
        response: { 202: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      await requestMagicLink(context, body.email);
      return reply.code(202).send();
    },
  );

  app.post(
    '/auth/magic/verify',
    {
      config,
      schema: {
        tags,
        operationId: 'verifyMagicCode',
        summary: 'Sign in with a mailed code',
        body: verifyMagicCodeSchema,
        response: { 200: signInResultSchema },
      },
    },
    ({ body, ip }) => verifyMagicCode(context, { ...body, ipAddress: ip }),
  );

  app.post(
    '/auth/invitations/preview',
    {
      config,
      schema: {
        tags,
        operationId: 'previewInvitation',
        summary: 'Check an invitation code without consuming it',
        body: invitationCodeSchema,
        response: { 200: invitationPreviewSchema },
      },
    },
    ({ body }) => previewInvitation(context, body.code),
  );

  app.post(
    '/auth/invitations/accept',
    {
      config,
      schema: {
        tags,
        operationId: 'acceptInvitation',
        summary: 'Create the invited account and sign in',
        body: acceptInvitationSchema,
        response: { 200: signInResultSchema },
      },
    },
    ({ body, ip }) => acceptInvitation(context, { ...body, ipAddress: ip }),
  );
};
