import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { Bot, BotTestRun } from '../../types/bots';
import { refreshAutomationsAfter } from '../automations/automation-cache';
import { api } from '../client';

export function createBot(queryClient: QueryClient, body: RequestBody<'post', '/bots'>): Promise<Bot> {
  return refreshAutomationsAfter(queryClient, 'bot', api.post('/bots', { body }));
}

export function updateBot(
  queryClient: QueryClient,
  botId: string,
  body: RequestBody<'patch', '/bots/{id}'>,
): Promise<Bot> {
  return refreshAutomationsAfter(queryClient, 'bot', api.patch('/bots/{id}', { path: { id: botId }, body }));
}

export function deleteBot(queryClient: QueryClient, botId: string): Promise<void> {
  return refreshAutomationsAfter(queryClient, 'bot', api.delete('/bots/{id}', { path: { id: botId } }));
}

export function setBotAttached(
  queryClient: QueryClient,
  botId: string,
  roomId: string,
  isAttached: boolean,
): Promise<void> {
  const route = '/rooms/{id}/bots/{botId}';
  const path = { id: roomId, botId };
  return refreshAutomationsAfter(
    queryClient,
    'bot',
    isAttached ? api.put(route, { path }) : api.delete(route, { path }),
  );
}

export function simulateBotRun(body: RequestBody<'post', '/bots/test-run'>): Promise<BotTestRun> {
  return api.post('/bots/test-run', { body });
}
