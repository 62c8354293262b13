import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';

const COLUMN_GAP = spacing.xs;
const CHIP_PADDING = 2 * spacing.md;

interface ChipGridProps {
  /** The width of the longest label, in points at the default text size. */
  labelWidth: number;
  children: ReactNode;
}

/** Lays chips out across the page in equal columns, on as few rows as their labels allow. */
export function ChipGrid({ labelWidth, children }: ChipGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const chipCount = Children.count(children);
  const gridWidth = width - 2 * spacing.page + COLUMN_GAP;
  const chipWidth = labelWidth * Math.min(fontScale, maxFontScales.control) + CHIP_PADDING;
  const maxColumnCount = Math.max(1, Math.floor(gridWidth / (chipWidth + COLUMN_GAP)));
  const rowCount = Math.ceil(chipCount / maxColumnCount);
  const columnCount = Math.ceil(chipCount / rowCount);
  // Rounding down keeps the last column from wrapping.
  const cellStyle = [styles.cell, { width: Math.floor(gridWidth / columnCount) }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (chip) => (
        <View style={cellStyle}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2 },
});
