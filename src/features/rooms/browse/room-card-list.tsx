import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { Room } from '../../../types/rooms';
import { ListCell } from '../../../ui/list-section';
import { useScrollContentStyle } from '../../../ui/screen';

interface RoomCardListProps<Item> {
  rooms: Item[];
  renderRow: (room: Item) => ReactNode;
}

/** One virtualized list card that fills the screen. */
export function RoomCardList<Item extends Room>({ rooms, renderRow }: RoomCardListProps<Item>): ReactNode {
  const contentStyle = useScrollContentStyle();
  return (
    <FlashList
      data={rooms}
      keyExtractor={(room) => room.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === rooms.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
    />
  );
}
