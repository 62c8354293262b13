import { act, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { createFakePushService, type FakePushService } from '../../../../dev/push/fake-push-service';
import { sendMessage } from '../../../../test/fixtures/messages';
import { createRoom } from '../../../../test/fixtures/rooms';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { findHeading, pressButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { setAppState } from '../../../../test/jest/system-events';
import { signOut } from '../../../api/session/session-requests';
import { getMessageRoute } from '../../../lib/message-links';
import { nullStorage } from '../../../store/null-storage';
import { restoreSession } from '../../../store/session-store';
import { checkAlertsInBackground } from './check-alerts';

const server = setUpServer();

async function createPushFixture(options?: { hasPermission: boolean }) {
  const sharedRoom = await createSharedRoom(server);
  const pushService = createFakePushService(options);
  const launchApp = (route?: string) => renderApp({ user: sharedRoom.ada, route, services: { pushService } });
  return { ...sharedRoom, pushService, launchApp };
}

function expectPushState(pushService: FakePushService, expectedState: object) {
  return waitFor(() => expect(pushService.store.getState()).toMatchObject(expectedState));
}

async function tapOnlyNotification(pushService: FakePushService) {
  await expectPushState(pushService, { notifications: [{}] });
  await act(async () => pushService.store.getState().notifications.forEach(pushService.tapNotification));
}

describe('while the app is open', () => {
  it('shows a mention and counts it on the app icon', async () => {
    const { ben, room, pushService, launchApp } = await createPushFixture();
    await launchApp();

    await sendMessage(ben, room, '@ada lunch?');

    await expectPushState(pushService, { notifications: [{ body: 'Someone mentioned you' }], badgeCount: 1 });
  });

  it('shows the first message of a new direct room', async () => {
    const { ada, ben, pushService, launchApp } = await createPushFixture();
    await launchApp();

    await sendMessage(ben, await createRoom(ben, { type: 'direct', members: [ada] }), 'Lunch?');

    await expectPushState(pushService, { notifications: [{ body: 'You have a new message' }] });
  });

  it("shows a channel's message at the level all", async () => {
    const { ada, ben, room, pushService, launchApp } = await createPushFixture();
    await ada.api.patch('/me/notification-preferences', { level: 'all' });
    await launchApp();

    await sendMessage(ben, room, 'Lunch?');

    await expectPushState(pushService, { notifications: [{ body: 'You have a new message' }] });
  });

  it('shows nothing for the open room, or for what arrived before the launch', async () => {
    const { ada, ben, room, pushService, launchApp } = await createPushFixture();
    const otherRoom = await createRoom(ada, { name: 'finance', members: [ben] });
    await sendMessage(ben, otherRoom, '@ada earlier');
    await launchApp(`/rooms/${room.id}`);

    await sendMessage(ben, room, '@ada here');
    const { id } = await sendMessage(ben, otherRoom, '@ada elsewhere');

    await expectPushState(pushService, { notifications: [{ route: expect.stringContaining(id) }] });
  });

  it('opens the message of a tapped notification', async () => {
    const { ben, room, pushService, launchApp } = await createPushFixture();
    await launchApp();
    await sendMessage(ben, room, '@ada lunch?');

    await tapOnlyNotification(pushService);

    expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/lunch/);
  });

  it("opens Activity from the fake's test notification", async () => {
    const { pushService, launchApp } = await createPushFixture();
    await launchApp();
    await pushService.emitTestNotification();

    await tapOnlyNotification(pushService);

    expect(await findHeading('Activity')).toBeVisible();
  });

  it('withdraws a notification whose message is read on another device', async () => {
    const { ada, ben, room, pushService, launchApp } = await createPushFixture();
    await launchApp();
    const { sequence } = await sendMessage(ben, room, '@ada lunch?');
    await expectPushState(pushService, { notifications: [{}] });

    await ada.api.put(`/rooms/${room.id}/read-marker`, { sequence });

    await expectPushState(pushService, { notifications: [], badgeCount: 0 });
  });

  it('unregisters on sign-out', async () => {
    const { pushService, launchApp } = await createPushFixture();
    await launchApp();
    await expectPushState(pushService, { isRegistered: true });

    await act(signOut);

    await expectPushState(pushService, { isRegistered: false });
  });
});

it('opens the message of the notification that launched the app', async () => {
  const { ben, room, pushService, launchApp } = await createPushFixture();
  const message = await sendMessage(ben, room, '@ada lunch?');
  jest.spyOn(pushService, 'onNotification').mockImplementationOnce((callback) => {
    callback({ id: message.id, title: 'Roomstead', body: 'Someone mentioned you', route: getMessageRoute(message) });
    return () => {};
  });

  await launchApp();

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/lunch/);
});

describe('with permission denied', () => {
  it('still shows the badge in the app', async () => {
    const { ben, room, launchApp } = await createPushFixture({ hasPermission: false });
    await launchApp();

    await sendMessage(ben, room, '@ada lunch?');

    expect(await screen.findByRole('button', { name: 'New activity' })).toBeVisible();
  });

  it('links to the system settings', async () => {
    const { launchApp } = await createPushFixture({ hasPermission: false });
    const { services } = await launchApp('/activity');

    await pressButton('Settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('removes the banner when the user returns with permission granted', async () => {
    const { pushService, launchApp } = await createPushFixture({ hasPermission: false });
    await launchApp('/activity');
    await screen.findByText(/Notifications are off/);

    await setAppState('background');
    pushService.store.setState({ hasPermission: true });
    await setAppState('active');

    await waitUntilTextIsGone(/Notifications are off/);
  });
});

describe('the background check', () => {
  /** Each check starts like a new process, with the session in storage only. */
  async function createClosedAppFixture() {
    const fixture = await createPushFixture();
    const { services } = await fixture.launchApp();
    await screen.unmountAsync();
    await sendMessage(fixture.ben, fixture.room, '@ada lunch?');
    async function runCheck() {
      await restoreSession(nullStorage);
      await checkAlertsInBackground(fixture.pushService, services.secureStorage);
    }
    return { ...fixture, runCheck };
  }

  it('shows a missed mention once', async () => {
    const { pushService, runCheck } = await createClosedAppFixture();

    await runCheck();
    await runCheck();

    await expectPushState(pushService, { notifications: [{ body: 'Someone mentioned you' }], isRegistered: true });
  });

  it('only updates the badge during quiet hours', async () => {
    const { ada, pushService, runCheck } = await createClosedAppFixture();
    const [start, end] = [-1, 1].map((hourCount) => addHours(new Date(), hourCount).toISOString().slice(11, 16));
    await ada.api.patch('/me/notification-preferences', { quietHours: { start, end, timeZone: 'UTC' } });

    await runCheck();

    await expectPushState(pushService, { notifications: [], badgeCount: 1 });
  });
});
