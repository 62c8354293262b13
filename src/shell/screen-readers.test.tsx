import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createAdmin, createUser } from '../../test/fixtures/users';
import { findHeading, pressButton } from '../../test/jest/interactions';
import { renderApp } from '../../test/jest/render-app';
import { setUpServer } from '../../test/jest/set-up-server';
import { showToast } from '../ui/toast';

const server = setUpServer();
const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

function waitForAnnouncements(expectedMessages: string[]) {
  return waitFor(() => expect(announce.mock.calls.map(([message]) => message)).toEqual(expectedMessages));
}

it("announces each of a form's errors", async () => {
  await createAdmin(server, 'Ada Byron');
  await renderApp({ server });

  await pressButton('Sign in');

  await waitForAnnouncements(['Enter your email', 'Enter your password']);
});

it('announces a toast', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale') });

  showToast('Link copied');

  await waitForAnnouncements(['Link copied']);
});

it('announces the offline banner', async () => {
  const app = await renderApp({ user: await createUser(server, 'Kit Vale') });

  await app.network.setOnline(false);

  await waitForAnnouncements(["You're offline. Messages will send later."]);
});

it('hides the screen below an open sheet', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale') });

  await pressButton('Start a conversation');

  await screen.findByText('New direct message');
  expect(screen.queryAllByRole('heading', { name: 'Rooms' }).length).toBe(0);
});

it("cancels a dialog on VoiceOver's escape gesture", async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/profile' });
  await pressButton('Sign out');

  fireEvent(await screen.findByLabelText('Sign out?'), 'accessibilityEscape');

  expect(await findHeading('Profile')).toBeOnTheScreen();
});
