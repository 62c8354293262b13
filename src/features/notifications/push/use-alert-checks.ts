import { focusManager, noop, useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getNotificationPreferencesQuery } from '../../../api/notifications/notification-queries';
import { createThrottledTask } from '../../../lib/throttled-task';
import type { PushService } from '../../../services/push-service';
import { useConnectionStore } from '../../../store/connection-store';
import { estimateServerTime } from '../../../store/server-clock-store';
import { subscribeToAlertChanges } from '../../../sync/notifications/notification-events';
import type { Alert } from '../../../types/notifications';
import { getNotificationRoute } from '../notification-kinds';
import { checkAlerts } from './check-alerts';

const MIN_CHECK_INTERVAL_MS = 1000;

/** Checks for alerts after each socket event that can change them, and after each reconnection. */
export function useAlertChecks(pushService: PushService): void {
  // The event handlers read the cached level.
  useQuery(getNotificationPreferencesQuery());
  const pathname = usePathname();
  const isOnScreen = useEffectEvent((alert: Alert) => getNotificationRoute(alert).split('?')[0] === pathname);

  useEffect(() => {
    let focusChangeTime = estimateServerTime();
    // The badges are enough for what arrived before the user opened the app.
    const shouldShow = (alert: Alert) =>
      !focusManager.isFocused() || (Date.parse(alert.createdAt) >= focusChangeTime && !isOnScreen(alert));
    // After a failed check, the next event or reconnection finds the same alerts.
    const runCheck = () => checkAlerts(pushService, shouldShow).catch(noop);
    const foregroundCheck = createThrottledTask(runCheck, MIN_CHECK_INTERVAL_MS);
    // In the background, Android keeps the socket open but pauses timers, so an interval would never end.
    const backgroundCheck = createThrottledTask(runCheck, 0);
    const requestCheck = () => (focusManager.isFocused() ? foregroundCheck : backgroundCheck).requestRun();

    const cleanupFunctions = [
      foregroundCheck.cancel,
      backgroundCheck.cancel,
      subscribeToAlertChanges(requestCheck),
      useConnectionStore.subscribe(({ status }) => status === 'connected' && requestCheck()),
      focusManager.subscribe(() => (focusChangeTime = estimateServerTime())),
    ];
    return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
  }, [pushService]);
}
