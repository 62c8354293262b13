import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/clock.js';
import type { ServerContext } from '../../src/modules/context.js';
import { updateWorkspace } from '../../src/modules/workspace/update-workspace.js';
import { createFakeClock } from '../fake-clock.js';
import { seedAgents } from './agents.js';
import { seedBots } from './bots.js';
import type { SampleContext } from './context.js';
import { seedCodeReviewWebhook, seedIntegrations } from './integrations.js';
import { seedMessages } from './messages.js';
import { seedInvitations, seedTeams, seedUsers, suppressUnreadMails } from './people.js';
import { seedRooms } from './rooms.js';
import { seedTasks } from './tasks.js';

/** Fills an empty database with a week at Fernhill Studio. */
export async function seedSampleWorkspace(serverContext: ServerContext, modelUrl: string): Promise<void> {
  const context: SampleContext = { ...serverContext, clock: createFakeClock(), mailer: null };
  const currentTime = serverContext.clock.getCurrentTime();

  context.clock.setTime(addMilliseconds(currentTime, -30 * DAY_MS));
  const users = await seedUsers(context);
  await suppressUnreadMails(context, users, currentTime);
  await updateWorkspace(context, users.maya, { name: 'Fernhill Studio' });
  const teams = await seedTeams(context, users);
  const rooms = await seedRooms(context, users, teams);
  context.clock.setTime(addMilliseconds(currentTime, -8 * DAY_MS));
  await seedCodeReviewWebhook(context, users, rooms);
  const messages = await seedMessages(context, users, rooms, currentTime);
  await seedTasks(context, users, rooms, messages, currentTime);
  await seedAgents(context, users, rooms, messages, modelUrl);
  await seedBots(context, users, rooms, currentTime);
  await seedIntegrations(context, users, rooms, currentTime);

  context.clock.setTime(addMilliseconds(currentTime, -HOUR_MS));
  await seedInvitations(context, users);
}
