import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../../theme/metrics';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import type { EmojiEntry } from './emoji-catalog';

const CELL_SIZE = 48;
// Few enough that the sheet fits above the keyboard of a small phone.
const ROW_COUNT = 4;

/** Leaves half a column at the edge, which shows that the grid scrolls. */
function calculateColumnWidth(gridWidth: number): number {
  return gridWidth / (Math.round(gridWidth / CELL_SIZE) - 0.5);
}

interface EmojiButtonProps {
  entry: EmojiEntry;
  onSelect: (emoji: string) => void;
  onLongPress?: () => void;
}

export function EmojiButton({ entry: { emoji, label }, onSelect, onLongPress }: EmojiButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      feedback="highlight"
      longPressLabel="Choose a skin tone"
      onPress={() => onSelect(emoji)}
      onLongPress={onLongPress}
      style={styles.cell}
    >
      <Text variant="display" weight="regular" allowFontScaling={false}>
        {emoji}
      </Text>
    </Pressable>
  );
}

interface EmojiGridProps {
  entries: EmojiEntry[];
  onSelect: (emoji: string) => void;
  onShowSkinTones: (entry: EmojiEntry) => void;
}

/** Scrolls sideways at a fixed height, so that its sheet keeps one size for every category and search. */
export function EmojiGrid({ entries, onSelect, onShowSkinTones }: EmojiGridProps): ReactNode {
  const columnWidth = calculateColumnWidth(useWindowDimensions().width - spacing.sm);
  if (entries.length === 0) {
    return (
      <View style={[styles.grid, styles.emptyGrid]}>
        <Text variant="headline">No matches</Text>
        <Text color="textSecondary">Try another word.</Text>
      </View>
    );
  }

  const columns = Array.from({ length: Math.ceil(entries.length / ROW_COUNT) }, (_, index) =>
    entries.slice(index * ROW_COUNT, (index + 1) * ROW_COUNT),
  );
  return (
    <FlatList
      horizontal
      data={columns}
      renderItem={({ item: column }) => (
        <View style={{ width: columnWidth }}>
          {column.map((entry) => (
            <EmojiButton
              key={entry.emoji}
              entry={entry}
              onSelect={onSelect}
              onLongPress={entry.skins ? () => onShowSkinTones(entry) : undefined}
            />
          ))}
        </View>
      )}
      getItemLayout={(_columns, index) => ({ index, length: columnWidth, offset: spacing.sm + index * columnWidth })}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.grid}
      contentContainerStyle={styles.columns}
    />
  );
}

const styles = StyleSheet.create({
  grid: { height: ROW_COUNT * CELL_SIZE },
  emptyGrid: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  columns: { paddingHorizontal: spacing.sm },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
