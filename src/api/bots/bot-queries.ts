import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { Page } from '../../types/api';
import type { Bot, BotRun, BotTrigger, BotTriggerPreview, RoomBot } from '../../types/bots';
import { createAutomationKey, createRoomAutomationKey } from '../automations/automation-cache';
import { api } from '../client';
import { createCrossRoomKey, createWorkspaceKey, PERSISTED } from '../query-keys';
import type { PagedQueryDefinition, QueryDefinition } from '../query-options';

const RUN_POLLING_INTERVAL_MS = 10_000;

export function getBotsQuery(): QueryDefinition<Bot[]> {
  return queryOptions({
    queryKey: createAutomationKey('bot'),
    queryFn: async () => (await api.get('/bots')).items,
    // No event announces a new `lastRunAt`.
    staleTime: 0,
    // The editor copies a bot when it opens, and must not start from a copy that events no longer refresh.
    gcTime: 0,
  });
}

/** The bots that are in the room, and those that could be added to it. */
export function getRoomBotsQuery(roomId: string): QueryDefinition<RoomBot[]> {
  return queryOptions({
    queryKey: createRoomAutomationKey(roomId, 'bot'),
    queryFn: async () => (await api.get('/rooms/{id}/bots', { path: { id: roomId } })).items,
    meta: PERSISTED,
  });
}

export function getBotRunsQuery(botId: string): PagedQueryDefinition<Page<BotRun>> {
  return infiniteQueryOptions({
    queryKey: createCrossRoomKey('botRuns', botId),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/bots/{id}/runs', { path: { id: botId }, query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // No event announces a run.
    staleTime: 0,
    refetchInterval: RUN_POLLING_INTERVAL_MS,
  });
}

/** Fails with a 400 if the trigger's pattern or schedule is not valid. */
export function getTriggerPreviewQuery(trigger: BotTrigger): QueryDefinition<BotTriggerPreview> {
  return queryOptions({
    queryKey: createWorkspaceKey('botTriggerPreview', trigger),
    queryFn: ({ signal }) => api.post('/bots/trigger-preview', { body: { trigger }, signal }),
    gcTime: 0,
  });
}
