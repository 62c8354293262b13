import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { Notification } from '../../types/notifications';
import { ListCell, SectionHeader } from '../../ui/list-section';
import { useScrollContentStyle } from '../../ui/screen';
import { buildActivityItems, type ActivityItem } from './activity-items';
import { NotificationRow } from './notification-row';

interface ActivityListProps extends Pick<FlashListProps<ActivityItem>, 'onEndReached' | 'ListFooterComponent'> {
  notifications: Notification[];
}

export function ActivityList({ notifications, ...pagingProps }: ActivityListProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  const items = useMemo(() => buildActivityItems(notifications), [notifications]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.notification.id}
      // FlashList's default would insert a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      {...pagingProps}
    />
  );
}

function renderItem({ item: { notification, sectionTitle, isFirst, isLast } }: ListRenderItemInfo<ActivityItem>) {
  return (
    <View style={isLast && styles.sectionEnd}>
      {isFirst && <SectionHeader title={sectionTitle} />}
      <ListCell isFirst={isFirst} isLast={isLast}>
        <NotificationRow notification={notification} />
      </ListCell>
    </View>
  );
}

const styles = StyleSheet.create({ sectionEnd: { paddingBottom: spacing.sm } });
