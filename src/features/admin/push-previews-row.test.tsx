import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAdmin } from '../../../test/fixtures/users';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

it('turns previews on for the workspace', async () => {
  const admin = await createAdmin(server, 'Ada Byron');
  await renderApp({ user: admin, route: '/admin' });

  fireEvent.press(await screen.findByRole('switch', { name: /Previews in notifications/, disabled: false }));

  await waitFor(async () => expect(await admin.api.get('/workspace')).toMatchObject({ pushPreviews: true }));
});
