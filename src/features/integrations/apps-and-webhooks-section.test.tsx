import { screen } from '@testing-library/react-native';

import { createAdminRoom, createOutgoingWebhook, createServiceAccount } from '../../../test/fixtures/integrations';
import { createRoom } from '../../../test/fixtures/rooms';
import { createAdmin, createUser } from '../../../test/fixtures/users';
import { pressButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

it('tells a member where a webhook sends which events, without controls', async () => {
  const { ada, room } = await createAdminRoom(server);
  await createOutgoingWebhook(ada, room);
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: `/rooms/${room.id}/settings` });

  await pressButton('Accounting');

  expect(await screen.findByText(/Sends to 127\.0\.0\.1/)).toBeOnTheScreen();
  expect(screen.getByText('Message sent')).toBeOnTheScreen();
  expect(screen.queryByText(/Remove from room|Open in Integrations/)).toBeNull();
});

it('lets an owner who is not an admin add an app to a private room', async () => {
  await createServiceAccount(await createAdmin(server, 'Ada Byron'));
  const kit = await createUser(server, 'Kit Vale');
  const room = await createRoom(kit, { type: 'group' });
  await renderApp({ user: kit, route: `/rooms/${room.id}/settings` });
  await pressButton('Add apps and webhooks');
  await pressButton('Alerts');

  await pressButton('Add to room');

  expect(await screen.findByText('Added Alerts')).toBeOnTheScreen();
});
