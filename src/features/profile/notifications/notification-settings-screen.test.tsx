import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../../test/fixtures/users';
import { pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { getMessageForErrorCode } from '../../../api/error-messages';
import type { NotificationPreferences } from '../../../types/notifications';

const server = setUpServer();
const PREFERENCES_PATH = '/me/notification-preferences';
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
const NIGHT = { start: '22:00', end: '08:00', timeZone };

async function renderSettings(initialPreferences: Partial<NotificationPreferences> = {}) {
  const user = await createUser(server, 'Ada Byron');
  await user.api.patch(PREFERENCES_PATH, initialPreferences);
  const app = await renderApp({ user, route: '/profile/notifications' });
  const expectSavedPreferences = (expected: Partial<NotificationPreferences>) =>
    waitFor(async () => expect(await user.api.get(PREFERENCES_PATH)).toMatchObject(expected));
  return { ...app, expectSavedPreferences };
}

it.each([
  ['radio', /All messages/, { level: 'all' }],
  ['switch', /Quiet hours/, { quietHours: NIGHT }],
  ['switch', /Email me/, { mailEnabled: false }],
] as const)('saves the %s %s', async (role, name, expectedPreferences) => {
  const { expectSavedPreferences } = await renderSettings();

  fireEvent.press(await screen.findByRole(role, { name }));

  await expectSavedPreferences(expectedPreferences);
});

it('saves the start of quiet hours', async () => {
  const { expectSavedPreferences } = await renderSettings({ quietHours: NIGHT });

  await pressButton(/From/);
  fireEvent.press(await screen.findByRole('radio', { name: '19:00' }));

  await expectSavedPreferences({ quietHours: { ...NIGHT, start: '19:00' } });
});

it("offers to move quiet hours to the phone's time zone", async () => {
  const { expectSavedPreferences } = await renderSettings({ quietHours: { ...NIGHT, timeZone: 'Pacific/Chatham' } });

  await pressButton('Use local time');

  await expectSavedPreferences({ quietHours: NIGHT });
});

it('reverts a change that cannot be saved', async () => {
  const { network } = await renderSettings();
  const mailSwitch = await screen.findByRole('switch', { name: /Email me/ });
  await network.setOnline(false);

  fireEvent.press(mailSwitch);

  expect(await screen.findByText(getMessageForErrorCode('offline'))).toBeOnTheScreen();
  await waitFor(() => expect(mailSwitch).toBeChecked());
});
