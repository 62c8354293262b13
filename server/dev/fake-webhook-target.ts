import type { FastifyPluginAsync } from 'fastify';

import type { Config } from '../src/config.js';

const STATUSES_BY_TARGET = { available: 200, unavailable: 503 };

/** The sample webhooks call the development server itself, so that they never reach another host. */
export function getFakeTargetUrl({ port }: Config, target: keyof typeof STATUSES_BY_TARGET): string {
  return `http://127.0.0.1:${port}/fake-target/${target}`;
}

export const fakeWebhookTargetPlugin: FastifyPluginAsync = async (app) => {
  for (const [target, status] of Object.entries(STATUSES_BY_TARGET)) {
    app.post(`/fake-target/${target}`, { config: { access: 'public' } }, (_request, reply) =>
      reply.code(status).send(),
    );
  }
};
