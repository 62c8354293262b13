import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { PushNotification, PushService } from './push-service';

const ANDROID_CHANNEL_ID = 'messages';
const BACKGROUND_TASK_NAME = 'check-alerts';
// The shortest interval that Android accepts. Both systems often wait longer.
const BACKGROUND_INTERVAL_MINUTES = 15;

async function register(): Promise<void> {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Messages and activity',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // `status` does not tell: Android 13 reports `denied` before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
}

async function unregister(): Promise<void> {
  await Promise.all([
    BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),
    Notifications.dismissAllNotificationsAsync(),
    Notifications.setBadgeCountAsync(0),
  ]);
}

function onNotification(callback: (notification: PushNotification) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would take the same tap for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    const { identifier: id, content } = notification.request;
    const route = content.data?.route;
    if (typeof route === 'string') callback({ id, title: content.title ?? '', body: content.body ?? '', route });
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Call it while the entry module loads: the system runs `checkInBackground` without mounting any component. */
export function createDevicePushService(checkInBackground: (pushService: PushService) => Promise<void>): PushService {
  const pushService: PushService = {
    register,
    unregister,
    onNotification,
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async showNotification({ id, title, body, route }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { route } },
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
    },
    dismissNotification: Notifications.dismissNotificationAsync,
    async setBadgeCount(count) {
      // An Android launcher badges the icon from the notification tray, which a count of 0 would empty.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },
  };

  Notifications.setNotificationHandler({
    // Android shows no banner for a silent notification.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  defineTask(BACKGROUND_TASK_NAME, () =>
    checkInBackground(pushService).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  return pushService;
}
