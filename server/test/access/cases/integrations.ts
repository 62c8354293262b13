import {
  createOutgoingWebhook,
  createStandardHeaders,
  createTestApiToken,
  createTestServiceAccount,
  createTestWebhook,
} from '../../support/integrations.js';
import { createRoomCase } from '../room-case.js';
import type { RouteCase, RouteCases } from '../route-cases.js';

function createWebhookCase(access: RouteCase['access'], body?: object): RouteCase {
  return {
    access,
    createRequest: async ({ owner, room }) => ({
      path: { id: (await createOutgoingWebhook(owner, room)).webhook.id },
      body,
    }),
  };
}

function createServiceAccountCase(body?: object): RouteCase {
  return {
    access: 'admin',
    createRequest: async ({ server, owner }) => ({
      path: { id: (await createTestServiceAccount(server, owner)).id },
      body,
    }),
  };
}

const roomWebhookCase: RouteCase = {
  access: 'room',
  createRequest: async ({ owner, room }) => ({
    path: { id: room.id, webhookId: (await createTestWebhook(owner, room)).id },
  }),
};

const roomServiceAccountCase: RouteCase = {
  access: 'room',
  createRequest: async ({ server, owner, room }) => ({
    path: { id: room.id, serviceAccountId: (await createTestServiceAccount(server, owner)).id },
  }),
};

export const cases: RouteCases = {
  listApiTokens: { access: 'user' },
  createApiToken: { access: 'user', createRequest: () => ({ body: { name: 'Script', scope: 'read' } }) },
  revokeApiToken: {
    access: 'user',
    createRequest: async ({ server, owner }) => ({ path: { id: (await createTestApiToken(server, owner)).id } }),
  },

  listWebhooks: { access: 'admin' },
  createWebhook: {
    access: 'room',
    createRequest: ({ room }) => ({ body: { name: 'Code review', direction: 'in', roomId: room.id } }),
  },
  getWebhook: createWebhookCase('admin'),
  updateWebhook: createWebhookCase('admin', { enabled: false }),
  deleteWebhook: createWebhookCase('admin'),
  rotateWebhookSecret: createWebhookCase('admin'),
  listWebhookDeliveries: createWebhookCase('room'),
  sendTestDelivery: createWebhookCase('room'),
  repeatDelivery: {
    access: 'room',
    async createRequest({ owner, room }) {
      const { webhook } = await createOutgoingWebhook(owner, room);
      return { path: { id: (await owner.post(`/webhooks/${webhook.id}/test`)).json().id } };
    },
  },
  receiveWebhookRequest: {
    access: 'public',
    async createRequest({ owner, room }) {
      const { id, secret } = await createTestWebhook(owner, room);
      const body = { text: 'Build passed' };
      return { path: { id }, body, headers: createStandardHeaders(secret, JSON.stringify(body)) };
    },
  },
  listRoomWebhooks: createRoomCase(),
  addRoomWebhook: roomWebhookCase,
  removeRoomWebhook: roomWebhookCase,

  listServiceAccounts: { access: 'admin' },
  createServiceAccount: { access: 'admin', createRequest: () => ({ body: { name: 'Alerts' } }) },
  getServiceAccount: createServiceAccountCase(),
  renameServiceAccount: createServiceAccountCase({ name: 'Monitoring' }),
  deleteServiceAccount: createServiceAccountCase(),
  issueServiceAccountToken: createServiceAccountCase(),
  revokeServiceAccountToken: createServiceAccountCase(),
  listRoomServiceAccounts: createRoomCase(),
  addRoomServiceAccount: roomServiceAccountCase,
  removeRoomServiceAccount: roomServiceAccountCase,
  postExternalEvent: {
    ...createRoomCase({ text: 'Disk full' }),
    createCaller: ({ server, owner, room }) => createTestServiceAccount(server, owner, [room]),
  },

  handleMcpRequest: {
    access: 'user',
    createRequest: () => ({
      headers: { accept: 'application/json, text/event-stream' },
      body: { jsonrpc: '2.0', id: 1, method: 'tools/list' },
    }),
  },
};
