import { screen } from '@testing-library/react-native';

import { createBotFixture, listApprovals } from '../../../test/fixtures/bots';
import { sendMessage } from '../../../test/fixtures/messages';
import { pressButton, pressDialogButton } from '../../../test/jest/interactions';
import { findInFeed } from '../../../test/jest/message-interactions';
import { renderApp } from '../../../test/jest/render-app';
import { dropRequests } from '../../../test/jest/request-faults';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

/** Ben has asked Ada to approve "Monitor". */
async function renderRequest(viewerName: 'ada' | 'ben') {
  const fixture = await createBotFixture(server);
  const request = await sendMessage(fixture.ben, fixture.room, '/purchase Monitor');
  const app = await renderApp({ user: fixture[viewerName], route: fixture.route });
  await findInFeed('Monitor');
  return { ...fixture, request, app };
}

it('names the requester and the expiry', async () => {
  await renderRequest('ada');

  expect(await findInFeed('Requested by Ben Okri · expires in 3 days')).toBeOnTheScreen();
});

it('approves with one tap', async () => {
  await renderRequest('ada');

  await pressButton('Approve');

  expect(await findInFeed(/^Approved by Ada Byron/)).toBeOnTheScreen();
});

it('rejects after a confirmation', async () => {
  await renderRequest('ada');

  await pressButton('Reject');
  await pressDialogButton('Reject “Monitor”?', 'Reject');

  expect(await findInFeed(/^Rejected by Ada Byron/)).toBeOnTheScreen();
});

it('shows the requester who decides, and no buttons', async () => {
  await renderRequest('ben');

  expect(await findInFeed('Waiting for Ada Byron')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it("shows another user's decision as it happens", async () => {
  const { ada, room } = await renderRequest('ben');
  await findInFeed('Waiting for Ada Byron');
  const [approval] = await listApprovals(ada, room);

  await ada.api.post(`/approvals/${approval?.id}/decision`, { state: 'approved' });

  expect(await findInFeed(/^Approved by Ada Byron/)).toBeOnTheScreen();
});

it('shows that the request was withdrawn when its message is deleted', async () => {
  const { ben, request } = await renderRequest('ada');

  await ben.api.delete(`/messages/${request.id}`);

  expect(await findInFeed('Request withdrawn')).toBeOnTheScreen();
});

it('says that deciding needs a connection', async () => {
  const { app } = await renderRequest('ada');
  await screen.findByRole('button', { name: 'Approve' });

  await app.network.setOnline(false);

  expect(await findInFeed('Deciding needs a connection')).toBeOnTheScreen();
});

it('offers a retry when the approval fails to load', async () => {
  const { ben, room, route } = await createBotFixture(server);
  await renderApp({ user: ben, route });
  const restoreRequests = dropRequests(/^GET \/approvals/);
  await sendMessage(ben, room, '/purchase Monitor');
  await findInFeed("Couldn't load this request");
  restoreRequests();

  await pressButton('Retry');

  expect(await findInFeed('Waiting for Ada Byron')).toBeOnTheScreen();
});
