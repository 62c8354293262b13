import { fireEvent, screen } from '@testing-library/react-native';

import { createRoom } from '../../../../test/fixtures/rooms';
import { createUser } from '../../../../test/fixtures/users';
import { fillField, findHeading, pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();
const ROUTE = '/rooms/new-direct';

async function choosePeople(names: string[]) {
  for (const name of names) {
    await fillField('Search people', name);
    fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
  }
}

async function openFormWith(names: string[]) {
  for (const name of names) await createUser(server, name);
  await renderApp({ user: await createUser(server, 'Ada Byron'), route: ROUTE });
  await choosePeople(names);
}

it('opens a group direct room named after its other members', async () => {
  await openFormWith(['Ben Okri', 'Kit Moss']);

  await pressButton('Open conversation');

  expect(await findHeading('Ben Okri, Kit Moss')).toBeVisible();
});

it('refuses more than eight people', async () => {
  await openFormWith(['Ben', 'Cas', 'Dev', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy']);

  await pressButton('Open conversation');

  expect(await screen.findByText(/holds up to 8 people/)).toBeVisible();
});

it('reopens an existing direct room while offline', async () => {
  const ada = await createUser(server, 'Ada Byron');
  await createRoom(await createUser(server, 'Ben Okri'), { type: 'direct', members: [ada] });
  const app = await renderApp({ user: ada, route: ROUTE });
  await choosePeople(['Ben Okri']);
  await app.network.setOnline(false);

  await pressButton('Open conversation');

  expect(await screen.findByLabelText('Message Ben Okri')).toBeVisible();
});
