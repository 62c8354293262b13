import type { FastifyReply } from 'fastify';

import { idParamsSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { LINK_PAGE_POLICY, renderLinkPage } from './link-page.js';

/** Pages that open the app. They never query the database, so a mail scanner's visit reveals and consumes nothing. */
export const linkRoutes: RoutePlugin = async (app, { context }) => {
  function sendLinkPage(reply: FastifyReply, heading: string, appPath: string, parameterName = 'server'): FastifyReply {
    const serverUrl = context.config.publicUrl;
    const appUrl = `roomstead://${appPath}?${new URLSearchParams({ [parameterName]: serverUrl })}`;
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', LINK_PAGE_POLICY)
      .send(renderLinkPage({ heading, appUrl, serverUrl }));
  }

  app.get('/', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    sendLinkPage(reply, 'This workspace opens in the Roomstead app', 'connect', 'address'),
  );

  app.get('/links/invitation', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    sendLinkPage(reply, 'Join your team in Roomstead', 'invitation'),
  );

  app.get('/links/sign-in', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    sendLinkPage(reply, 'Finish signing in', 'magic-link'),
  );

  app.get(
    '/links/messages/:id',
    { config: { access: 'public' }, schema: { hide: true, params: idParamsSchema } },
    ({ params }, reply) => sendLinkPage(reply, 'Read this message in Roomstead', `messages/${params.id}`),
  );
};
