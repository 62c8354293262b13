import { createBotFixture, createBotRoom, listApprovals } from '../../test/fixtures/bots';
import { sendMessage } from '../../test/fixtures/messages';
import { getRoomByName } from '../../test/fixtures/rooms';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { setOnline, tapButton } from '../support/device';
import { closeSheet } from '../support/sheets';
import { expect, test } from '../support/test';

test('Bots and the Bot Builder', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/bots' });
  await captureWithText(page, 'Purchases', 'bots');

  await tapButton(page, /^Purchases/);
  await captureWithText(page, 'Maya Lind or Lena Roth', 'bot-builder');
  await tapButton(page, 'Test run');
  await captureWithText(page, 'Nothing was posted', 'bot-test-run');

  await tapButton(page, /^A message matches/);
  await captureWithText(page, 'Needs text after the command', 'bot-trigger');
  await tapButton(page, /Change/);
  await captureWithText(page, 'On a schedule', 'bot-trigger-kinds');
  await page.getByRole('radio', { name: 'On a schedule' }).tap();
  await captureWithText(page, /^Next: /, 'bot-schedule');
  await closeSheet(page, 'When');
  await tapButton(page, 'Save');
  await captureWithText(page, "isn't available at this step", 'bot-builder-refused');
});

test('Action editors', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/bots/new?presetId=alert' });
  await captureWithText(page, 'A webhook arrives', 'bot-starting-point');
  await tapButton(page, /Request approval/);
  await captureWithText(page, 'Escalate to', 'bot-action-approval');
  await closeSheet(page, 'Request approval');
  await tapButton(page, /Create task/);
  await captureWithText(page, 'Priority', 'bot-action-task');
  await closeSheet(page, 'Create task');
  await tapButton(page, 'Add action');
  await captureWithText(page, 'Later actions wait', 'bot-action-kinds');
  await closeSheet(page, 'Add action', 'Route to room');
  await captureWithText(page, 'The bot has to be in that room too', 'bot-action-route');
  await closeSheet(page, 'Route to room', 'Remove');
  await tapButton(page, 'Add action');
  await closeSheet(page, 'Add action', 'Ask an agent');
  await captureWithText(page, 'The agent has to be', 'bot-action-agent');
});

test('A stopped bot and its run history', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/bots' });
  await tapButton(page, /^Campaign updates/);
  await captureWithText(page, 'It failed 5 times', 'bot-builder-error');
  await tapButton(page, 'See why');
  const latestRun = page.getByRole('button', { name: /^Failed/ }).first();
  await latestRun.waitFor();
  await captureScreen(page, 'bot-run-history');
  await latestRun.tap();
  await captureWithText(page, 'Open the room', 'bot-run-details');
});

test('No bots, and an incomplete one', async ({ server, openApp }) => {
  const { ada } = await createBotRoom(server);
  const page = await openApp({ user: ada, route: '/bots' });
  await captureWithText(page, 'No bots yet', 'bots-empty');
  await tapButton(page, 'Build a bot');
  await tapButton(page, 'Save');
  await captureWithText(page, 'Add at least one action', 'bot-builder-invalid');
});

test('Pausing and deleting a bot that has not run', async ({ server, openApp }) => {
  const { ada } = await createBotFixture(server);
  const page = await openApp({ user: ada, route: '/bots' });

  await tapButton(page, 'Actions for Purchases');
  await tapButton(page, 'Run history');
  await captureWithText(page, 'No runs yet', 'bot-run-history-empty');
  await tapButton(page, 'Back');

  await tapButton(page, 'Actions for Purchases');
  await tapButton(page, 'Pause');
  await captureWithText(page, 'Undo', 'bots-undo');

  await tapButton(page, 'Actions for Purchases');
  await tapButton(page, 'Delete bot');
  await captureWithText(page, 'Its open requests are withdrawn', 'bot-delete');
});

test('An approval in Activity, in its room and offline', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/activity' });
  await captureWithText(page, 'Campaign updates stopped', 'approval-activity');
  await tapButton(page, /Icon set licence/);
  await captureWithText(page, 'Requested by Tom Reyes', 'approval-card');
  await setOnline(page, false);
  await captureWithText(page, 'Deciding needs a connection', 'approval-card-offline');
  await page.getByLabel('Message #design').fill('/');
  await captureWithText(page, /^\/purchase$/, 'bot-command');
});

test('Approval outcomes', async ({ server, openApp }) => {
  const { ada, ben, room } = await createBotFixture(server);
  for (const item of ['Monitor, €310', 'Espresso machine, €2,400', 'Desk lamp'])
    await sendMessage(ben, room, `/purchase ${item}`);
  await expect.poll(() => listApprovals(ada, room)).toHaveLength(3);
  const [pendingApproval, rejectedApproval, approvedApproval] = await listApprovals(ada, room);
  await ada.api.post(`/approvals/${approvedApproval?.id}/decision`, { state: 'approved' });
  await ada.api.post(`/approvals/${rejectedApproval?.id}/decision`, { state: 'rejected' });
  const page = await openApp({ user: ben, route: `/messages/${approvedApproval?.messageId}` });
  await captureWithText(page, 'Approved by Ada Byron', 'approval-outcomes');
  await page.goto(`/messages/${pendingApproval?.messageId}`);
  await captureWithText(page, 'Waiting for Ada Byron', 'approval-waiting');
});

test('Bots in Room Settings', async ({ sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const page = await openApp({ user: maya, route: `/rooms/${room.id}/settings` });
  await page.getByRole('button', { name: 'Purchases' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'room-settings-bots');
  await tapButton(page, 'Purchases');
  await captureWithText(page, 'Remove from room', 'room-settings-bot');
  await closeSheet(page, 'Options', 'Remove from room');
  await tapButton(page, 'Add agents and bots');
  await captureWithText(page, 'Stand-up reminder', 'room-settings-add-bot');
});
