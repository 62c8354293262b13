import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useUnreadNotificationCount } from '../../../api/notifications/notification-queries';
import { refreshQueries } from '../../../api/query-cache';
import { getNotificationPermissionQuery } from '../../../components/notification-permission';
import { useServices } from '../../../services/services';
import { useSessionStore } from '../../../store/session-store';
import { useAlertChecks } from './use-alert-checks';

/** Connects the signed-in session to the system's notifications and the app icon's badge. */
export function PushController(): null {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const unreadCount = useUnreadNotificationCount();
  useAlertChecks(pushService);

  useEffect(() => {
    const { queryKey } = getNotificationPermissionQuery(pushService);
    void pushService.register().then(() => refreshQueries(queryClient, queryKey));
    return () => {
      // Android also unmounts the app when its activity closes, and the background check must outlive that.
      if (!useSessionStore.getState().session) void pushService.unregister();
    };
  }, [pushService, queryClient]);

  useEffect(() => pushService.onNotification(({ route }) => router.push(route)), [pushService]);

  useEffect(() => void pushService.setBadgeCount(unreadCount), [pushService, unreadCount]);

  return null;
}
