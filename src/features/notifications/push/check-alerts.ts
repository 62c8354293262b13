import { api } from '../../../api/client';
import type { PushService } from '../../../services/push-service';
import type { SecureStorage } from '../../../services/secure-storage';
import { useAlertsStore } from '../../../store/alerts-store';
import { restoreSession, useSessionStore } from '../../../store/session-store';
import type { Alert } from '../../../types/notifications';
import { getNotificationRoute } from '../notification-kinds';
import { planAlertChanges } from './plan-alert-changes';

/** Shows the new alerts that pass `shouldShow`, withdraws those that were read or deleted, and updates the badge. */
export async function checkAlerts(pushService: PushService, shouldShow: (alert: Alert) => boolean): Promise<void> {
  const { items, unreadCount, isQuietTime } = await api.get('/me/alerts');
  // The user signed out during the request.
  if (!useSessionStore.getState().session) return;

  const changes = planAlertChanges(items, useAlertsStore.getState(), (alert) => !isQuietTime && shouldShow(alert));
  await useAlertsStore.setState(changes.history);
  await pushService.setBadgeCount(unreadCount);
  for (const id of changes.idsToDismiss) await pushService.dismissNotification(id);
  for (const alert of changes.alertsToShow) {
    const { id, title, body } = alert;
    await pushService.showNotification({ id, title, body, route: getNotificationRoute(alert) });
  }
}

/** The background task. The system may have started the process for it alone, with no session loaded. */
export async function checkAlertsInBackground(pushService: PushService, secureStorage: SecureStorage): Promise<void> {
  if (!useSessionStore.getState().session) await restoreSession(secureStorage);
  if (useSessionStore.getState().session) await checkAlerts(pushService, () => true);
}
