import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { Bot, BotTestRun } from '../../types/bots';
import { refreshAutomations } from '../automations/automation-cache';
import { api } from '../client';

async function refreshBotsAfter<Result>(queryClient: QueryClient, request: Promise<Result>): Promise<Result> {
  const result = await request;
  await refreshAutomations(queryClient, 'bot');
  return result;
}

export function createBot(queryClient: QueryClient, body: RequestBody<'post', '/bots'>): Promise<Bot> {
  return refreshBotsAfter(queryClient, api.post('/bots', { body }));
}

export function updateBot(
  queryClient: QueryClient,
  botId: string,
  body: RequestBody<'patch', '/bots/{id}'>,
): Promise<Bot> {
  return refreshBotsAfter(queryClient, api.patch('/bots/{id}', { path: { id: botId }, body }));
}

export function deleteBot(queryClient: QueryClient, botId: string): Promise<void> {
  return refreshBotsAfter(queryClient, api.delete('/bots/{id}', { path: { id: botId } }));
}

export function setBotAttached(
  queryClient: QueryClient,
  botId: string,
  roomId: string,
  isAttached: boolean,
): Promise<void> {
  const route = '/rooms/{id}/bots/{botId}';
  const path = { id: roomId, botId };
  return refreshBotsAfter(queryClient, isAttached ? api.put(route, { path }) : api.delete(route, { path }));
}

export function simulateBotRun(body: RequestBody<'post', '/bots/test-run'>): Promise<BotTestRun> {
  return api.post('/bots/test-run', { body });
}
