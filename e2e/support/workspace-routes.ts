import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createAgent } from '../../test/fixtures/agents';
import { createBot } from '../../test/fixtures/bots';
import { uploadFile } from '../../test/fixtures/files';
import { createAdminRoom, createOutgoingWebhook, createServiceAccount } from '../../test/fixtures/integrations';
import { sendMessage } from '../../test/fixtures/messages';
import { createTask, getFirstTaskList } from '../../test/fixtures/tasks';
import { createTeam } from '../../test/fixtures/teams';
import type { TestServer } from '../../test/test-server';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app/(workspace)');
const PARAMETER_PATTERN = /\[(\w+)\]/g;
const REQUIRED_QUERIES: Record<string, string> = { '/tasks/new': '?roomId=[roomId]' };

function getRoutePattern(filePath: string): string {
  const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
  const pathname = `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`;
  return pathname + (REQUIRED_QUERIES[pathname] ?? '');
}

/** Returns the route of every signed-in screen, such as `/rooms/[roomId]/files`. */
export function listRoutePatterns(): string[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(getRoutePattern)
    .sort();
}

export function fillRoutePattern(routePattern: string, getId: (parameterName: string) => string): string {
  return routePattern.replace(PARAMETER_PATTERN, (_match, parameterName) => getId(parameterName));
}

/** Creates the admin Ada Byron and an entity for each route parameter, and returns the route to them. */
export async function createRouteFixture(server: TestServer, routePattern: string) {
  const { ada, room } = await createAdminRoom(server, 'group');
  const message = await sendMessage(ada, room, 'The new icons are ready');
  const entities: Record<string, { id: string }> = {
    agentId: await createAgent(ada),
    botId: await createBot(ada, [room]),
    fileId: await uploadFile(ada, room, 'notes.txt'),
    messageId: message,
    parentId: message,
    roomId: room,
    serviceAccountId: await createServiceAccount(ada, [room]),
    taskId: await createTask(ada, await getFirstTaskList(ada, room)),
    teamId: await createTeam(ada, 'Design', [ada]),
    webhookId: await createOutgoingWebhook(ada, room),
  };

  const route = fillRoutePattern(routePattern, (parameterName) => {
    const entity = entities[parameterName];
    if (!entity) throw new Error(`No entity for the parameter ${parameterName} of ${routePattern}`);
    return entity.id;
  });
  return { ada, route };
}
