import { getSingleRow } from '../../src/db/rows.js';
import { botRuns } from '../../src/db/schema/bots.js';
import { addMilliseconds, HOUR_MS } from '../../src/lib/clock.js';
import { executeBotRun } from '../../src/modules/bots/execute-run.js';
import { createBot, setBotAttached, updateBot } from '../../src/modules/bots/manage-bots.js';
import type { Bot, CreateBotInput } from '../../src/modules/bots/schemas.js';
import { MAX_CONSECUTIVE_FAILURES } from '../../src/modules/bots/status-notifications.js';
import { createRoom } from '../../src/modules/membership/create-room.js';
import type { Message } from '../../src/modules/messages/schemas.js';
import type { SampleContext } from './context.js';
import type { SampleUsers } from './people.js';
import type { SampleRooms } from './rooms.js';

type RunFields = Pick<typeof botRuns.$inferInsert, 'roomId' | 'templateValues' | 'requestedBy' | 'sourceMessageId'>;

async function addBot(context: SampleContext, { maya }: SampleUsers, roomIds: string[], input: CreateBotInput) {
  const bot = await createBot(context, maya, input);
  for (const roomId of roomIds) await setBotAttached(context, maya, { roomId, botId: bot.id, isAttached: true });
  return bot;
}

/** Bypasses the job queue, whose workers would use the real time. */
async function runBot(context: SampleContext, { id, actions }: Bot, fields: RunFields): Promise<void> {
  const run = { ...fields, botId: id, actions, createdAt: context.clock.getCurrentTime() };
  const rows = await context.database.insert(botRuns).values(run).returning();
  await executeBotRun(context, getSingleRow(rows).id, { isLastAttempt: true });
}

/** Creates the Purchases bot, and its pending approval for the `/purchase` command in `request`. */
export async function seedPurchaseApproval(
  context: SampleContext,
  users: SampleUsers,
  request: Message,
): Promise<void> {
  const { maya, lena } = users;
  const topic = 'Approved purchases and invoices';
  const { room: finance } = await createRoom(context, lena, { type: 'channel', name: 'finance', topic });
  const bot = await addBot(context, users, [request.roomId, finance.id], {
    name: 'Purchases',
    trigger: { kind: 'messageMatched', pattern: '/purchase\\s+(.+)' },
    actions: [
      { kind: 'requestApproval', text: '{{match.1}}', approverIds: [maya.id, lena.id] },
      { kind: 'createTask', title: 'Order {{match.1}}' },
      { kind: 'routeToRoom', roomId: finance.id },
    ],
  });
  await runBot(context, bot, {
    roomId: request.roomId,
    requestedBy: request.senderId,
    sourceMessageId: request.id,
    templateValues: {
      'match.1': request.text.replace('/purchase ', ''),
      'user.name': users.tom.displayName,
      'room.name': 'design',
      routedText: request.text,
    },
  });
}

export async function seedBots(
  context: SampleContext,
  users: SampleUsers,
  rooms: SampleRooms,
  seedTime: Date,
): Promise<void> {
  const { maya, jonas, kenji, priya } = users;
  context.clock.setTime(seedTime);

  await addBot(context, users, [rooms.engineering.id], {
    name: 'Stand-up reminder',
    trigger: { kind: 'schedule', cron: '30 9 * * 1-5', timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
    actions: [{ kind: 'postMessage', text: 'Stand-up for {{date}}: reply with what you did and what is next.' }],
  });

  const alertBot = await addBot(context, users, [rooms.engineering.id], {
    name: 'Alert escalation',
    trigger: { kind: 'webhookReceived', pattern: 'firing' },
    actions: [
      {
        kind: 'requestApproval',
        text: 'Who takes this? {{message.text}}',
        approverIds: [kenji.id],
        escalation: { afterMinutes: 15, approverIds: [jonas.id] },
      },
      { kind: 'createTask', title: '{{message.text}}', priority: 'urgent' },
    ],
  });
  await updateBot(context, maya, { botId: alertBot.id, status: 'paused' });

  // This bot is not in its destination, so it fails until it stops.
  const campaignBot = await addBot(context, users, [rooms.design.id], {
    name: 'Campaign updates',
    trigger: { kind: 'taskStageChanged', stage: 'Done' },
    actions: [{ kind: 'routeToRoom', roomId: rooms.winterCampaign.id }],
  });
  for (let hourCount = MAX_CONSECUTIVE_FAILURES; hourCount > 0; hourCount--) {
    context.clock.setTime(addMilliseconds(seedTime, -hourCount * HOUR_MS));
    await runBot(context, campaignBot, { roomId: rooms.design.id, requestedBy: priya.id, templateValues: {} });
  }
}
