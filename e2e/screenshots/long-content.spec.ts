import { createAgent, setModelBehavior } from '../../test/fixtures/agents';
import { createBot } from '../../test/fixtures/bots';
import { addReaction, postAutomatedMessage } from '../../test/fixtures/conversations';
import { createFolder, uploadFile } from '../../test/fixtures/files';
import { createOutgoingWebhook } from '../../test/fixtures/integrations';
import { sendMessage, sendMessages } from '../../test/fixtures/messages';
import { createRoom } from '../../test/fixtures/rooms';
import { createNumberedTasks, createTask, getFirstTaskList } from '../../test/fixtures/tasks';
import { createAdmin, createUser } from '../../test/fixtures/users';
import type { TestServer } from '../../test/test-server';
import { showTable } from '../support/board';
import { captureWithText } from '../support/capture-screen';
import { longPress, tapButton } from '../support/device';
import { test } from '../support/test';

// Each has the most characters allowed: 80, and 40 for a stage.
const WORKSPACE_NAME = 'The International Federation of Independent Bookbinders and Letterpress Printers';
const LONG_NAME = 'Quarterly planning for the northern, southern and overseas customer success team';
const ADMIN_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley de la Cruz y Santa Helena';
const MEMBER_NAME = 'Bartholomew Venkatanarasimharajuvaripeta Wolfeschlegelsteinhausenbergerdorff III';
const BOT_NAME = 'Deployment announcements for the staging, canary and production clusters, Europe';
const STAGE_NAME = 'Waiting for a reply from the legal teams';

async function createLongNamedRoom(server: TestServer) {
  const admin = await createAdmin(server, ADMIN_NAME);
  const member = await createUser(server, MEMBER_NAME);
  return { admin, member, room: await createRoom(admin, { type: 'group', name: LONG_NAME, members: [member] }) };
}

async function createLongContent(server: TestServer) {
  const admin = await createAdmin(server, ADMIN_NAME);
  const member = await createUser(server, MEMBER_NAME, {
    email: 'bartholomew.wolfeschlegelsteinhausen@customer-success.work.test',
  });
  await admin.api.patch('/workspace', { name: WORKSPACE_NAME });
  const topic = 'Targets, budgets and hiring for every region, reviewed on the first Monday of each month';
  const room = await createRoom(admin, { type: 'group', name: LONG_NAME, topic, members: [member] });
  await createRoom(member, { name: 'quarterly-planning-'.repeat(4), topic });
  await sendMessage(member, await createRoom(member, { type: 'direct', members: [admin] }), 'Do you have a minute?');
  await sendMessages(member, room, Array(100).fill(`@${admin.username} please review the plan`));
  await postAutomatedMessage(server, room, { kind: 'bot', name: BOT_NAME, text: 'The forecast is updated.' });
  const message = await sendMessage(member, room, 'Here is the forecast.');
  await sendMessages(member, room, Array(120).fill('Agreed'), { threadParentId: message.id });
  for (const emoji of ['👍', '🎉', '🫡', '🥲', '🫶', '👀']) await addReaction(member, message, emoji);
  await admin.api.put(`/messages/${message.id}/saved`);
  return { admin, room };
}

test('Long content in the drawer and its screens', async ({ server, openApp }) => {
  const { admin } = await createLongContent(server);
  const page = await openApp({ user: admin });
  await captureWithText(page, '@ 99+', 'long-room-list');

  await tapButton(page, 'New activity');
  await captureWithText(page, 'Today', 'long-activity');
  await tapButton(page, 'Open menu');
  await captureWithText(page, WORKSPACE_NAME, 'long-drawer');
  await tapButton(page, 'Saved');
  await captureWithText(page, 'Here is the forecast', 'long-saved');

  await page.goto('/search');
  await page.getByRole('searchbox').fill('forecast');
  await captureWithText(page, 'Here is the', 'long-search');
  await page.goto('/channels');
  await captureWithText(page, 'quarterly-planning', 'long-browse-channels');
  await page.goto('/profile');
  await captureWithText(page, ADMIN_NAME, 'long-profile');
  await captureWithText(await openApp({ server }), WORKSPACE_NAME, 'long-sign-in');
});

test('Long content in a room', async ({ server, openApp }) => {
  const { admin, room } = await createLongContent(server);
  const page = await openApp({ user: admin, route: `/rooms/${room.id}` });
  await tapButton(page, 'Jump to latest');
  await captureWithText(page, '120 replies', 'long-room');

  await longPress(page.getByRole('button', { name: '👀 1 reaction' }));
  await captureWithText(page, 'Reactions', 'long-reactions');
  await page.getByRole('dialog').getByText(MEMBER_NAME).tap();
  await captureWithText(page, 'customer-success', 'long-person-card');
});

