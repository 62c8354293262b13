import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { ListCell, SectionHeader } from './list-section';
import { useScrollContentStyle } from './screen';
import { ScrollEdgeFade } from './scroll-edge-fade';

interface SectionedCardListProps extends Pick<FlashListProps<unknown>, 'onEndReached' | 'ListFooterComponent'> {
  /** Each row needs a `key`. A section without rows is left out. */
  sections: { title: string; rows: ReactElement[] }[];
}

/** A virtualized list that draws each section as a titled card. */
export function SectionedCardList({ sections, ...listProps }: SectionedCardListProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  const items = sections.flatMap(({ title, rows }) =>
    rows.map((row, index) => ({ title, row, isFirst: index === 0, isLast: index === rows.length - 1 })),
  );

  return (
    <>
      <ScrollEdgeFade />
      <FlashList
        data={items}
        keyExtractor={({ row }) => String(row.key)}
        getItemType={({ isFirst }) => (isFirst ? 'titledRow' : 'row')}
        renderItem={({ item: { title, row, isFirst, isLast } }) => (
          <View style={isLast && styles.sectionEnd}>
            {isFirst && <SectionHeader title={title} />}
            <ListCell isFirst={isFirst} isLast={isLast}>
              {row}
            </ListCell>
          </View>
        )}
        // FlashList's default would insert a new first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ sectionEnd: { paddingBottom: spacing.md } });
