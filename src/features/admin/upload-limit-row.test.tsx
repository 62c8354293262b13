import { fireEvent, screen } from '@testing-library/react-native';

import { createAdmin } from '../../../test/fixtures/users';
import { pressButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

it('lowers the upload limit', async () => {
  const admin = await createAdmin(server, 'Ada Byron');
  await renderApp({ user: admin, route: '/admin' });

  await pressButton(/^Largest file/);
  fireEvent.press(await screen.findByRole('radio', { name: '25 MB' }));

  await screen.findByRole('button', { name: /25 MB/ });
  expect(await admin.api.get('/workspace')).toMatchObject({ maxUploadBytes: 26_214_400 });
});
