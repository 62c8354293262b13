import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/metrics';
import type { JoinedRoom } from '../../../types/rooms';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { ListCell, ListSection, SectionHeader } from '../../../ui/list-section';
import { useScrollContentStyle } from '../../../ui/screen';
import { ScrollEdgeFade } from '../../../ui/scroll-edge-fade';
import { OrphanedMessagesSection } from './orphaned-messages-section';
import { buildRoomListItems, type RoomListItem } from './room-list-items';
import { RoomRow } from './room-row';

export function RoomList({ rooms }: { rooms: JoinedRoom[] }): ReactNode {
  const contentStyle = useScrollContentStyle();
  const items = useMemo(() => buildRoomListItems(rooms), [rooms]);
  const archivedCount = rooms.filter((room) => room.archived).length;
  const archivedRow = archivedCount > 0 && (
    <ListRow
      icon={Archive}
      title="Archived rooms"
      value={String(archivedCount)}
      chevron
      onPress={() => router.navigate('/rooms/archived')}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.emptyContent, contentStyle]}>
        <OrphanedMessagesSection rooms={rooms} />
        <EmptyState
          icon={MessageCircle}
          title="Create your first room"
          description="A room keeps a team's conversations, tasks and files together."
          action={{ label: 'New room', icon: Plus, onPress: () => router.navigate('/rooms/new') }}
          secondaryAction={{ label: 'Browse channels', onPress: openChannels }}
        />
        {archivedRow && <ListSection>{archivedRow}</ListSection>}
      </ScrollView>
    );
  }

  return (
    <>
      <ScrollEdgeFade />
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        // A room that gets a message moves to the top of its group, and the scroll position must not follow it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<OrphanedMessagesSection rooms={rooms} />}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <ListSection>
            <ListRow icon={Compass} title="Browse channels" chevron onPress={openChannels} />
            {archivedRow}
          </ListSection>
        }
      />
    </>
  );
}

function openChannels(): void {
  router.navigate('/channels');
}

function renderItem({ item, index }: ListRenderItemInfo<RoomListItem>) {
  return item.kind === 'header' ? (
    <View style={index > 0 && styles.laterHeader}>
      <SectionHeader title={item.title} />
    </View>
  ) : (
    <ListCell isFirst={item.isFirst} isLast={item.isLast}>
      <RoomRow roomId={item.room.id} />
    </ListCell>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  laterHeader: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.xl },
});
