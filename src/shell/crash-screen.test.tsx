import { createUser } from '../../test/fixtures/users';
import { findHeading, pressButton } from '../../test/jest/interactions';
import { renderApp } from '../../test/jest/render-app';
import { setUpServer } from '../../test/jest/set-up-server';
import { AppearanceSection } from '../features/profile/appearance-section';

jest.mock('../features/profile/appearance-section', () => ({ AppearanceSection: jest.fn() }));

const server = setUpServer();

it('replaces a screen that throws, and renders it again on Retry', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(AppearanceSection).mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/profile' });
  await findHeading('Something went wrong');
  jest.mocked(AppearanceSection).mockReturnValue(null);

  await pressButton('Retry');

  expect(await findHeading('Profile')).toBeOnTheScreen();
});