test('Long content in Room Settings', async ({ server, openApp }) => {
  const { admin, room } = await createLongContent(server);
  const page = await openApp({ user: admin, route: `/rooms/${room.id}/settings` });
  await captureWithText(page, MEMBER_NAME, 'long-room-settings');
  await tapButton(page, 'Delete room');
  await captureWithText(page, /^Delete .*\?$/, 'long-room-delete');
});

test('Long names and 120 tasks in a list', async ({ server, openApp }) => {
  const { admin, member, room } = await createLongNamedRoom(server);
  const list = await getFirstTaskList(admin, room);
  await admin.api.patch(`/lists/${list.id}`, { name: LONG_NAME, stages: [STAGE_NAME, 'Done'] });
  const message = await sendMessage(member, room, 'Please plan the quarter.');
  const fields = { title: LONG_NAME, assigneeIds: [admin.id], dueAt: '2031-11-28', sourceMessageId: message.id };
  const task = await createTask(admin, list, fields);
  await createNumberedTasks(admin, room, 119);
  const page = await openApp({ user: admin, route: `/rooms/${room.id}/lists` });
  await captureWithText(page, /^Done \d+$/, 'long-board');
  await showTable(page);
  await captureWithText(page, '120 tasks', 'long-table');
  await tapButton(page, 'Assignee filter');
  await captureWithText(page, MEMBER_NAME, 'long-table-filter');

  await page.goto('/my-tasks');
  await captureWithText(page, '28 Nov 2031', 'long-my-tasks');
  await page.goto(`/tasks/${task.id}`);
  await captureWithText(page, 'Linked message', 'long-task');
  await tapButton(page, 'Delete task');
  await captureWithText(page, "can't be restored", 'long-task-delete');
});

test('Long names of files and folders', async ({ server, openApp }) => {
  const { admin, room } = await createLongNamedRoom(server);
  const folder = await createFolder(admin, room, LONG_NAME);
  await createFolder(admin, room, LONG_NAME, folder.id);
  await uploadFile(admin, room, `${LONG_NAME}.zip`, { folderId: folder.id, access: 'owners' });
  const page = await openApp({ user: admin, route: `/rooms/${room.id}/files` });
  await tapButton(page, /1 folder/);
  await captureWithText(page, '1 version', 'long-files');
  await tapButton(page, /\.zip/);
  await captureWithText(page, 'Current', 'long-file');
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete');
  await captureWithText(page, 'with all its versions', 'long-file-delete');
});

test('Long names of agents and bots', async ({ server, openApp }) => {
  const { admin, member, room } = await createLongNamedRoom(server);
  const agent = await createAgent(admin, { name: LONG_NAME });
  await admin.api.put(`/rooms/${room.id}/agents/${agent.id}`);
  await setModelBehavior(server, { pauseAfterWordCount: 3 });
  const bot = await createBot(admin, [room], { name: LONG_NAME });
  await sendMessage(member, room, `/purchase ${LONG_NAME}`);
  const page = await openApp({ user: admin, route: '/bots' });
  await captureWithText(page, LONG_NAME, 'long-bots');
  await tapButton(page, /^Quarterly/);
  await captureWithText(page, ADMIN_NAME, 'long-bot-builder');
  await page.goto(`/bots/${bot.id}/runs`);
  await captureWithText(page, 'Waiting for approval', 'long-bot-run-history');
  await captureWithText(await openApp({ user: member, route: `/rooms/${room.id}` }), 'Waiting for', 'long-approval');

  await page.goto(`/rooms/${room.id}/agents`);
  await tapButton(page, 'Draft a weekly update');
  await captureWithText(page, 'Cancel', 'long-agent-panel');
});

test('Long names in Integrations and the Admin Console', async ({ server, openApp }) => {
  const { admin, member, room } = await createLongNamedRoom(server);
  await admin.api.post('/webhooks', { name: LONG_NAME, direction: 'in', roomId: room.id });
  await createOutgoingWebhook(admin, room, { name: LONG_NAME });
  await admin.api.post('/teams', { name: LONG_NAME, memberIds: [admin.id, member.id] });
  const page = await openApp({ user: admin, route: '/integrations' });
  await page.getByRole('switch').tap();
  await captureWithText(page, 'Undo', 'long-integrations-undo');
  await tapButton(page, /1 event/);
  await captureWithText(page, 'Enabled', 'long-webhook');

  await page.goto('/admin/users');
  await captureWithText(page, MEMBER_NAME, 'long-admin-users');
  await tapButton(page, /^Bartholomew/);
  await tapButton(page, /^Deactivate/);
  await captureWithText(page, /^Deactivate .*\?$/, 'long-admin-deactivate');
  await page.goto('/admin/teams');
  await captureWithText(page, '2 members', 'long-admin-teams');
  await tapButton(page, /^Quarterly/);
  await captureWithText(page, MEMBER_NAME, 'long-admin-team');
});
