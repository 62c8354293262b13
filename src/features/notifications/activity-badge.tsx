import type { ReactNode } from 'react';

import { useUnreadNotificationCount } from '../../api/notifications/notification-queries';
import { CountBadge } from '../../ui/badge';

export function ActivityBadge(): ReactNode {
  const unreadCount = useUnreadNotificationCount();
  return <CountBadge count={unreadCount} color="danger" label={`New: ${unreadCount}`} />;
}
