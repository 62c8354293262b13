import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { Chip, ChipRow } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { SearchField } from '../../../ui/search-field';
import { showSheet } from '../../../ui/show-sheet';
import {
  EMOJI_CATEGORIES,
  listCategoryEmojis,
  listSkinToneVariants,
  searchEmojis,
  type EmojiCategory,
  type EmojiEntry,
} from './emoji-catalog';
import { EmojiButton, EmojiGrid } from './emoji-grid';

/** Resolves with the selected emoji, or undefined if the user dismissed the picker. */
export function showEmojiPicker(): Promise<string | undefined> {
  return showSheet<string>({ title: 'Add a reaction', renderContent: (close) => <EmojiPicker onSelect={close} /> });
}

function EmojiPicker({ onSelect }: { onSelect: (emoji: string) => void }): ReactNode {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<EmojiCategory>(EMOJI_CATEGORIES[0]);
  const [skinToneEntry, setSkinToneEntry] = useState<EmojiEntry>();
  const query = searchText.trim();

  function selectCategory(category: EmojiCategory): void {
    setSelectedCategory(category);
    setSearchText('');
  }

  return (
    <>
      <SearchField label="Search emoji" value={searchText} onChangeText={setSearchText} />
      <View style={styles.fullWidth}>
        <View style={styles.bar}>
          {skinToneEntry ? (
            <View style={styles.skinTones}>
              {listSkinToneVariants(skinToneEntry).map((entry) => (
                <EmojiButton key={entry.emoji} entry={entry} onSelect={onSelect} />
              ))}
              <IconButton
                icon={X}
                label="Hide skin tones"
                color="textTertiary"
                onPress={() => setSkinToneEntry(undefined)}
              />
            </View>
          ) : (
            <ChipRow>
              {EMOJI_CATEGORIES.map((category) => (
                <Chip
                  key={category.group}
                  role="radio"
                  label={category.label}
                  selected={!query && category === selectedCategory}
                  onPress={() => selectCategory(category)}
                />
              ))}
            </ChipRow>
          )}
        </View>
        <EmojiGrid
          // A new key scrolls back to the first column.
          key={`${selectedCategory.group}/${query}`}
          entries={query ? searchEmojis(query) : listCategoryEmojis(selectedCategory)}
          onSelect={onSelect}
          onShowSkinTones={setSkinToneEntry}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fullWidth: { marginHorizontal: -spacing.page, marginTop: -spacing.sm },
  bar: { minHeight: sizes.header, justifyContent: 'center' },
  skinTones: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginHorizontal: spacing.page,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
}));
