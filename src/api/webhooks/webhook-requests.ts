import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { IssuedWebhook, Webhook, WebhookDelivery } from '../../types/integrations';
import { refreshAutomationsAfter } from '../automations/automation-cache';
import { api } from '../client';

export function createWebhook(
  queryClient: QueryClient,
  body: RequestBody<'post', '/webhooks'>,
): Promise<IssuedWebhook> {
  return refreshAutomationsAfter(queryClient, 'webhook', api.post('/webhooks', { body }));
}

export function updateWebhook(
  queryClient: QueryClient,
  id: string,
  body: RequestBody<'patch', '/webhooks/{id}'>,
): Promise<Webhook> {
  return refreshAutomationsAfter(queryClient, 'webhook', api.patch('/webhooks/{id}', { path: { id }, body }));
}

export function rotateWebhookSecret(queryClient: QueryClient, id: string): Promise<IssuedWebhook> {
  return refreshAutomationsAfter(queryClient, 'webhook', api.post('/webhooks/{id}/secret', { path: { id } }));
}

export function deleteWebhook(queryClient: QueryClient, id: string): Promise<void> {
  return refreshAutomationsAfter(queryClient, 'webhook', api.delete('/webhooks/{id}', { path: { id } }));
}

export function setWebhookAttached(
  queryClient: QueryClient,
  webhookId: string,
  roomId: string,
  isAttached: boolean,
): Promise<void> {
  const route = '/rooms/{id}/webhooks/{webhookId}';
  const path = { id: roomId, webhookId };
  const request = isAttached ? api.put(route, { path }) : api.delete(route, { path });
  return refreshAutomationsAfter(queryClient, 'webhook', request);
}

export function sendTestDelivery(queryClient: QueryClient, id: string): Promise<WebhookDelivery> {
  return refreshAutomationsAfter(queryClient, 'webhook', api.post('/webhooks/{id}/test', { path: { id } }));
}

export function repeatDelivery(queryClient: QueryClient, deliveryId: string): Promise<WebhookDelivery> {
  const request = api.post('/webhook-deliveries/{id}/attempts', { path: { id: deliveryId } });
  return refreshAutomationsAfter(queryClient, 'webhook', request);
}
