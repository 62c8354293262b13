import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createDevicePushService } from './device-push-service';

// jest-expo reports Expo Go, where importing expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-background-task');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

const notifications = jest.mocked(Notifications);
const pushService = createDevicePushService(async () => {});

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

function setPermission(canAskAgain: boolean) {
  const status = Notifications.PermissionStatus.DENIED;
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted: false, canAskAgain, expires: 'never' });
}

it('creates the Android channel before it asks for permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setPermission(true);

  await pushService.register();

  const [permissionCallIndex = 0] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(permissionCallIndex);
});

it('schedules the background check without asking again after a refusal', async () => {
  setPermission(false);

  await pushService.register();

  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(registerTaskAsync).toHaveBeenCalledWith('check-alerts', { minimumInterval: 15 });
});

it.each([
  ['ios', 1],
  ['android', 0],
] as const)('on %s sets the badge count %d times', async (platform, expectedCallCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pushService.setBadgeCount(0);

  expect(notifications.setBadgeCountAsync).toHaveBeenCalledTimes(expectedCallCount);
});

it('reports the tap that launched the app', () => {
  const content = {
    title: 'Title',
    subtitle: null,
    body: 'Body',
    data: { route: '/activity' },
    categoryIdentifier: null,
    sound: null,
  };
  notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { date: 0, request: { identifier: 'first', content, trigger: null } },
  });
  const callback = jest.fn();

  pushService.onNotification(callback);

  expect(callback).toHaveBeenCalledWith({ id: 'first', title: 'Title', body: 'Body', route: '/activity' });
});

it('reports a failed background check to the system', async () => {
  createDevicePushService(() => Promise.reject(new Error('Network Error')));
  const [taskName = '', runTask] = jest.mocked(defineTask).mock.lastCall ?? [];

  const result = await runTask?.({ data: null, error: null, executionInfo: { eventId: 'first', taskName } });

  expect(result).toBe(BackgroundTaskResult.Failed);
});
