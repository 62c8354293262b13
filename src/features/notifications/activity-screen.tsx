import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { max } from 'date-fns/max';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getNotificationsQuery, useUnreadNotificationCount } from '../../api/notifications/notification-queries';
import { markAllNotificationsRead } from '../../api/notifications/notification-requests';
import { NotificationPermissionBanner } from '../../components/notification-permission';
import { getPagingProps } from '../../components/paging-props';
import { QueryState } from '../../components/query-state';
import { runAction } from '../../components/run-action';
import { SettingsHeader } from '../../components/settings-header';
import { spacing } from '../../theme/metrics';
import type { NotificationKind } from '../../types/notifications';
import { CardListSkeleton } from '../../ui/card-list';
import { Chip, ChipRow } from '../../ui/chip';
import { ScrollingEmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SectionedCardList } from '../../ui/sectioned-card-list';
import { groupNotifications } from './group-notifications';
import { ACTIVITY_FILTERS, getKindDefinition } from './notification-kinds';
import { NotificationRow } from './notification-row';

export function ActivityScreen(): ReactNode {
  const queryClient = useQueryClient();
  const [kind, setKind] = useState<NotificationKind>();
  const query = useInfiniteQuery(getNotificationsQuery(kind));
  const notifications = query.data?.pages.flatMap((page) => page.items) ?? [];
  const sections = groupNotifications(notifications).map(({ title, entries }) => ({
    title,
    rows: entries.map((notification) => <NotificationRow key={notification.id} notification={notification} />),
  }));
  const canMarkRead =
    useUnreadNotificationCount() > 0 && (query.hasNextPage || notifications.some(({ isRead }) => !isRead));

  function markAllRead(): void {
    const createdUntil = max(notifications.map(({ createdAt }) => createdAt)).toISOString();
    void runAction(() => markAllNotificationsRead(queryClient, { kind, createdUntil }));
  }

  const actions = canMarkRead ? [{ icon: CheckCheck, label: 'Mark all as read', onPress: markAllRead }] : [];
  return (
    <Screen header={<SettingsHeader leading="menu" title="Activity" actions={actions} />}>
      <ChipRow>
        {ACTIVITY_FILTERS.map((filter) => (
          <Chip
            key={filter.label}
            role="radio"
            label={filter.label}
            selected={filter.kind === kind}
            onPress={() => setKind(filter.kind)}
          />
        ))}
      </ChipRow>
      <NotificationPermissionBanner style={styles.banner} />
      <QueryState query={query} skeleton={<CardListSkeleton />}>
        {() =>
          notifications.length > 0 ? (
            <SectionedCardList key={kind} sections={sections} {...getPagingProps(query)} />
          ) : (
            <ActivityEmptyState kind={kind} onShowAll={() => setKind(undefined)} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function ActivityEmptyState({ kind, onShowAll }: { kind?: NotificationKind; onShowAll: () => void }): ReactNode {
  if (!kind) {
    return (
      <ScrollingEmptyState
        icon={Bell}
        sideIcons={[Reply, AtSign]}
        title="You're all caught up"
        description="Mentions, thread replies and anything that needs you will show up here."
      />
    );
  }
  const { icon, tone } = getKindDefinition(kind);
  return (
    <ScrollingEmptyState
      icon={icon}
      tone={tone}
      sideIcons={null}
      title="Nothing here yet"
      description="None of your activity matches this filter."
      secondaryAction={{ label: 'Show all activity', onPress: onShowAll }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.page, marginTop: spacing.sm },
});
