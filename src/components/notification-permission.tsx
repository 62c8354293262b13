import { queryOptions, useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createWorkspaceKey } from '../api/query-keys';
import type { QueryDefinition } from '../api/query-options';
import type { PushService } from '../services/push-service';
import { useServices } from '../services/services';
import { maxFontScales } from '../theme/typography';
import { Banner } from '../ui/banner';

/** Refetched whenever the app returns to the foreground, for example from the system settings. */
export function getNotificationPermissionQuery(pushService: PushService): QueryDefinition<boolean> {
  return queryOptions({
    queryKey: createWorkspaceKey('notificationPermission'),
    queryFn: () => pushService.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
}

/** Shows while the system blocks the app's notifications, and links to the setting. */
export function NotificationPermissionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { pushService, systemSettings } = useServices();
  const { data: hasPermission = true } = useQuery(getNotificationPermissionQuery(pushService));
  if (hasPermission) return null;
  return (
    <Banner
      icon={BellOff}
      message="Notifications are off. Badges in the app still work."
      action={{ label: 'Settings', onPress: () => systemSettings.openAppSettings() }}
      maxFontSizeMultiplier={maxFontScales.compact}
      style={style}
    />
  );
}
