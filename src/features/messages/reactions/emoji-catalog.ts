// Only the package's data is used. Its picker hides its content from screen readers and ignores Android's keyboard.
import { emojisByCategory, type EmojisByCategory } from 'rn-emoji-keyboard';

import { matchesSearchText } from '../../../lib/match-search-text';

export type EmojiEntry = EmojisByCategory['data'][number];
export type EmojiCategory = EmojisByCategory['title'];

export const EMOJI_CATEGORIES: { category: EmojiCategory; label: string }[] = [
  { category: 'smileys_emotion', label: 'Smileys' },
  { category: 'people_body', label: 'People' },
  { category: 'animals_nature', label: 'Nature' },
  { category: 'food_drink', label: 'Food' },
  { category: 'activities', label: 'Activities' },
  { category: 'travel_places', label: 'Travel' },
  { category: 'objects', label: 'Objects' },
  { category: 'symbols', label: 'Symbols' },
  { category: 'flags', label: 'Flags' },
];

const SKIN_TONE_MODIFIERS = {
  light: '\u{1F3FB}',
  'medium-light': '\u{1F3FC}',
  medium: '\u{1F3FD}',
  'medium-dark': '\u{1F3FE}',
  dark: '\u{1F3FF}',
};
// A modifier follows each person in the sequence, in place of any variation selector.
const MODIFIER_BASE_PATTERN = /(\p{Emoji_Modifier_Base})\uFE0F?/gu;

export function listCategoryEmojis(category: EmojiCategory): EmojiEntry[] {
  return emojisByCategory.find(({ title }) => title === category)?.data ?? [];
}

/** Lists the matches by name before those by keyword. */
export function searchEmojis(searchText: string): EmojiEntry[] {
  const matches = emojisByCategory
    .flatMap(({ data }) => data)
    .filter(({ emoji, name, keywords = [] }) => matchesSearchText(searchText, [emoji, name, ...keywords]));
  return [...new Set([...matches.filter(({ name }) => matchesSearchText(searchText, [name])), ...matches])];
}

export function listSkinToneVariants(entry: EmojiEntry): EmojiEntry[] {
  return Object.entries(SKIN_TONE_MODIFIERS).map(([toneName, modifier]) => ({
    ...entry,
    emoji: entry.emoji.replace(MODIFIER_BASE_PATTERN, `$1${modifier}`),
    name: `${entry.name}, ${toneName} skin tone`,
  }));
}
