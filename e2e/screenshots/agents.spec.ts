import { createAgent, createThreadFixture, setModelBehavior, stopModel } from '../../test/fixtures/agents';
import { getRoomByName } from '../../test/fixtures/rooms';
import { captureWithText } from '../support/capture-screen';
import { setOnline, tapButton } from '../support/device';
import { test } from '../support/test';

const WEEKLY_UPDATE =
  'This week the team cut onboarding to three steps [12], chose outline icons [4] and moved the brand guide [5].';

test('A thread with a summary', async ({ server, sampleUsers: { maya, tom }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });
  await tapButton(page, /11 replies/);
  await captureWithText(page, 'Add 2 tasks to Launch', 'agent-summary');

  const tomPage = await openApp({ user: tom, route: new URL(page.url()).pathname });
  await captureWithText(tomPage, 'Suggested to Maya Lind', 'agent-summary-other-member');
  await setModelBehavior(server, { pauseAfterWordCount: 16 });
  await tapButton(tomPage, 'Summarise');
  await captureWithText(tomPage, 'Assistant is writing…', 'agent-summary-writing');
  await setModelBehavior(server, {});
  await captureWithText(tomPage, 'Asked by Tom Reyes', 'agent-summary-posted');
  await setModelBehavior(server, { errors: [{ status: 500 }] });
  await tomPage.getByLabel('Reply in thread').fill('/ask Who is rewriting the welcome text?');
  await tapButton(tomPage, 'Send');
  await captureWithText(tomPage, "Agent didn't respond", 'agent-thread-failed');
});

test('Proposals and sources', async ({ sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });
  await tapButton(page, /11 replies/);
  await tapButton(page, 'Add 2 tasks to Launch');
  await captureWithText(page, 'Added 2 tasks to Launch', 'agent-proposal-applied');
  await tapButton(page, 'Sources');
  await captureWithText(page, 'Agents make mistakes', 'agent-sources');
  await page.getByRole('dialog').getByText('Maya Lind').tap();
  await page.waitForURL(/messageId=/);
  await captureWithText(page, "Let's do that", 'agent-source-opened');
});

test('Agent Panel', async ({ server, sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });
  await tapButton(page, 'Ask an agent');
  await captureWithText(page, 'Copywriter', 'agent-panel');
  await setModelBehavior(server, { errors: [{ status: 500 }] });
  await tapButton(page, 'Draft a weekly update');
  await captureWithText(page, "Agent didn't respond", 'agent-panel-failed');
  await setModelBehavior(server, { text: WEEKLY_UPDATE, pauseAfterWordCount: 15 });
  await tapButton(page, 'Retry');
  await captureWithText(page, 'chose outline icons and', 'agent-panel-writing');
  await setModelBehavior(server, {});
  await captureWithText(page, 'Assistant answered', 'agent-panel-answered');
  await tapButton(page, 'Show in room');
  await page.getByText('Assistant answered').waitFor({ state: 'detached' });
  await captureWithText(page, 'Asked by Maya Lind', 'agent-answer-in-room');
  await tapButton(page, 'Ask an agent');
  await setOnline(page, false);
  await captureWithText(page, 'Agents need a connection', 'agent-panel-offline');
});

test('A room without a model or an agent', async ({ server, openApp }) => {
  const { ada, ben, room, panelRoute, threadRoute } = await createThreadFixture(server);
  const page = await openApp({ user: ada, route: panelRoute });
  await captureWithText(page, 'No model is connected', 'agent-panel-no-model');
  await tapButton(page, 'Connect a model');
  await tapButton(page, 'Test connection');
  await captureWithText(page, 'Enter an address', 'admin-model-invalid');
  await tapButton(page, 'Close');
  await captureWithText(await openApp({ user: ada, route: '/admin/agents' }), 'No agents yet', 'admin-agents-empty');

  await createAgent(ada);
  await captureWithText(page, 'Add Assistant', 'agent-panel-no-agent');
  const benPage = await openApp({ user: ben, route: threadRoute });
  await tapButton(benPage, 'Summarise');
  await captureWithText(benPage, 'A room owner can add one', 'agent-summarise-no-agent');

  const settingsPage = await openApp({ user: ada, route: `/rooms/${room.id}/settings` });
  await tapButton(settingsPage, 'Add agents and bots');
  await tapButton(settingsPage, /^Assistant/);
  await captureWithText(settingsPage, 'Add to room', 'room-agent');
});

test('Model and agent settings', async ({ server, sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/admin' });
  await tapButton(page, /^Agents/);
  await captureWithText(page, 'Copywriter', 'admin-agents');
  await tapButton(page, /^Copywriter/);
  await captureWithText(page, 'fake-model', 'admin-agent');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await tapButton(page, /^Model/);
  await page.getByLabel('API key').fill('sample-key');
  await tapButton(page, 'Test connection');
  await captureWithText(page, 'It works', 'admin-model');
  await tapButton(page, 'Save');
  await tapButton(page, /^Model/);
  await stopModel(server);
  await tapButton(page, 'Test connection');
  await captureWithText(page, "can't reach that address", 'admin-model-unreachable');
});
