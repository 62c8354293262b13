import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { bots } from '../../db/schema/bots.js';
import { deleteDefinition } from '../automations/delete-definition.js';
import { detachFromUnownedPrivateRooms } from '../automations/detach-from-rooms.js';
import { createDefinitionWriter } from '../automations/write-definition.js';
import { setAutomationAttached } from '../automations/write-room-automations.js';
import type { Actor, ServerContext } from '../context.js';
import { getBot, requireBot } from './read-bots.js';
import { findNextRunTime } from './schedules.js';
import type { Bot, BotSummary, CreateBotInput, UpdateBotInput } from './schemas.js';
import { enqueueStatusNotifications } from './status-notifications.js';
import { validateDefinition } from './validate-bot.js';

const writeBot = createDefinitionWriter('bot');

/** Resets `failureCount`, and skips the scheduled times that passed while the bot was not active. */
function createStatusFields({ clock }: ServerContext, { status, trigger }: Pick<BotSummary, 'status' | 'trigger'>) {
  const nextRunAt = status === 'active' ? findNextRunTime(trigger, clock.getCurrentTime()) : null;
  return { status, failureCount: 0, nextRunAt };
}

export async function createBot(context: ServerContext, actor: Actor, input: CreateBotInput): Promise<Bot> {
  await validateDefinition(context, actor, input);
  const fields = {
    ...input,
    ...createStatusFields(context, { ...input, status: 'active' }),
    createdAt: context.clock.getCurrentTime(),
  };
  const { id: botId } = await writeBot(context, actor, 'bot.created', async (database) =>
    getSingleRow(await database.insert(bots).values(fields).returning()),
  );
  return getBot(context, actor, botId);
}

export async function updateBot(
  context: ServerContext,
  actor: Actor,
  { botId, ...changes }: UpdateBotInput & { botId: string },
): Promise<Bot> {
  const previousBot = await requireBot(context.database, botId);
  const bot = { ...previousBot, ...changes };
  if (!isDeepStrictEqual([bot.trigger, bot.actions], [previousBot.trigger, previousBot.actions])) {
    await validateDefinition(context, actor, bot);
    await detachFromUnownedPrivateRooms(context, actor, { kind: 'bot', id: botId, name: previousBot.name });
  }

  const status = changes.status ?? (changes.trigger || changes.actions ? 'active' : undefined);
  const fields = { ...changes, name: bot.name, ...(status && createStatusFields(context, { ...bot, status })) };
  await writeBot(context, actor, 'bot.updated', async (database) => {
    await database.update(bots).set(fields).where(eq(bots.id, botId));
    if (status && previousBot.status === 'error') await enqueueStatusNotifications(database, botId);
    return bot;
  });
  return getBot(context, actor, botId);
}

/** Its messages, tasks and decided approvals stay. */
export async function deleteBot(context: ServerContext, actor: Actor, botId: string): Promise<void> {
  const bot = await requireBot(context.database, botId);
  await deleteDefinition(context, actor, 'bot', bot);
}

export async function setBotAttached(
  context: ServerContext,
  actor: Actor,
  { roomId, botId, isAttached }: { roomId: string; botId: string; isAttached: boolean },
): Promise<void> {
  await requireBot(context.database, botId);
  await setAutomationAttached(context, actor, { roomId, kind: 'bot', id: botId, isAttached });
}
