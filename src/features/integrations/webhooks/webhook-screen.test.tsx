import { fireEvent, screen } from '@testing-library/react-native';

import { createAdminRoom, createOutgoingWebhook, getFakeTargetUrl } from '../../../../test/fixtures/integrations';
import { sendMessage } from '../../../../test/fixtures/messages';
import { createAdmin } from '../../../../test/fixtures/users';
import { pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function createWebhookFixture(target?: 'unavailable') {
  const { ada, room } = await createAdminRoom(server, 'group');
  const { id } = await createOutgoingWebhook(ada, room, { targetUrl: getFakeTargetUrl(server, target) });
  return { user: ada, room, path: `/webhooks/${id}`, route: `/integrations/webhooks/${id}` };
}

it("reports the target's answer to a test and logs it", async () => {
  await renderApp(await createWebhookFixture('unavailable'));

  await pressButton('Send a test');

  expect(await screen.findByText('The target answered 503')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Test' })).toHaveTextContent(/Failed/);
});

it('sends a failed delivery again from the log', async () => {
  const { user, path, route } = await createWebhookFixture('unavailable');
  await user.api.post(`${path}/test`);
  await user.api.patch(path, { targetUrl: getFakeTargetUrl(server) });
  await renderApp({ user, route: `${route}/deliveries` });
  await pressButton('Failed');

  await pressButton('Send again');

  expect(await screen.findByText('The target answered 200')).toBeOnTheScreen();
});

it("offers no redelivery of a deleted message's event", async () => {
  const { user, room, route } = await createWebhookFixture();
  const message = await sendMessage(user, room, 'Oops');
  await user.api.delete(`/messages/${message.id}`);
  await renderApp({ user, route });

  await pressButton('Message sent');

  expect(await screen.findByText(/can't be shown or sent again/)).toBeOnTheScreen();
  expect(screen.queryByText('Send again')).toBeNull();
});

it('saves an added event', async () => {
  await renderApp(await createWebhookFixture());
  await pressButton('Edit webhook');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Task moved' }));

  await pressButton('Save');

  expect(await screen.findByText('Message sent, Task moved')).toBeOnTheScreen();
});

it('shows the new secret after a rotation', async () => {
  await renderApp(await createWebhookFixture());

  await pressButton('Rotate secret');
  await pressDialogButton(/Rotate the secret/, 'Rotate');

  expect(await screen.findByText(/^whsec_/)).toBeOnTheScreen();
});

it('returns to the list after deleting the webhook', async () => {
  const { user } = await createWebhookFixture();
  await renderApp({ user, route: '/integrations' });
  await pressButton('Accounting');

  await pressButton('Delete webhook');
  await pressDialogButton('Delete “Accounting”?', 'Delete');

  expect(await screen.findByText('No integrations yet')).toBeOnTheScreen();
});

it('warns an admin outside the private room before an edit', async () => {
  const { route } = await createWebhookFixture();

  await renderApp({ user: await createAdmin(server, 'Kit Vale'), route: `${route}/edit` });

  expect(await screen.findByText(/removes it from its private room/)).toBeOnTheScreen();
});
