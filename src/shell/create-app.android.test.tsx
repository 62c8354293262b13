import { screen } from '@testing-library/react-native';

import { createUser } from '../../test/fixtures/users';
import { renderApp } from '../../test/jest/render-app';
import { setUpServer } from '../../test/jest/set-up-server';
import { pressHardwareBack } from '../../test/jest/system-events';

const server = setUpServer();

it('returns from the launch route to the Room List on the back button', async () => {
  await renderApp({ user: await createUser(server, 'Ada Byron'), route: '/rooms/archived' });
  await screen.findByRole('heading', { name: 'Archived rooms' });

  await pressHardwareBack();

  expect(await screen.findByText('Create your first room')).toBeVisible();
});
