import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { ListCell } from './list-section';
import { useScrollContentStyle } from './screen';
import { ScrollEdgeFade } from './scroll-edge-fade';
import { ListSkeleton } from './skeleton';

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'ListFooterComponent'> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** A virtualized list that fills a Screen and draws its rows as one card. */
export function CardList<Item extends { id: string | number }>({
  items,
  renderRow,
  emptyState,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const contentStyle = useScrollContentStyle();
  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <>
      <ScrollEdgeFade />
      <FlashList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListCell>
        )}
        // FlashList's default would insert a new first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        {...listProps}
      />
    </>
  );
}

export function CardListSkeleton(): ReactNode {
  return <ListSkeleton style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  skeleton: { marginHorizontal: spacing.page, marginTop: spacing.sm },
});
