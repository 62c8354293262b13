import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { getNotificationPreferencesQuery } from '../../../api/notifications/notification-queries';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { NOTIFICATION_LEVELS } from './notification-levels';

export function NotificationsSection(): ReactNode {
  const { data: preferences } = useQuery(getNotificationPreferencesQuery());
  return (
    <ListSection>
      <ListRow
        icon={Bell}
        tone="warning"
        title="Notifications"
        value={NOTIFICATION_LEVELS.find((level) => level.value === preferences?.level)?.label}
        chevron
        onPress={() => router.push('/profile/notifications')}
      />
    </ListSection>
  );
}
