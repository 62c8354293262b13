import { addReaction, postAutomatedMessage } from '../../test/fixtures/conversations';
import { sendMessage, sendMessages } from '../../test/fixtures/messages';
import { createRoom } from '../../test/fixtures/rooms';
import { createAdmin, createUser } from '../../test/fixtures/users';
import type { TestServer } from '../../test/test-server';
import { captureWithText } from '../support/capture-screen';
import { longPress, tapButton } from '../support/device';
import { test } from '../support/test';

// Each has 80 characters, which is the limit.
const WORKSPACE_NAME = 'The International Federation of Independent Bookbinders and Letterpress Printers';
const ROOM_NAME = 'Quarterly planning for the northern, southern and overseas customer success team';
const ADMIN_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley de la Cruz y Santa Helena';
const MEMBER_NAME = 'Bartholomew Venkatanarasimharajuvaripeta Wolfeschlegelsteinhausenbergerdorff III';
const BOT_NAME = 'Deployment announcements for the staging, canary and production clusters, Europe';

async function createLongContent(server: TestServer) {
  const admin = await createAdmin(server, ADMIN_NAME);
  const member = await createUser(server, MEMBER_NAME, {
    email: 'bartholomew.wolfeschlegelsteinhausen@customer-success.work.test',
  });
  await admin.api.patch('/workspace', { name: WORKSPACE_NAME });
  const topic = 'Targets, budgets and hiring for every region, reviewed on the first Monday of each month';
  const room = await createRoom(admin, { type: 'group', name: ROOM_NAME, topic, members: [member] });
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
