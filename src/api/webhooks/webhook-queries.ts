import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { Page } from '../../types/api';
import type { RoomWebhook, Webhook, WebhookDelivery } from '../../types/integrations';
import { createAutomationKey, createRoomAutomationKey } from '../automations/automation-cache';
import { api } from '../client';
import { PERSISTED } from '../query-keys';
import type { PagedQueryDefinition, QueryDefinition } from '../query-options';

// No event announces a delivery or a received request, so the admin's queries are never fresh.

const DELIVERY_POLLING_INTERVAL_MS = 5000;

export function getWebhooksQuery(): QueryDefinition<Webhook[]> {
  return queryOptions({
    queryKey: createAutomationKey('webhook'),
    queryFn: async () => (await api.get('/webhooks')).items,
    staleTime: 0,
  });
}

export function getWebhookQuery(id: string): QueryDefinition<Webhook> {
  return queryOptions({
    queryKey: createAutomationKey('webhook', id),
    queryFn: () => api.get('/webhooks/{id}', { path: { id } }),
    staleTime: 0,
  });
}

export function getDeliveriesQuery(id: string): PagedQueryDefinition<Page<WebhookDelivery>> {
  return infiniteQueryOptions({
    queryKey: createAutomationKey('webhook', id, 'deliveries'),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/webhooks/{id}/deliveries', { path: { id }, query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    // A payload copies a message, and must not stay on the device after that message is erased.
    gcTime: 0,
    refetchInterval: DELIVERY_POLLING_INTERVAL_MS,
  });
}

/** The room's webhooks, including those that were removed from it and could be added again. */
export function getRoomWebhooksQuery(roomId: string): QueryDefinition<RoomWebhook[]> {
  return queryOptions({
    queryKey: createRoomAutomationKey(roomId, 'webhook'),
    queryFn: async () => (await api.get('/rooms/{id}/webhooks', { path: { id: roomId } })).items,
    meta: PERSISTED,
  });
}
